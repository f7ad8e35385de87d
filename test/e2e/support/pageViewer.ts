import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { getLayoutFileName } from '../../../src/lib/images/pageFileNames';
import { getCenter } from '../../../src/lib/page/boxes';
import type { Box, Size } from '../../../src/lib/page/types';
import { toImagePoint, toScreenBox } from '../../../src/lib/page/viewTransform';
import type { ProfileFields } from '../../../src/lib/store/profiles';
import { getSamplePagePath, importSamplePage, type SamplePageName } from './importPage';
import { startWithReader } from './navigation';
import { listPageFiles } from './pageFiles';
import { getElementBox, tapPoint } from './touch';

/** Longer than the double-tap interval, for which the page defers its scrolling. */
const STILLNESS_DURATION_MS = 450;

export interface PageLabels extends Size {
  lines: { box: Box; words: { text: string; box: Box }[] }[];
}

export function readSampleLabels(name: SamplePageName): PageLabels {
  return JSON.parse(readFileSync(getSamplePagePath(name, 'json'), 'utf8'));
}

/** Returns the box of the first word that contains `text`, in image pixels. */
export function getWordBox(labels: PageLabels, text: string) {
  return labels.lines.flatMap(({ words }) => words).find((word) => word.text.includes(text))!.box;
}

/** Waits until the layout of an open page has been detected and cached. */
export async function waitForLayout(page: Page) {
  await expect
    .poll(() => listPageFiles(page), { timeout: 60_000, intervals: [100] })
    .toContainEqual(expect.stringContaining(getLayoutFileName('')));
}

/** Adds a reader, imports a sample page and waits until its words and lines are known. */
export async function openSamplePage(
  page: Page,
  name: SamplePageName,
  fields?: Partial<ProfileFields>,
) {
  await startWithReader(page, fields);
  await importSamplePage(page, name);
  await waitForLayout(page);
  return readSampleLabels(name);
}

/** Waits until the page and its overlays have stopped moving. */
export async function waitUntilStill(page: Page) {
  await page.evaluate(async (duration) => {
    let previousPositions = '';
    let stillFrameCount = 0;
    // Frames are counted as well as time, because a busy machine can skip a whole animation.
    for (
      let since = performance.now();
      performance.now() - since < duration || stillFrameCount < 5;
    ) {
      await new Promise(requestAnimationFrame);
      const elements = document.querySelectorAll(
        '[data-testid=page-image], [data-testid=tracker-card], [data-testid=line-pointer]',
      );
      const positions = JSON.stringify(
        [...elements].map((element) => element.getBoundingClientRect()),
      );
      stillFrameCount = positions === previousPositions ? stillFrameCount + 1 : 0;
      if (stillFrameCount === 0) since = performance.now();
      previousPositions = positions;
    }
  }, STILLNESS_DURATION_MS);
}

export async function getPageTransform(page: Page, pageSize: Size) {
  const { x, y, width } = await getElementBox(page.getByTestId('page-image'));
  return { x, y, scale: width / pageSize.width };
}

/** Returns where the center of `box`, which is in image pixels, is on screen. */
export async function getScreenCenter(page: Page, pageSize: Size, box: Box) {
  return getCenter(toScreenBox(await getPageTransform(page, pageSize), box));
}

/** Returns the bounds of an overlay in image pixels, once it has stopped moving. */
export async function getOverlayBox(page: Page, pageSize: Size, testId: string): Promise<Box> {
  await page.getByTestId(testId).waitFor();
  await waitUntilStill(page);
  const transform = await getPageTransform(page, pageSize);
  const box = await getElementBox(page.getByTestId(testId));
  const { scale } = transform;
  return { ...toImagePoint(transform, box), width: box.width / scale, height: box.height / scale };
}

export async function tapWord(page: Page, labels: PageLabels, text: string, tapCount = 1) {
  await tapPoint(page, await getScreenCenter(page, labels, getWordBox(labels, text)), tapCount);
}

/** Opens a sample page whose layout stays pending, by holding back the read of its cache. */
export async function openPageBeforeDetection(page: Page, name: SamplePageName) {
  await startWithReader(page);
  const cacheRequest = await page.evaluateHandle((layoutSuffix) => {
    const request = {} as IDBRequest;
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      return String(key).endsWith(layoutSuffix) ? request : get.call(this, key);
    };
    return request;
  }, getLayoutFileName(''));
  await importSamplePage(page, name);
  await page.waitForFunction((request) => 'onsuccess' in request, cacheRequest);
  await waitUntilStill(page);
  return {
    labels: readSampleLabels(name),
    finishDetection: () =>
      cacheRequest.evaluate((request) => request.onsuccess?.(new Event('success'))),
  };
}
