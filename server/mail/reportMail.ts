import { setImmediate } from 'node:timers/promises';

import type { ReportRequest, ReportWord } from '../../src/lib/api/schemas';
import type { Dictionary, DictionaryEntry } from '../../src/lib/dictionary/types';
import { formatDateRange } from '../../src/lib/reports/dateRange';
import { formatCount, formatForms } from '../../src/lib/reports/reportText';
import type { MailContent } from './mailer';
import { renderReportHtml, renderReportText, type ReportView } from './reportTemplates';
import { findSharedPatterns } from './sharedPatterns';

const LOOKUP_BATCH_SIZE = 50;
const BIDI_CONTROLS = /\p{Bidi_Control}/gu;
const DOMAIN_DOT = /[.。．](?=\p{L}{2})/gu;

/** The name is the only free text in a report: it must not reorder a line or become a link. */
function neutralizeName(studentName: string): string {
  return studentName.replace(BIDI_CONTROLS, '').replace(DOMAIN_DOT, '$& ');
}

interface WordEntries {
  lemmaEntry: DictionaryEntry | undefined;
  /** The entries found for the lemma and then for its forms. */
  family: DictionaryEntry[];
}

async function findWordEntries(
  { lemma, forms = [] }: ReportWord,
  dictionary: Dictionary,
): Promise<WordEntries> {
  const entries = await Promise.all(
    [...new Set([lemma, ...forms])].map(async (word) => {
      const readings = await dictionary.findEntries(word);
      // "wound" has one reading as a form of "wind" and another as a word of its own.
      return readings.find((entry) => entry.lemma === lemma) ?? readings.at(0);
    }),
  );
  return { lemmaEntry: entries[0], family: entries.filter((entry) => entry !== undefined) };
}

export async function renderReportMail(
  report: ReportRequest,
  dictionary: Dictionary,
): Promise<MailContent> {
  const words = report.words.toSorted((left, right) => right.count - left.count);
  const wordEntries: WordEntries[] = [];
  for (let index = 0; index < words.length; index += LOOKUP_BATCH_SIZE) {
    const batch = words.slice(index, index + LOOKUP_BATCH_SIZE);
    wordEntries.push(
      ...(await Promise.all(batch.map((word) => findWordEntries(word, dictionary)))),
    );
    // Yields the event loop, so that a long report does not delay recognition.
    await setImmediate();
  }

  const view: ReportView = {
    title: report.studentName
      ? `Hard words for ${neutralizeName(report.studentName)}`
      : 'Hard words',
    dates: formatDateRange(report),
    wordCount: formatCount(words.length, 'word'),
    words: words.map((word, index) => ({
      lemma: word.lemma,
      count: word.count,
      chunks: wordEntries[index].lemmaEntry?.syllables.join(' | ') ?? '',
      forms: formatForms(word),
    })),
    patterns: findSharedPatterns(wordEntries.map(({ family }) => family)),
    spellingList: words.map(({ lemma }) => lemma).sort(new Intl.Collator('en').compare),
  };
  return {
    subject: `${view.title}, ${view.dates}`,
    text: renderReportText(view),
    html: renderReportHtml(view),
  };
}
