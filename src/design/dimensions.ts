export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const cornerRadii = { key: 10, button: 16, card: 24, pill: 999 } as const;

export const borderWidths = { hairline: 1, strong: 2 } as const;

export const iconSizes = { sm: 16, md: 22, lg: 28, xl: 36, xxl: 52 } as const;

export const controlSizes = {
  minTarget: 44,
  dragHandle: 48,
  roundButton: 52,
  adultButton: 52,
  childButton: 60,
} as const;

export const layoutSizes = {
  /** Lists and forms stay within this width. */
  maxContentWidth: 640,
  maxDialogWidth: 400,
  /** Narrower windows get smaller screen margins. */
  compactWidth: 360,
  /** Shorter windows are phones in landscape. */
  compactHeight: 500,
} as const;
