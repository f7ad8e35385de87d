import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Practice } from '../../hooks/word-card/usePractice';
import type { DictionaryEntry } from '../../lib/dictionary/types';
import { splitIntoTiles } from '../../lib/phonics/cues/planPractice';
import type { Size } from '../../lib/page/types';
import { layOutChunkTiles, layOutSoundTiles } from '../../lib/word-layout/layOutTiles';
import { PracticeTile } from './PracticeTile';

interface PracticeTilesProps {
  entry: DictionaryEntry;
  practice: Practice;
  area: Size;
}

export function PracticeTiles({ entry, practice, area }: PracticeTilesProps): ReactNode {
  const tiles = splitIntoTiles(entry.word, practice.parts);
  const texts = tiles.map((tile) => tile.text);
  const layOutTiles = entry.syllables.length > 1 ? layOutChunkTiles : layOutSoundTiles;
  const { fontSize, lines, lineHeight, gap, tileSizes } = layOutTiles(texts, area);
  return lines.map((tileIndexes, lineIndex) => (
    <View key={lineIndex} style={[styles.line, { height: lineHeight, gap }]}>
      {tileIndexes.map((index) => (
        <PracticeTile
          key={index}
          tile={tiles[index]}
          size={tileSizes[index]}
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
