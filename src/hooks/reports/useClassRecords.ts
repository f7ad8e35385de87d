import { useMemo } from 'react';

import type { LocalDatabase } from '../../lib/store/localDatabase';
import type { PersistedStore } from '../../lib/store/persistedStore';
import { useProfiles } from '../useProfiles';
import { useServices } from '../useServices';
import { useMergedRecords } from './useMergedRecords';

export type WithStudentName<Item> = Item & { studentName: string };

/** Returns every student's records of one type, newest first. */
export function useClassRecords<Item extends { studentId: string; createdAt: string }>(
  openStore: (database: LocalDatabase, studentId: string) => PersistedStore<Item[]>,
): WithStudentName<Item>[] {
  const { database } = useServices();
  const profiles = useProfiles();
  const records = useMergedRecords(
    useMemo(
      () => profiles.map(({ id }) => openStore(database, id)),
      [database, openStore, profiles],
    ),
  );
  return useMemo(() => {
    const namesById = new Map(profiles.map(({ id, name }) => [id, name]));
    return records
      .map((record) => ({ ...record, studentName: namesById.get(record.studentId) ?? '' }))
      .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
  }, [profiles, records]);
}
