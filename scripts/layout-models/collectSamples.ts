import { getLetterFeatures } from '../../src/lib/page/detection/classification/letterFeatures';
import { describeSegments } from '../../src/lib/page/detection/classification/scoreSegments';
import { sampleLetters } from '../../src/lib/page/detection/classification/segmentFeatures';
import type { Network } from '../../src/lib/page/detection/models/network';
import { createScheduler } from '../../src/lib/page/detection/scheduler';
import { joinSegments } from '../../src/lib/page/detection/structure/joinSegments';
import { removeDuplicates } from '../../src/lib/page/detection/structure/removeDuplicates';
import { describeGaps } from '../../src/lib/page/detection/words/gapFeatures';
import type { Gap } from '../../src/lib/page/detection/words/measureGaps';
import { type MeasuredLine, measureLine } from '../../src/lib/page/detection/words/spacing';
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

/** Returns the gap between each two words; where specks lie between them, the widest gap. */
function findSpaces({ line, gaps }: MeasuredLine, findWord: LabeledSegments['findWord']): Set<Gap> {
  const spaces = new Set<Gap>();
  let span: Gap[] = [];
  gaps.forEach((gap, index) => {
    span.push(gap);
    const word = findWord(gap.right, line);
    if (!word && index < gaps.length - 1) return;
    if (word !== findWord(span[0].left, line)) {
      spaces.add(
        span.reduce((widest, other) => (other.boxWidth > widest.boxWidth ? other : widest)),
      );
    }
    span = [];
  });
  return spaces;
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
  return measuredLines.flatMap((measuredLine) => {
    const spaces = findSpaces(measuredLine, findWord);
    return describeGaps(measuredLine, measuredLines).map(({ gap, features }) =>
      createSample(features, spaces.has(gap)),
    );
  });
}
