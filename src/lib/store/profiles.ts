import { z } from 'zod';

import { cardColors } from '../../design/colors';
import type { LocalDatabase } from './localDatabase';
import type { PersistedStore } from './persistedStore';
import { appendRecord, removeRecord, updateRecord } from './recordList';
import { getStudentKey } from './storageKeys';
import { defineListFormat } from './valueFormat';

export const PROFILE_LIST_KEY = 'profiles';

export const SPEECH_RATE_RANGE = { min: 0.3, max: 1, step: 0.05 } as const;
export const TRACKER_OPACITY_RANGE = { min: 0.2, max: 0.9, step: 0.05 } as const;
export const TRACKER_HEIGHT_RANGE = { min: 20, max: 80, step: 2 } as const;

// Both are indexes into `cardColors`. A stride coprime with its length visits every color, and
// gives consecutive readers distant hues.
const FIRST_COLOR_INDEX = 6;
const COLOR_INDEX_STRIDE = 7;

const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

const studentProfileSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  cardColor: hexColorSchema,
  keyboardLayout: z.enum(['qwerty', 'abc']),
  phonicsModel: z.enum(['blended', 'synthetic', 'analytic']),
  speechRate: z.number().min(SPEECH_RATE_RANGE.min).max(SPEECH_RATE_RANGE.max),
  trackerColor: hexColorSchema,
  trackerOpacity: z.number().min(TRACKER_OPACITY_RANGE.min).max(TRACKER_OPACITY_RANGE.max),
  trackerHeight: z.number().min(TRACKER_HEIGHT_RANGE.min).max(TRACKER_HEIGHT_RANGE.max),
  phonogramsAsUnit: z.boolean(),
  createdAt: z.iso.datetime(),
});
const profileListFormat = defineListFormat(studentProfileSchema);

export type StudentProfile = z.infer<typeof studentProfileSchema>;
export type ProfileFields = Omit<StudentProfile, 'id' | 'createdAt'>;
export type KeyboardLayout = StudentProfile['keyboardLayout'];
export type PhonicsModel = StudentProfile['phonicsModel'];

export function openProfileStore(database: LocalDatabase): PersistedStore<StudentProfile[]> {
  return database.openStore(PROFILE_LIST_KEY, profileListFormat);
}

function findLeastUsedCardColor(profiles: readonly StudentProfile[]): string {
  const colors = cardColors.map(
    (_, index) =>
      cardColors[(FIRST_COLOR_INDEX + index * COLOR_INDEX_STRIDE) % cardColors.length].hex,
  );
  const useCounts = colors.map(
    (color) => profiles.filter((profile) => profile.cardColor === color).length,
  );
  return colors[useCounts.indexOf(Math.min(...useCounts))];
}

export function getDefaultProfileFields(otherProfiles: readonly StudentProfile[]): ProfileFields {
  const cardColor = findLeastUsedCardColor(otherProfiles);
  return {
    name: '',
    cardColor,
    keyboardLayout: 'qwerty',
    phonicsModel: 'blended',
    speechRate: 0.8,
    trackerColor: cardColor,
    trackerOpacity: 0.85,
    trackerHeight: 56,
    phonogramsAsUnit: true,
  };
}

/** Returns the new profile, or null when the write failed. */
export function addProfile(database: LocalDatabase, fields: ProfileFields): StudentProfile | null {
  const createdAt = database.getCurrentTime().toISOString();
  const profile = { ...fields, id: database.createId(), createdAt };
  return appendRecord(openProfileStore(database), profile) ? profile : null;
}

export function updateProfile(
  database: LocalDatabase,
  studentId: string,
  changes: Partial<ProfileFields>,
): boolean {
  return updateRecord(openProfileStore(database), studentId, () => changes);
}

/** Removes the profile last, so that an interruption never leaves records without an owner. */
export function removeProfileRecords(database: LocalDatabase, studentId: string): boolean {
  database.removeKeyTree(getStudentKey(studentId));
  return removeRecord(openProfileStore(database), studentId);
}
