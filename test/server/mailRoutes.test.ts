import { describe, expect, test } from 'vitest';

import { createMailServer } from '../support/createMailServer';
import { MISSING_WORDS_EMAIL } from '../support/startTestBackend';

const SENT = { status: 200, state: 'sent' };

function createWords(wordCount) {
  return Array(wordCount).fill({ lemma: 'cat', count: 1 });
}

describe('POST /reports', () => {
  test('a report without the optional fields is mailed, and its repeats are not', async () => {
    const { postReport, mails } = await createMailServer();
    const responses = await Promise.all([1, 2, 3].map(() => postReport({ jobId: 'job-1' })));
    expect([...responses, await postReport({ jobId: 'job-1' })]).toEqual(Array(4).fill(SENT));
    expect(mails).toMatchObject([
      { recipient: 'teacher@school.test', subject: 'Hard words, 1–7 Jan 2027' },
    ]);
  });

  test.each([
    ['stray spaces and capitals', { email: ' Teacher@School.TEST ' }],
    ['90 days', { to: '2027-03-31' }],
    ['5,000 words', { words: createWords(5000) }],
    ['a name of 20 composed characters', { studentName: '𠮷की'.repeat(10) }],
    ...['café', 'cafe\u0301', 'o’clock', 'merry-go-round', "'", '-', 'a'.repeat(30)].map(
      (lemma) => [`the word ${lemma}`, { words: [{ lemma, count: 1, forms: [lemma] }] }],
    ),
  ])('accepts %s', async (_name, overrides) => {
    const { postReport, mails } = await createMailServer();
    expect(await postReport(overrides)).toEqual(SENT);
    expect(mails).toMatchObject([{ recipient: 'teacher@school.test' }]);
  });

  test.each([
    ['email', { email: 'teacher' }],
    ['email', { email: 'a@school.test, b@school.test' }],
    ['email', { email: ['a@school.test'] }],
    ['email', { email: 'a@school.test\r\nBcc: b@school.test' }],
    ['jobId', { jobId: undefined }],
    ['from', { from: '2027-02-30' }],
    ['from', { from: '2027-01-08' }],
    ['to', { to: '2027-04-01' }],
    ['studentName', { studentName: 'a'.repeat(21) }],
    ['words', { words: [] }],
    ['words', { words: createWords(5001) }],
    ['words[0].count', { words: [{ lemma: 'cat', count: 0 }] }],
    ['words[0].lemma', { words: [{ lemma: 'a'.repeat(31), count: 1 }] }],
    ['words[0].lemma', { words: [{ lemma: 'buy now', count: 1 }] }],
    ['words[0].forms[0]', { words: [{ lemma: 'cat', count: 1, forms: ['shop.test'] }] }],
  ])('answers 400 naming %s (case %#)', async (field, overrides) => {
    const { postReport, mails } = await createMailServer();
    const { status, message } = await postReport(overrides);
    expect([status, message.split(':')[0]]).toEqual([400, field]);
    expect(mails).toEqual([]);
  });

  test.each([
    [400, /JSON/, '{"jobId":'],
    [400, /^body/, 'null'],
    [413, /too large/, JSON.stringify('a'.repeat(1024 * 1024))],
  ])('answers %i %s to a malformed body', async (status, pattern, body) => {
    const { postJson } = await createMailServer();
    const message = expect.stringMatching(pattern);
    expect(await postJson('/reports', body)).toMatchObject({ status, message });
  });
});

describe('POST /missing-words', () => {
  test('a word is mailed once however it is typed, without the student id', async () => {
    const { postJson, mails } = await createMailServer();
    for (const word of ["zorblat's", 'Zorblat’s']) {
      expect(await postJson('/missing-words', { word, studentId: 'student-1' })).toEqual(SENT);
    }
    expect(mails).toMatchObject([
      { recipient: MISSING_WORDS_EMAIL, subject: "Missing word: zorblat's" },
    ]);
    expect(JSON.stringify(mails)).not.toContain('student-1');
  });

  test('answers 503 naming MISSING_WORDS_EMAIL while it is unset', async () => {
    const { postJson } = await createMailServer({ environment: { MISSING_WORDS_EMAIL: '' } });
    expect(await postJson('/missing-words', { word: 'zorblat' })).toMatchObject({
      status: 503,
      message: expect.stringContaining('MISSING_WORDS_EMAIL'),
    });
  });
});

describe('rate limits', () => {
  test('a class of 35 reports to one teacher from one address', async () => {
    const { postReport, mails } = await createMailServer();
    await Promise.all(Array.from({ length: 35 }, () => postReport()));
    expect(mails).toHaveLength(35);
  });

  test('the aliases of one inbox share a quota across clients; a repeat needs none', async () => {
    const environment = { MAILS_PER_RECIPIENT_PER_HOUR: '1' };
    const { postReport } = await createMailServer({ environment });
    await postReport({ jobId: 'job-1' });
    expect(
      await postReport({ email: 'tea.cher+2@school.test' }, { remoteAddress: '192.0.2.2' }),
    ).toMatchObject({ status: 429, message: expect.stringContaining('per recipient') });
    expect(await postReport({ jobId: 'job-1' })).toEqual(SENT);
    expect(await postReport({ email: 'other@school.test' })).toEqual(SENT);
  });

  test.each([
    [{ MAILS_PER_CLIENT_PER_HOUR: '1' }, 429],
    [{ MAIL_REQUESTS_PER_MINUTE: '1' }, 429],
    [{ MAILS_PER_CLIENT_PER_HOUR: '1', TRUSTED_PROXIES: '127.0.0.1' }, 200],
  ])('with %o, a second report with X-Forwarded-For answers %i', async (environment, status) => {
    const { postReport } = await createMailServer({ environment });
    await postReport();
    const headers = { 'x-forwarded-for': '192.0.2.2' };
    expect(await postReport({ email: 'other@school.test' }, { headers })).toMatchObject({ status });
  });
});
