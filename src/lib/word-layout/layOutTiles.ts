import type { Size } from '../page/types';
import { fitLines, type FittedLines, type LineMetrics } from './fitLines';
import { measureText } from './measureText';

// Lengths in ems. The space below a line's tiles holds the pointer to the next tile.
const TILE_HEIGHT = 1.55;
const CHUNK_METRICS = { gap: 0.12, padding: 0.14, lineHeight: 2.2, tilePadding: 0.2 };
const SOUND_METRICS = { ...CHUNK_METRICS, gap: 0.07, tilePadding: 0.13 };

/** In points. */
interface TileLayout extends FittedLines {
  lineHeight: number;
  gap: number;
  tileSizes: Size[];
}

function scaleTiles(widths: number[], metrics: LineMetrics, fit: FittedLines): TileLayout {
  const { fontSize } = fit;
  return {
    ...fit,
    lineHeight: metrics.lineHeight * fontSize,
    gap: metrics.gap * fontSize,
    tileSizes: widths.map((width) => ({ width: width * fontSize, height: TILE_HEIGHT * fontSize })),
  };
}

export function layOutChunkTiles(texts: string[], area: Size): TileLayout {
  const widths = texts.map((text) => measureText(text) + 2 * CHUNK_METRICS.tilePadding);
  return scaleTiles(widths, CHUNK_METRICS, fitLines(widths, CHUNK_METRICS, area));
}

/** The sounds of one syllable stay on one line, where a break would look like a second chunk. */
export function layOutSoundTiles(texts: string[], area: Size): TileLayout {
  const widths = texts.map((text) => measureText(text) + 2 * SOUND_METRICS.tilePadding);
  const lineWidth = widths.reduce((sum, width) => sum + SOUND_METRICS.gap + width);
  const { fontSize } = fitLines([lineWidth], SOUND_METRICS, area);
  return scaleTiles(widths, SOUND_METRICS, { fontSize, lines: [[...texts.keys()]] });
}
