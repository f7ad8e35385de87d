import fc from 'fast-check';
import { expect, test } from 'vitest';

import { reportRequestSchema } from '../api/schemas';
import { aggregateWords } from './aggregateWords';

test('events are counted by lemma, most frequent first, with each form once', () => {
  const events = [
    ['Night,', 'night'],
    ['“Replied', 'reply'],
    ['replies', 'reply'],
    ['replied', 'reply'],
    ['sophie’s', 'Sophie'],
  ].map(([word, lemma]) => ({ word, lemma }));
  expect(aggregateWords(events)).toEqual([
    { lemma: 'reply', count: 3, forms: ['replied', 'replies'] },
    { lemma: 'night', count: 1, forms: ['night'] },
    { lemma: 'Sophie', count: 1, forms: ["Sophie's"] },
  ]);
});

test('no logged text makes the API reject a report', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 60, size: 'max' }),
    fc.string({ unit: fc.constantFrom(..."aeéßİﬃ’'- .4\u0301"), maxLength: 60, size: 'max' }),
  );
  const event = fc.record({ word: text, lemma: fc.oneof(text, fc.constant('cat')) });
  fc.assert(
    fc.property(fc.array(event, { maxLength: 80, size: 'max' }), (events) => {
      const words = aggregateWords([{ word: 'cat', lemma: 'cat' }, ...events]);
      expect(reportRequestSchema.shape.words.parse(words)).toEqual(words);
    }),
  );
});
