import { z } from 'zod';

/** Converts a stored value to the next format version. */
export type Migration = (value: unknown) => unknown;

/** How one kind of stored value is validated and migrated. */
export interface ValueFormat<Value> {
  schema: z.ZodType<Value>;
  initialValue: Value;
  /** `migrations[0]` converts version 1 to version 2. Any change to `schema` appends one. */
  migrations: Migration[];
  /** Returns what is usable of a value that failed `schema`. */
  recoverValue?: (invalidValue: unknown) => Value;
  /** Returns the part of `value` that a write has to validate; by default, all of it. */
  selectChanges?(value: Value, previousValue: Value): Value;
}

export interface DecodedValue<Value> {
  status: 'valid' | 'corrupt' | 'newerVersion';
  value: Value;
}

const versionSchema = z.looseObject({ version: z.int().positive() });
const stateSchema = z.object({ value: z.unknown() });

export function getFormatVersion(format: ValueFormat<unknown>): number {
  return format.migrations.length + 1;
}

/** Returns the format of a record list in which an invalid record does not hide the others. */
export function defineListFormat<Item>(
  recordSchema: z.ZodType<Item>,
  migrations: Migration[] = [],
): ValueFormat<Item[]> {
  return {
    schema: z.array(recordSchema),
    initialValue: [],
    migrations,
    recoverValue: (list) =>
      Array.isArray(list) ? list.flatMap((item) => recordSchema.safeParse(item).data ?? []) : [],
    selectChanges(list, previousList) {
      const previousItems = new Set(previousList);
      return list.filter((item) => !previousItems.has(item));
    },
  };
}

/** Parses, migrates and validates the `text` that zustand's `persist` wrote. Never throws. */
export function decodeValue<Value>(
  text: string | undefined,
  format: ValueFormat<Value>,
): DecodedValue<Value> {
  const { schema, initialValue, migrations, recoverValue } = format;
  if (text === undefined) return { status: 'valid', value: initialValue };
  try {
    const { version, state } = versionSchema.parse(JSON.parse(text));
    if (version > getFormatVersion(format)) return { status: 'newerVersion', value: initialValue };
    const migratedValue = migrations
      .slice(version - 1)
      .reduce((value, migrateValue) => migrateValue(value), stateSchema.parse(state).value);
    const result = schema.safeParse(migratedValue);
    return result.success
      ? { status: 'valid', value: result.data }
      : { status: 'corrupt', value: recoverValue?.(migratedValue) ?? initialValue };
  } catch {
    return { status: 'corrupt', value: initialValue };
  }
}
