import { addMinutes, minutesToMilliseconds } from 'date-fns';
import { afterEach, expect, test, vi } from 'vitest';

import { addTestProfile } from '../../../test/support/addTestProfile';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { logTestWord } from '../../../test/support/logTestWord';
import { listHardWordEvents } from '../store/hardWords';
import {
  openMissingWordStore,
  queueMissingWord,
  saveMissingWordDelivery,
} from '../store/missingWords';
import { openProfileStore, removeProfileRecords } from '../store/profiles';
import { openReportJobStore } from '../store/reportJobs';
import { getRecentRange, getTimeInterval } from './dateRange';
import { NEW_DELIVERY } from './delivery';
import { listPendingJobs } from './pendingJobs';
import { queueReport } from './queueReport';
import { createSendQueue } from './sendQueue';

const NETWORK_FAILURE = { kind: 'network', cause: 'no answer' };
const SERVER_FAILURE = { kind: 'server', cause: 'database down' };

/** Passing another app's `values` gives a restart of it, or a second tab. */
function createApp(values = undefined) {
  const { database, controls, ...storage } = createTestDatabase(values);
  controls.currentTime = new Date(2027, 0, 7, 9);
  const studentId = (openProfileStore(database).getValue()[0] ?? addTestProfile(database)).id;
  const range = getRecentRange(7, controls.currentTime);
  const api = { sendReport: vi.fn(async () => null), sendMissingWord: vi.fn(async () => null) };
  const network = { isOnline: true };
  const timers = new Set();
  const queue = createSendQueue({
    listJobs: () => listPendingJobs(database, api),
    isOnline: async () => network.isOnline,
    clock: {
      getTime: () => controls.currentTime.getTime(),
      startTimer(callback, delayMs) {
        const timer = { callback, delayMinutes: delayMs / minutesToMilliseconds(1) };
        timers.add(timer);
        return () => timers.delete(timer);
      },
    },
  });

  /** Advances the clock to the only timer, waits for its run, and returns its delay in minutes. */
  async function fireTimer() {
    expect(timers.size).toBe(1);
    const [{ callback, delayMinutes }] = timers;
    controls.currentTime = addMinutes(controls.currentTime, delayMinutes);
    callback();
    await queue.runDueJobs();
    return delayMinutes;
  }

  function addReport(fields = {}) {
    logTestWord(database, studentId, 'replied', 'reply');
    return queueReport(database, { studentId, email: 'teacher@school.test', ...range, ...fields });
  }

  const getJob = () => openReportJobStore(database, studentId).getValue()[0];
  const getEvents = () => listHardWordEvents(database, studentId, getTimeInterval(range));
  const state = { ...storage, database, controls, studentId, api, network, timers };
  return { ...state, ...queue, fireTimer, addReport, getJob, getEvents };
}

afterEach(() => vi.unstubAllEnvs());

test('a report goes from sending to sent, and marks only the events it carried', async () => {
  const app = createApp();
  app.addReport();
  app.api.sendReport.mockImplementation(async () => {
    expect(app.getJob().state).toBe('sending');
    logTestWord(app.database, app.studentId, 'night');
    return null;
  });
  await Promise.all([app.runDueJobs(), app.runDueJobs()]);

  expect(app.api.sendReport).toHaveBeenCalledOnce();
  expect(app.getJob()).toMatchObject({ state: 'sent', attempts: 1, wordCount: 1, content: null });
  expect(app.getEvents().map(({ reported }) => reported)).toEqual([true, false]);
  expect(app.timers.size).toBe(0);
});

test.each([NETWORK_FAILURE, SERVER_FAILURE])(
  'a $kind failure is retried after 1, 5, 15, 60 and 240 minutes, then fails',
  async (failure) => {
    const app = createApp();
    app.addReport();
    app.api.sendReport.mockResolvedValue(failure);
    await app.runDueJobs();
    const delays = [];
    while (app.timers.size > 0) delays.push(await app.fireTimer());

    expect(delays).toEqual([1, 5, 15, 60, 240]);
    expect(app.api.sendReport).toHaveBeenCalledTimes(6);
    expect(app.getJob()).toMatchObject({ state: 'failed', lastError: failure.cause });
    expect(app.getEvents()[0].reported).toBe(false);
  },
);

test('setting the clock back does not postpone a retry', async () => {
  const app = createApp();
  app.addReport();
  app.api.sendReport.mockResolvedValueOnce(SERVER_FAILURE);
  await app.runDueJobs();
  app.controls.currentTime = new Date(2020, 0, 1);
  await app.runDueJobs();
  expect(app.getJob().state).toBe('sent');
});

test('a rejected report fails at once, and queueing it again reuses its id', async () => {
  const app = createApp();
  const jobId = app.addReport();
  app.api.sendReport.mockResolvedValue({ kind: 'rejected', cause: 'bad address' });
  await app.runDueJobs();
  expect(app.getJob()).toMatchObject({ state: 'failed', attempts: 1 });

  expect(app.addReport()).toBe(jobId);
  expect(app.getJob()).toMatchObject(NEW_DELIVERY);
  expect(app.addReport({ email: 'other@school.test' })).not.toBe(jobId);
});

test('going offline mid-request, and staying offline, use no attempt', async () => {
  const app = createApp();
  app.addReport();
  app.api.sendReport.mockImplementation(async () => {
    app.network.isOnline = false;
    return NETWORK_FAILURE;
  });
  await app.runDueJobs();
  for (let index = 0; index < 10; index++) await app.fireTimer();
  expect(app.getJob()).toMatchObject(NEW_DELIVERY);
});

test('a report is still sent when the system wrongly says offline', async () => {
  const app = createApp();
  app.network.isOnline = false;
  app.addReport();
  await app.runDueJobs();
  expect(app.api.sendReport).not.toHaveBeenCalled();

  await app.fireTimer();
  expect(app.getJob().state).toBe('sent');
});

test('a job interrupted while sending resumes with the same id and words', async () => {
  const app = createApp();
  app.addReport();
  app.api.sendReport.mockReturnValue(new Promise(() => {}));
  void app.runDueJobs();
  await vi.waitUntil(() => app.getJob().state === 'sending');

  const restartedApp = createApp(app.values);
  logTestWord(restartedApp.database, app.studentId, 'night');
  await restartedApp.runDueJobs();
  expect(restartedApp.api.sendReport.mock.calls).toEqual(app.api.sendReport.mock.calls);
  expect(restartedApp.getJob().state).toBe('sent');
});

test('a late failure in one tab does not undo a send from another', async () => {
  const app = createApp();
  app.addReport();
  app.api.sendReport.mockImplementation(async () => {
    await createApp(app.values).runDueJobs();
    return SERVER_FAILURE;
  });
  await app.runDueJobs();
  expect(app.getJob()).toMatchObject({ state: 'sent', lastError: null });
});

test('a profile deleted mid-send leaves no record, and its other jobs are not sent', async () => {
  const app = createApp();
  app.addReport();
  app.addReport({ email: 'other@school.test' });
  app.api.sendReport.mockImplementation(async () => {
    removeProfileRecords(app.database, app.studentId);
    return null;
  });
  await app.runDueJobs();
  expect(app.api.sendReport).toHaveBeenCalledOnce();
  expect([...app.values.keys()]).toEqual(['profiles']);
});

test('a result that cannot be saved is saved by a repeat a minute later', async () => {
  const app = createApp();
  app.addReport();
  app.controls.isFull = true;
  await app.runDueJobs();
  expect(app.getJob().state).toBe('queued');

  app.controls.isFull = false;
  expect(await app.fireTimer()).toBe(1);
  expect([app.getJob().state, app.getEvents()[0].reported]).toEqual(['sent', true]);
});

test('a missing word waits for an adult, then follows the same retries', async () => {
  const { database, studentId, api, runDueJobs, fireTimer } = createApp();
  const store = openMissingWordStore(database, studentId);
  for (const word of ['zorblat', 'Zorblat']) queueMissingWord(database, studentId, word);
  await runDueJobs();
  expect(api.sendMissingWord).not.toHaveBeenCalled();

  api.sendMissingWord.mockResolvedValueOnce(SERVER_FAILURE);
  saveMissingWordDelivery(database, store.getValue()[0], NEW_DELIVERY);
  await runDueJobs();
  expect(await fireTimer()).toBe(1);
  expect(api.sendMissingWord).toHaveBeenLastCalledWith({ word: 'zorblat', studentId });
  expect(store.getValue()).toMatchObject([{ state: 'sent' }]);
});

test('a report holds whole local days across a daylight-saving change', () => {
  vi.stubEnv('TZ', 'Europe/London');
  const app = createApp();
  for (const [word, time] of Object.entries({
    before: '2027-03-26T23:59:59.999Z',
    first: '2027-03-27T00:00:00Z',
    last: '2027-03-28T22:59:59.999Z',
    after: '2027-03-28T23:00:00Z',
  })) {
    app.controls.currentTime = new Date(time);
    logTestWord(app.database, app.studentId, word);
  }
  expect(app.addReport({ from: '2027-03-01', to: '2027-03-25' })).toBeNull();
  app.addReport({ from: '2027-03-27', to: '2027-03-28' });
  expect(app.getJob().content.words.map(({ lemma }) => lemma)).toEqual(['first', 'last']);
});
