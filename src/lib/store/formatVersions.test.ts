import { expect, test, vi } from 'vitest';

// A released fixture never changes. A new format version adds a migration and another fixture.
import versionOneRecords from '../../../test/fixtures/records-v1.json';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { openCardWordStore } from './cardWords';
import { openHardWordStores } from './hardWords';
import type { LocalDatabase } from './localDatabase';
import { openMissingWordStore } from './missingWords';
import { openPageStore } from './pages';
import { getPageView } from './pageView';
import { openPageWordStore } from './pageWords';
import { openPickerOwnerStore } from './pickerOwner';
import { openProfileStore } from './profiles';
import { openReportJobStore } from './reportJobs';
import { markHintSeen } from './seenHints';
import { openSettingsStore } from './settings';

const EVENT_INTERVAL = { start: new Date('2027-01-05'), end: new Date('2027-01-06') };

function openEveryStore(database: LocalDatabase) {
  const [{ id: studentId }] = openProfileStore(database).getValue();
  const [page] = openPageStore(database, studentId).getValue();
  openSettingsStore(database);
  openPickerOwnerStore(database);
  openCardWordStore(database, studentId);
  openHardWordStores(database, studentId, EVENT_INTERVAL);
  openMissingWordStore(database, studentId);
  openReportJobStore(database, studentId);
  openPageWordStore(database, studentId, page.id);
  getPageView(database, page);
  markHintSeen(database, studentId, 'page');
}

test('every record of format version 1 opens whole', () => {
  const entries = Object.entries(versionOneRecords);
  const { database, faults } = createTestDatabase(
    new Map(entries.map(([key, envelope]) => [key, JSON.stringify(envelope)])),
  );
  const { mock } = vi.spyOn(database, 'openStore');

  openEveryStore(database);

  const openedValues = mock.calls.map(([key], index) => [
    key,
    mock.results[index].value.getValue(),
  ]);
  const storedValues = entries.map(([key, { state }]) => [key, state.value]);
  expect(Object.fromEntries(openedValues)).toMatchObject(Object.fromEntries(storedValues));
  expect(faults).toEqual([]);
});
