export type ColorScheme = 'light' | 'dark';

export interface Palette {
  background: string;
  /** Also the fill of the primary button, whose label is `background`. */
  text: string;
  secondaryText: string;
  /** Letters outside the highlight; its contrast of 3:1 suits large text only. */
  dimmedText: string;
  surface: string;
  /** Opaque fill of keys and of the selected segment. */
  raisedSurface: string;
  dialogSurface: string;
  /** Dims the screen behind a dialog. */
  dialogScrim: string;
  border: string;
  /** Syllable dividers and the track of the blend arrow. */
  guide: string;
  error: string;
  success: string;
  /** Text and icons on any card color. */
  cardText: string;
  /** Dims a page image. */
  scrim: string;
  /** Frames and drag handles drawn over a page image. */
  handle: string;
  /** A drawn book page. */
  paper: string;
}

const schemeIndependentColors = {
  cardText: '#1C1917',
  scrim: 'rgba(20, 17, 14, 0.52)',
  handle: '#FFFFFF',
  paper: '#F1E9D8',
};

export const palettes: Record<ColorScheme, Palette> = {
  light: {
    ...schemeIndependentColors,
    background: '#FDFBF7',
    text: '#1C1917',
    secondaryText: '#666666',
    dimmedText: '#8C8A87',
    surface: 'rgba(0, 0, 0, 0.035)',
    raisedSurface: '#FFFFFF',
    dialogSurface: '#FDFBF7',
    dialogScrim: 'rgba(20, 17, 14, 0.52)',
    border: 'rgba(0, 0, 0, 0.1)',
    guide: '#D6D3CE',
    error: '#C62F3E',
    success: '#1B7A35',
  },
  dark: {
    ...schemeIndependentColors,
    background: '#1A1714',
    text: '#F5F1EA',
    secondaryText: '#A8A29E',
    dimmedText: '#7D7772',
    surface: 'rgba(255, 255, 255, 0.07)',
    raisedSurface: '#45403B',
    dialogSurface: '#2A2622',
    dialogScrim: 'rgba(0, 0, 0, 0.7)',
    border: 'rgba(255, 255, 255, 0.14)',
    guide: '#524D48',
    error: '#FF8A8A',
    success: '#6FD68A',
  },
};

export const cardColors = [
  { name: 'Lemon', hex: '#FFE680' },
  { name: 'Peach', hex: '#FFC9A3' },
  { name: 'Coral', hex: '#FFADA3' },
  { name: 'Rose', hex: '#FFC2D9' },
  { name: 'Lilac', hex: '#D9C2FF' },
  { name: 'Periwinkle', hex: '#B8C4FF' },
  { name: 'Sky', hex: '#A8DCFF' },
  { name: 'Aqua', hex: '#9FE8E0' },
  { name: 'Mint', hex: '#B4EDB9' },
  { name: 'Lime', hex: '#DCF08C' },
  { name: 'Sand', hex: '#E8D5B5' },
  { name: 'Grey', hex: '#D6D6D6' },
] as const;
