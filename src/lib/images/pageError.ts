export type PageErrorCode =
  | 'unreadable'
  | 'truncated'
  | 'tooSmall'
  | 'tooLong'
  | 'tooLarge'
  | 'captureFailed'
  | 'storageFull'
  /** The record store refused the write, and has already told the user why. */
  | 'recordRejected';

export class PageError extends Error {
  constructor(
    readonly code: PageErrorCode,
    options?: ErrorOptions,
  ) {
    super(`page image was not saved: ${code}`, options);
  }
}
