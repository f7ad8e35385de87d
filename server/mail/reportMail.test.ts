import { expect, test } from 'vitest';

import { createDictionary } from '../../src/lib/dictionary/createDictionary';
import { renderReportMail } from './reportMail';

const dictionary = createDictionary();

function renderMail(words, studentName = 'Mia') {
  const report = { jobId: '1', email: 'a@school.test', from: '2027-01-01', to: '2027-01-07' };
  return renderReportMail({ ...report, studentName, words }, dictionary);
}

function getSection(text, heading) {
  return text.split(`${heading}\n`)[1].split('\n\n')[0].split('\n').slice(1);
}

test('the mail lists counts, chunks, forms, patterns and a spelling list', async () => {
  const { subject, text, html } = await renderMail([
    { lemma: 'night', count: 2, forms: ['night'] },
    { lemma: 'reply', count: 3, forms: ['replied', 'replies'] },
    { lemma: 'bright', count: 1 },
    { lemma: 'zorblat', count: 1 },
  ]);
  expect(subject).toBe('Hard words for Mia, 1–7 Jan 2027');
  expect(getSection(text, 'Words that needed help')).toEqual([
    'reply (3×): re | ply; met as replied, replies',
    'night (2×): night',
    'bright (1×): bright',
    'zorblat (1×)',
  ]);
  expect(getSection(text, 'Patterns to teach')).toEqual(['igh: night, bright']);
  expect(getSection(text, 'Spelling list')).toEqual(['bright', 'night', 'reply', 'zorblat']);
  expect(html.replaceAll(/<[^>]+>/g, '')).toMatch(/replied, replies\s+re \| ply.*night, bright/s);
});

test.each([
  [
    ['snow', 'cow', 'grow', 'down'],
    ['ow: snow, grow', 'ow: cow, down'],
  ],
  [['cake', 'name', 'have', 'bike'], ['a_e: cake, name']],
  [['church', 'school'], ['No two of these words share a phonogram.']],
  [['bring brought', 'buy bought'], ['ough: brought, bought']],
  [['night nights', 'cat'], ['No two of these words share a phonogram.']],
])('the patterns of %j are %j', async (families, expected) => {
  const words = families
    .map((family) => family.split(' '))
    .map(([lemma, ...forms]) => ({ lemma, count: 1, forms }));
  expect(getSection((await renderMail(words)).text, 'Patterns to teach')).toEqual(expected);
});

test('a name is escaped in HTML and is never a link', async () => {
  const { html, text } = await renderMail([{ lemma: 'cat', count: 1 }], '<img> & shop.test');
  expect(html).toContain('&lt;img&gt; &amp; shop. test');
  expect(html).not.toContain('<img');
  expect(text).toContain('<img> & shop. test');
});
