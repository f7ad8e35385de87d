/** Every route under `/settings` is behind the adult gate. */
export function isAdultPath(pathname: string): boolean {
  return pathname.split('/')[1] === 'settings';
}
