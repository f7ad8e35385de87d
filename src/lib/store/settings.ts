import { z } from 'zod';

import type { LocalDatabase } from './localDatabase';
import type { PersistedStore } from './persistedStore';
import type { ValueFormat } from './valueFormat';

const settingsSchema = z.object({
  teacherEmail: z.string(),
  /** A record only: the gate's open state is in memory, so no stored value can open it. */
  gatePassedAt: z.iso.datetime().nullable(),
  /** Null selects the best offline English voice. */
  voiceId: z.string().nullable(),
  usePureSounds: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

const settingsFormat: ValueFormat<Settings> = {
  schema: settingsSchema,
  initialValue: { teacherEmail: '', gatePassedAt: null, voiceId: null, usePureSounds: false },
  migrations: [],
};

export function openSettingsStore(database: LocalDatabase): PersistedStore<Settings> {
  return database.openStore('settings', settingsFormat);
}

export function updateSettings(database: LocalDatabase, changes: Partial<Settings>): boolean {
  return openSettingsStore(database).updateValue((settings) => ({ ...settings, ...changes }));
}
