import { millisecondsInDay } from 'date-fns/constants';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { subMinutes } from 'date-fns/subMinutes';
import { z } from 'zod';

import type { LocalDatabase } from './localDatabase';
import { addPageWord, openPageWordStore } from './pageWords';
import type { PersistedStore } from './persistedStore';
import { appendRecord } from './recordList';
import { getStudentKey } from './storageKeys';
import { defineListFormat } from './valueFormat';

const DEDUPLICATION_WINDOW_MINUTES = 10;

const hardWordEventSchema = z.object({
  id: z.string(),
  studentId: z.string(),
  /** As entered. */
  word: z.string(),
  lemma: z.string(),
  source: z.enum(['camera', 'library', 'typing']),
  pageId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  reported: z.boolean(),
});
const hardWordListFormat = defineListFormat(hardWordEventSchema);

export type HardWordEvent = z.infer<typeof hardWordEventSchema>;
export type HardWordFields = Omit<HardWordEvent, 'id' | 'createdAt' | 'reported'>;

/** Both ends are inclusive. */
export interface TimeInterval {
  start: Date;
  end: Date;
}

/** Events are partitioned by UTC day, so no read or write touches the whole history. */
function openDayStore(
  database: LocalDatabase,
  studentId: string,
  time: Date,
): PersistedStore<HardWordEvent[]> {
  const [utcDay] = time.toISOString().split('T');
  return database.openStore(getStudentKey(studentId, 'hard-words', utcDay), hardWordListFormat);
}

/** Opens every partition that overlaps the interval, oldest first. */
export function openHardWordStores(
  database: LocalDatabase,
  studentId: string,
  { start, end }: TimeInterval,
): PersistedStore<HardWordEvent[]>[] {
  const firstDayIndex = Math.floor(start.getTime() / millisecondsInDay);
  const lastDayIndex = Math.floor(end.getTime() / millisecondsInDay);
  return Array.from({ length: lastDayIndex - firstDayIndex + 1 }, (_, offset) =>
    openDayStore(database, studentId, new Date((firstDayIndex + offset) * millisecondsInDay)),
  );
}

/** Returns a student's events within `interval`, oldest first. */
export function listHardWordEvents(
  database: LocalDatabase,
  studentId: string,
  interval: TimeInterval,
): HardWordEvent[] {
  return openHardWordStores(database, studentId, interval)
    .flatMap((store) => store.getValue())
    .filter((event) => isWithinInterval(event.createdAt, interval));
}

/** Adds an event, unless the student logged the same lemma within the deduplication window. */
export function logHardWord(database: LocalDatabase, fields: HardWordFields): void {
  const { studentId, word, lemma, pageId } = fields;
  const currentTime = database.getCurrentTime();
  const interval = {
    start: subMinutes(currentTime, DEDUPLICATION_WINDOW_MINUTES),
    end: currentTime,
  };
  const isDuplicate = openHardWordStores(database, studentId, interval)
    .flatMap((store) => store.getValue())
    .some((event) => event.lemma === lemma && isWithinInterval(event.createdAt, interval));
  if (!isDuplicate) {
    appendRecord(openDayStore(database, studentId, currentTime), {
      ...fields,
      id: database.createId(),
      createdAt: currentTime.toISOString(),
      reported: false,
    });
  }
  if (pageId !== null) addPageWord(openPageWordStore(database, studentId, pageId), word);
}

/** Sets `reported` on the events in `eventIds`. Returns false when a write failed. */
export function markEventsReported(
  database: LocalDatabase,
  studentId: string,
  interval: TimeInterval,
  eventIds: ReadonlySet<string>,
): boolean {
  const needsMark = (event: HardWordEvent): boolean => !event.reported && eventIds.has(event.id);
  return openHardWordStores(database, studentId, interval).every((store) =>
    store.updateValue((events) =>
      events.some(needsMark)
        ? events.map((event) => (needsMark(event) ? { ...event, reported: true } : event))
        : events,
    ),
  );
}
