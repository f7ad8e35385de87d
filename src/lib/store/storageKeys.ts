const QUARANTINE_SEGMENT = '/quarantine/';

/**
 * Returns the key of one of a student's values, or their common prefix when `path` is empty. Each
 * student has separate keys, so a write never serializes another student's records.
 */
export function getStudentKey(studentId: string, ...path: string[]): string {
  return ['students', studentId, ...path].join('/');
}

/** Returns the key for a copy of a corrupt value. It is under `key`, and is deleted with it. */
export function getQuarantineKey(key: string, copyId: string): string {
  return `${key}${QUARANTINE_SEGMENT}${copyId}`;
}

export function isQuarantineKey(key: string): boolean {
  return key.includes(QUARANTINE_SEGMENT);
}

/** Returns whether `key` is `rootKey` or one of its descendants. */
export function isKeyInTree(key: string, rootKey: string): boolean {
  return key === rootKey || key.startsWith(`${rootKey}/`);
}
