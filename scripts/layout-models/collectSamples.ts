import { getLetterFeatures } from '../../src/lib/page/detection/classification/letterFeatures';
import { describeSegments } from '../../src/lib/page/detection/classification/scoreSegments';
import { sampleLetters } from '../../src/lib/page/detection/classification/segmentFeatures';
import type { Network } from '../../src/lib/page/detection/models/network';
import { createScheduler } from '../../src/lib/page/detection/scheduler';
import { joinSegments } from '../../src/lib/page/detection/structure/joinSegments';
import { removeDuplicates } from '../../src/lib/page/detection/structure/removeDuplicates';
import { describeGaps, measureLine } from '../../src/lib/page/detection/words/gapFeatures';
import type { LabeledSegments } from './labelSegments';
import type { Sample } from './trainNetwork';

const LETTERS_PER_TEXT_SEGMENT = 10;
const LETTERS_PER_OTHER_SEGMENT = 3;
/** Stands in for the segment network's log-odds on a segment that is labeled as text. */
const TEXT_SCORE = 10;

function createSample(features: number[], isPositive: boolean): Sample {
  return { features: Float32Array.from(features), isPositive };
}

export function collectLetterSamples({ segments, labels }: LabeledSegments): Sample[] {
  return labels.flatMap((isText, index) => {
    if (isText === undefined) return [];
    const letters = sampleLetters(
      segments[index],
      isText ? LETTERS_PER_TEXT_SEGMENT : LETTERS_PER_OTHER_SEGMENT,
    );
    return letters.map(({ component }) => createSample(getLetterFeatures(component), isText));
  });
}

export async function collectSegmentSamples(
  { segments, labels }: LabeledSegments,
  letterNetwork: Network,
): Promise<Sample[]> {
  const featureRows = await describeSegments(segments, letterNetwork, createScheduler());
  return labels.flatMap((isText, index) =>
    isText === undefined ? [] : createSample(featureRows[index], isText),
  );
}

export async function collectSpaceSamples({
  segments,
  labels,
  findWord,
}: LabeledSegments): Promise<Sample[]> {
  const scheduler = createScheduler();
  const textSegments = segments
    .filter((_, index) => labels[index])
    .map((segment) => ({ ...segment, score: TEXT_SCORE }));
  const lines = await removeDuplicates(await joinSegments(textSegments, scheduler), scheduler);
  const measuredLines = lines.map(measureLine);
  return measuredLines.flatMap((measuredLine) =>
    describeGaps(measuredLine, measuredLines).flatMap(({ gap, features }) => {
      const leftWord = findWord(gap.left, measuredLine.line);
      const rightWord = findWord(gap.right, measuredLine.line);
      return leftWord && rightWord ? createSample(features, leftWord !== rightWord) : [];
    }),
  );
}
