import { getCenter } from '../../boxes';
import { fitLine, getMean, getSum } from '../../statistics';
import { getSlices, type Glyph } from './glyphs';

const MIN_CHAIN_LENGTH = 3;
const MAX_SLOPE = Math.tan(Math.PI / 6);

/**
 * Returns the page's clockwise tilt in radians: the median slope, weighted to long, dark chains.
 */
export function estimateSkew(chains: Glyph[][]): number {
  const votes = chains
    .filter((chain) => chain.length >= MIN_CHAIN_LENGTH)
    .map((chain) => ({
      slope: fitLine(getSlices(chain).map(getCenter), 0, 1).slope,
      weight: (chain.length - 2) ** 2 * getMean(chain.map((glyph) => glyph.contrast)),
    }))
    .filter(({ slope }) => Math.abs(slope) <= MAX_SLOPE)
    .sort((first, second) => first.slope - second.slope);
  let remainingWeight = getSum(votes.map(({ weight }) => weight)) / 2;
  return Math.atan(votes.find(({ weight }) => (remainingWeight -= weight) <= 0)?.slope ?? 0);
}
