import type { Box, Size } from '../../types';
import { getCenter, getCenterX, getCenterY, getOverlapX, getOverlapY, getUnion } from '../../boxes';
import { toLayerPoint } from '../lines/glyphs';
import type { Segment } from '../lines/segment';
import type { Scheduler } from '../scheduler';

interface Block extends Box {
  lines: Segment[];
  /** 1 on the right half of a spread, otherwise 0. */
  pageIndex: number;
}

const MIN_SPREAD_ASPECT_RATIO = 1.2;
/**
 * Perspective makes the boxes of adjacent columns overlap by up to this fraction of their width.
 */
const COLUMN_OVERLAP_TOLERANCE = 0.2;

function isSpread({ width, height }: Size): boolean {
  return width / height >= MIN_SPREAD_ASPECT_RATIO;
}

function createBlock(lines: Segment[]): Block {
  const box = getUnion(lines.map((line) => line.box));
  const { layer } = lines[0];
  const isOnRight = toLayerPoint(layer, getCenter(box)).x > layer.image.width / 2;
  return { ...box, lines, pageIndex: Number(isSpread(layer.image) && isOnRight) };
}

function isSameColumn(first: Box, second: Box): boolean {
  return (
    getOverlapX(first, second) > COLUMN_OVERLAP_TOLERANCE * Math.min(first.width, second.width)
  );
}

/** Returns the blocks that are read before `block`, by Breuel's rules for ordering text lines. */
function findPredecessors(block: Block, blocks: Block[]): Block[] {
  const column = blocks.filter((other) => isSameColumn(other, block));
  const leftBlocks = blocks.filter(
    (other) => getCenterX(other) < getCenterX(block) && !isSameColumn(other, block),
  );
  const blocksBeside = leftBlocks.filter((other) => getOverlapY(other, block) > 0);
  const y = getCenterY(block);
  const isSeparated = (left: Block): boolean =>
    column.some(
      (heading) =>
        (getCenterY(heading) - y) * (getCenterY(heading) - getCenterY(left)) < 0 &&
        isSameColumn(heading, left),
    );
  // Captions scattered over one page are not columns, and are read from the top.
  const isEarlierColumn = (left: Block): boolean =>
    left.pageIndex < block.pageIndex || blocksBeside.some((other) => isSameColumn(other, left));
  return [
    ...column.filter((other) => getCenterY(other) < y),
    ...leftBlocks.filter((left) => isEarlierColumn(left) && !isSeparated(left)),
  ];
}

/** Sorts blocks of lines into reading order: the left page or column first, then from the top. */
export async function orderBlocks(
  lineGroups: Segment[][],
  scheduler: Scheduler,
): Promise<Segment[][]> {
  const blocks = lineGroups.map(createBlock).sort((first, second) => first.y - second.y);
  const pending = await scheduler.map(blocks, (block) => ({
    block,
    predecessors: new Set(findPredecessors(block, blocks)),
  }));
  return scheduler.map(blocks, () => {
    // If the rules form a cycle, the topmost block breaks it.
    const index = Math.max(
      0,
      pending.findIndex(({ predecessors }) => predecessors.size === 0),
    );
    const [{ block }] = pending.splice(index, 1);
    pending.forEach(({ predecessors }) => predecessors.delete(block));
    return block.lines;
  });
}
