import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Practice } from '../../hooks/word-card/usePractice';
import { SILENT_PART_INDEX, splitIntoTiles, type Tile } from '../../lib/phonics/cues/planPractice';
import { fitLines, type LineMetrics, type Size } from '../../lib/word-layout/fitLines';
import { measureText } from '../../lib/word-layout/measureText';
import { PracticeTile } from './PracticeTile';

// Lengths in ems. The space below a line's tiles holds the pointer.
const LINE_METRICS: LineMetrics = { gap: 0.12, padding: 0.14, lineHeight: 2.1 };
const TILE_HEIGHT = 1.55;
const TILE_PADDING = 0.2;
const SILENT_TILE_PADDING = 0.04;

interface PracticeTilesProps {
  word: string;
  practice: Practice;
  area: Size;
}

function measureTile({ text, partIndex }: Tile): number {
  const padding = partIndex === SILENT_PART_INDEX ? SILENT_TILE_PADDING : TILE_PADDING;
  return measureText(text) + 2 * padding;
}

export function PracticeTiles({ word, practice, area }: PracticeTilesProps): ReactNode {
  const tiles = splitIntoTiles(word, practice.parts);
  const widths = tiles.map(measureTile);
  const { fontSize, lines } = fitLines(widths, LINE_METRICS, area);
  const lineStyle = {
    height: LINE_METRICS.lineHeight * fontSize,
    gap: LINE_METRICS.gap * fontSize,
  };
  return lines.map((tileIndexes, lineIndex) => (
    <View key={lineIndex} style={[styles.line, lineStyle]}>
      {tileIndexes.map((index) => (
        <PracticeTile
          key={index}
          tile={tiles[index]}
          size={{ width: widths[index] * fontSize, height: TILE_HEIGHT * fontSize }}
          fontSize={fontSize}
          practice={practice}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
});
