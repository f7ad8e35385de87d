import { z } from 'zod';

import { studentNameSchema } from '../profile/studentName';
import { countDays, MAX_RANGE_DAYS } from '../reports/dateRange';
import { MAX_WORD_LENGTH } from '../typing/typedWord';

export const MAX_CROP_SIDE = 1024;
export const MAX_REPORT_WORDS = 5000;
export const MAX_WORD_FORMS = 20;
const MAX_WORD_COUNT = 1_000_000;
const MAX_EMAIL_LENGTH = 254;
const MAX_ID_LENGTH = 128;

const NON_WORD_CHARACTERS = /[^\p{L}\p{M}'‘’-]/gu;

/** Reduces `text` to what the API accepts as a word. The result is empty if nothing is left. */
export function sanitizeWord(text: string): string {
  const characters = [...text.replace(NON_WORD_CHARACTERS, '').normalize()];
  return characters.slice(0, MAX_WORD_LENGTH).join('');
}

const wordSchema = z
  .string()
  .normalize()
  .refine(
    (word) => word !== '' && word === sanitizeWord(word),
    `must be 1 to ${MAX_WORD_LENGTH} letters, apostrophes or hyphens`,
  );

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);

/** An incomplete date field gives an empty string; any other bad value is an API caller's. */
function createDateSchema(emptyMessage: string): z.ZodISODate {
  return z.iso.date({
    error: ({ input }) => (input === '' ? emptyMessage : 'must be a date as yyyy-MM-dd'),
  });
}

// The Reports form shows the messages of the next two schemas.

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'This email address is too long.')
  .pipe(z.email('Enter one email address, like name@school.org.'));

export const dateRangeSchema = z
  .object({
    from: createDateSchema('Enter the first date.'),
    to: createDateSchema('Enter the last date.'),
  })
  .refine((range) => countDays(range) >= 1, {
    path: ['from'],
    error: 'The first date is after the last date.',
  })
  .refine((range) => countDays(range) <= MAX_RANGE_DAYS, {
    path: ['to'],
    error: `Choose a period of at most ${MAX_RANGE_DAYS} days.`,
  });

const reportWordSchema = z.object({
  lemma: wordSchema,
  count: z.int().min(1).max(MAX_WORD_COUNT),
  forms: z.array(wordSchema).max(MAX_WORD_FORMS).optional(),
});

export const reportRequestSchema = dateRangeSchema.safeExtend({
  jobId: idSchema,
  email: emailSchema,
  studentName: studentNameSchema.optional(),
  words: z.array(reportWordSchema).min(1).max(MAX_REPORT_WORDS),
});

export const missingWordRequestSchema = z.object({
  word: wordSchema,
  studentId: idSchema.optional(),
});

export type ReportWord = z.infer<typeof reportWordSchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type MissingWordRequest = z.infer<typeof missingWordRequestSchema>;
