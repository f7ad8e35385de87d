import { afterEach, expect, test, vi } from 'vitest';

import { createScheduler } from './scheduler';

afterEach(() => vi.useRealTimers());

test('a scheduler lets a timer run when its time slice is used up, and stops once aborted', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const controller = new AbortController();
  const completedIndexes = [];

  const loop = createScheduler(controller.signal).repeat(100, (index) => {
    if (index === 0) setTimeout(() => controller.abort(), 0);
    vi.setSystemTime(Date.now() + 8);
    completedIndexes.push(index);
  });

  await expect(loop).rejects.toThrow('aborted');
  expect(completedIndexes).toEqual([0, 1, 2]);
});
