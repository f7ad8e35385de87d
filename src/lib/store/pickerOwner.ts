import { z } from 'zod';

import type { LocalDatabase } from './localDatabase';
import type { PersistedStore } from './persistedStore';
import type { ValueFormat } from './valueFormat';

const pickerOwnerFormat: ValueFormat<string | null> = {
  schema: z.string().nullable(),
  initialValue: null,
  migrations: [],
};

/** Opens the id of the student whose photo picker is open, so that no other gets its result. */
export function openPickerOwnerStore(database: LocalDatabase): PersistedStore<string | null> {
  return database.openStore('picker-owner', pickerOwnerFormat);
}
