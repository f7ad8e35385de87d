import type { Segment } from '../lines/segment';
import { getSimilarity } from '../../statistics';

const MIN_HEIGHT_SIMILARITY = 0.85;

/**
 * Gives a line with no tall letters, such as "was over", the ascent of a neighbor in the same type.
 */
export function inferAscents(block: Segment[]): Segment[] {
  return block.map((line, index) => {
    const neighbor = block[index - 1] ?? block[index + 1];
    const lacksAscenders =
      neighbor &&
      line.ascent < MIN_HEIGHT_SIMILARITY * neighbor.ascent &&
      getSimilarity(line.xHeight, neighbor.xHeight) >= MIN_HEIGHT_SIMILARITY;
    return lacksAscenders ? { ...line, ascent: neighbor.ascent } : line;
  });
}
