import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { appendRecord } from './recordList';
import { isQuarantineKey } from './storageKeys';
import { defineListFormat } from './valueFormat';

const numberListFormat = defineListFormat(z.number());

function openNumbers(values = new Map<string, string>(), format = numberListFormat) {
  const context = createTestDatabase(values);
  return { ...context, store: context.database.openStore('numbers', format) };
}

function encodeValue(value: unknown, version = 1) {
  return JSON.stringify({ state: { value }, version });
}

function listQuarantinedTexts(values: Map<string, string>) {
  return [...values].filter(([key]) => isQuarantineKey(key)).map(([, text]) => text);
}

test('a record is stored by the time the write returns, so a kill cannot lose it', () => {
  const { store, values } = openNumbers();
  appendRecord(store, 1);
  expect(openNumbers(new Map(values)).store.getValue()).toEqual([1]);
});

test('opening a store writes nothing', () => {
  expect(openNumbers().values.size).toBe(0);
});

test('updateValue throws on a value that fails the schema, and stores nothing', () => {
  const { store, values } = openNumbers();
  expect(() => appendRecord(store, NaN)).toThrow();
  expect(values.size).toBe(0);
});

test('a value of an older version passes through each later migration in order', () => {
  const format = defineListFormat(z.number(), [
    (list) => (list as string[]).map(Number),
    (list) => (list as number[]).map((item) => item + 1),
  ]);
  const { store, values, faults } = openNumbers(new Map([['numbers', encodeValue(['4'])]]), format);
  appendRecord(store, 9);
  expect(values.get('numbers')).toBe(encodeValue([5, 9], 3));
  expect(faults).toEqual([]);
});

describe('a corrupt value', () => {
  test.each(['', '{"state":{"val', 'null', '[]', '{"version":1}', encodeValue('text')])(
    '%j is kept under another key and reported once',
    (text) => {
      const { store, values, faults } = openNumbers(new Map([['numbers', text]]));
      expect(appendRecord(store, 1)).toBe(true);
      expect(listQuarantinedTexts(values)).toEqual([text]);
      expect(faults).toEqual(['corrupt']);
      expect(openNumbers(values).faults).toEqual([]);
    },
  );

  test('does not hide the valid records in its list', () => {
    const { store } = openNumbers(new Map([['numbers', encodeValue([1, 'two', 3])]]));
    expect(store.getValue()).toEqual([1, 3]);
  });

  test('is not overwritten while there is no space for its copy', () => {
    const { database, values, controls } = createTestDatabase(new Map([['numbers', '{']]));
    controls.isFull = true;
    const store = database.openStore('numbers', numberListFormat);
    expect(appendRecord(store, 1)).toBe(false);
    expect(values.get('numbers')).toBe('{');

    controls.isFull = false;
    expect(appendRecord(store, 1)).toBe(true);
    expect(listQuarantinedTexts(values)).toEqual(['{']);
  });
});

test('a value of a newer version is reported and stays under its key', () => {
  const text = JSON.stringify({ version: 2, unknownField: [1] });
  const { store, values, faults } = openNumbers(new Map([['numbers', text]]));
  expect(store.getValue()).toEqual([]);
  expect(faults).toEqual(['newerVersion']);
  expect(appendRecord(store, 1)).toBe(false);
  expect([...values]).toEqual([['numbers', text]]);
});

test('a failed write is reported and leaves the earlier records intact', () => {
  const { store, values, controls, faults } = openNumbers();
  appendRecord(store, 1);
  controls.isFull = true;
  expect(appendRecord(store, 2)).toBe(false);
  expect(faults).toEqual(['writeFailed']);
  expect(store.getState().value).toEqual([1]);
  expect(values.get('numbers')).toBe(encodeValue([1]));
});

describe('two tabs', () => {
  test("keep each other's records, even before a change event arrives", () => {
    const firstTab = openNumbers();
    const secondTab = openNumbers(firstTab.values);
    appendRecord(firstTab.store, 1);
    appendRecord(secondTab.store, 2);
    appendRecord(firstTab.store, 3);
    expect(secondTab.store.getValue()).toEqual([1, 2, 3]);
  });

  test('update their state on a change event', () => {
    const firstTab = openNumbers();
    appendRecord(openNumbers(firstTab.values).store, 1);
    firstTab.controls.notifyExternalChange();
    expect(firstTab.store.getState().value).toEqual([1]);
  });
});

test('removeKeyTree removes descendants but not keys that only share a prefix', () => {
  const { database, store, values } = openNumbers();
  appendRecord(store, 1);
  values.set('numbers/child', '').set('numbers-2', '');
  database.removeKeyTree('numbers');
  expect([...values.keys()]).toEqual(['numbers-2']);
  expect(store.getState().value).toEqual([]);
});
