import type { Page } from '@playwright/test';

import { openPageStore } from '../../../src/lib/store/pages';
import { readRecords } from './storage';

/** Opens the browser's page image store. */
function openDatabase(page: Page) {
  return page.evaluateHandle(
    () =>
      new Promise<IDBDatabase>((resolve) => {
        const request = indexedDB.open('wordsill');
        request.addEventListener('upgradeneeded', () => request.result.createObjectStore('pages'));
        request.addEventListener('success', () => resolve(request.result));
      }),
  );
}

export async function listPageFiles(page: Page) {
  return (await openDatabase(page)).evaluate(async (database) => {
    const request = database.transaction('pages').objectStore('pages').getAllKeys();
    await new Promise((resolve) => request.addEventListener('success', resolve));
    return request.result as string[];
  });
}

async function readPageFile(page: Page, fileName: string) {
  const binaryText = await (
    await openDatabase(page)
  ).evaluate(async (database, key) => {
    const request = database.transaction('pages').objectStore('pages').get(key);
    await new Promise((resolve) => request.addEventListener('success', resolve));
    return Array.from(request.result as Uint8Array, (byte) => String.fromCharCode(byte)).join('');
  }, fileName);
  return Buffer.from(binaryText, 'binary');
}

/** Stores `content` under each of `fileNames`, or removes them if it is null. */
export async function setPageFiles(page: Page, fileNames: string[], content: Buffer | null) {
  await (
    await openDatabase(page)
  ).evaluate(
    async (database, { keys, bytes }) => {
      const transaction = database.transaction('pages', 'readwrite');
      for (const key of keys) {
        if (bytes) transaction.objectStore('pages').put(new Uint8Array(bytes), key);
        else transaction.objectStore('pages').delete(key);
      }
      await new Promise((resolve) => transaction.addEventListener('complete', resolve));
    },
    { keys: fileNames, bytes: content && [...content] },
  );
}

/** Returns a student's page records, oldest first. */
export async function readPages(page: Page, studentId: string) {
  return openPageStore((await readRecords(page)).database, studentId).getValue();
}

export async function readNewestPage(page: Page, studentId: string) {
  const record = (await readPages(page, studentId)).at(-1)!;
  return { record, jpeg: await readPageFile(page, record.localUri) };
}
