/** Returns the whitespace-separated items of a table that is written as a template literal. */
export function splitWords(table: string): string[] {
  return table.trim().split(/\s+/);
}

/** Returns the rows of a table that has one `key value` row per line or comma-separated item. */
export function splitRows(table: string): [key: string, value: string][] {
  return Array.from(table.matchAll(/([^\s,]+) +([^,\n]+)/g), ([, key, value]) => [key, value]);
}
