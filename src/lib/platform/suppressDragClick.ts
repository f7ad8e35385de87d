import { Platform } from 'react-native';

/** Call it as a drag ends: a browser then clicks the control on which a mouse drag began. */
export function suppressDragClick(): void {
  if (Platform.OS !== 'web') return;
  const stopClick = (event: Event): void => event.stopPropagation();
  window.addEventListener('click', stopClick, { capture: true, once: true });
  setTimeout(() => window.removeEventListener('click', stopClick, { capture: true }));
}
