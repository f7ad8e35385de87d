import { clamp } from '../../geometry';
import { getCenter, getOverlapX } from '../../boxes';
import { getElevation, type Segment } from '../lines/segment';
import letterNetwork from '../models/letter.generated.json';
import { evaluateNetwork, type Network, toProbability } from '../models/network';
import segmentNetwork from '../models/segment.generated.json';
import type { Scheduler } from '../scheduler';
import { getDeviation, getMean, getSimilarity } from '../../statistics';
import { getLetterFeatures } from './letterFeatures';
import { getRelativeContrast, getSegmentFeatures, sampleLetters } from './segmentFeatures';

export interface ScoredSegment extends Segment {
  /** The log-odds that the segment is text. */
  score: number;
}

interface LetterEvidence {
  segment: Segment;
  /** The letter network's output for a sample of the letters. */
  logits: number[];
  /** From 0 to 1; high for a long row of letter shapes. */
  strength: number;
  relativeContrast: number;
}

const LETTER_SAMPLE_SIZE = 7;
const MAX_LETTER_LOGIT = 6;
const MIN_REFERENCE_STRENGTH = 0.35;
const MAX_REFERENCE_COUNT = 80;
// Multiples of the ascent.
const FULL_STRENGTH_WIDTH = 8;
const MAX_NEIGHBOR_DISTANCE = 4;

function getLetterEvidence(segment: Segment, network: Network): LetterEvidence {
  const logits = sampleLetters(segment, LETTER_SAMPLE_SIZE).map(({ component }) =>
    clamp(
      evaluateNetwork(network, getLetterFeatures(component)),
      -MAX_LETTER_LOGIT,
      MAX_LETTER_LOGIT,
    ),
  );
  const lengthFactor = Math.min(1, segment.box.width / segment.ascent / FULL_STRENGTH_WIDTH);
  const strength = lengthFactor * getMean(logits.map(toProbability));
  return { segment, logits, strength, relativeContrast: getRelativeContrast(segment) };
}

/**
 * A short line is likely to be text if it is printed like the page's long lines, or next to one.
 */
function getContextFeatures(
  { segment, relativeContrast }: LetterEvidence,
  references: LetterEvidence[],
): number[] {
  let styleSupport = 0;
  let neighborSupport = 0;
  for (const reference of references) {
    const other = reference.segment;
    if (other.layer !== segment.layer || other === segment) continue;
    const support =
      reference.strength *
      Math.max(
        getSimilarity(other.ascent, segment.ascent),
        getSimilarity(other.xHeight, segment.xHeight),
      ) **
        2 *
      getSimilarity(other.strokeWidth, segment.strokeWidth) *
      getSimilarity(reference.relativeContrast, relativeContrast);
    if (support > styleSupport) styleSupport = support;
    if (
      support > neighborSupport &&
      -getOverlapX(other.box, segment.box) < MAX_NEIGHBOR_DISTANCE * other.ascent &&
      Math.abs(getElevation(other, getCenter(segment.box))) < MAX_NEIGHBOR_DISTANCE
    ) {
      neighborSupport = support;
    }
  }
  const [strongest] = references;
  return [
    styleSupport,
    neighborSupport,
    strongest ? Math.log(relativeContrast / strongest.relativeContrast) : 0,
    strongest ? Math.min(0, Math.log(segment.ascent / strongest.segment.ascent)) : 0,
  ];
}

/** Returns the segment network's input for each of a page's `segments`. */
export async function describeSegments(
  segments: Segment[],
  network: Network,
  scheduler: Scheduler,
): Promise<number[][]> {
  const evidences = await scheduler.map(segments, (segment) => getLetterEvidence(segment, network));
  const references = evidences
    .filter(({ strength }) => strength >= MIN_REFERENCE_STRENGTH)
    .sort(
      (first, second) =>
        second.strength * second.relativeContrast - first.strength * first.relativeContrast,
    )
    .slice(0, MAX_REFERENCE_COUNT);
  return scheduler.map(evidences, (evidence) => {
    const { segment, logits, strength } = evidence;
    return [
      strength,
      getMean(logits),
      getDeviation(logits),
      Math.min(...logits),
      Math.max(...logits),
    ].concat(getSegmentFeatures(segment), getContextFeatures(evidence, references));
  });
}

export async function scoreSegments(
  segments: Segment[],
  scheduler: Scheduler,
): Promise<ScoredSegment[]> {
  const featureRows = await describeSegments(segments, letterNetwork, scheduler);
  const scores = await scheduler.map(featureRows, (features) =>
    evaluateNetwork(segmentNetwork, features),
  );
  return segments.map((segment, index) => ({ ...segment, score: scores[index] }));
}
