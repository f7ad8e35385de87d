import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, spacing } from '../../design/dimensions';
import type { PageViewerState } from '../../hooks/page-viewer/usePageViewer';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { editWord, type WordSelection } from '../../lib/page/wordSelection';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { EnlargedCrop } from './EnlargedCrop';
import { WordChip } from './WordChip';

/** The height of the enlarged crop, as a share of the window's. */
const CROP_HEIGHT_SHARES = { landscape: 0.26, portrait: 0.135 };
/** The keyboard takes some of the crop's room, so that the page stays in view too. */
const CROP_SCALE_WITH_KEYBOARD = 0.72;
const MIN_CHIP_WIDTH = 140;

interface WordPanelProps {
  viewer: PageViewerState;
  selection: WordSelection;
  /** A tall panel has Close in its corner, which leaves its full width to the crop. */
  isTall: boolean;
}

export function WordPanel({ viewer, selection, isTall }: WordPanelProps): ReactNode {
  const { setSelection, confirmWord } = viewer.wordWindow;
  const { frame, word, status, isKeyboardOpen } = selection;
  const { height, isLandscape } = useWindowLayout();
  const cropHeight = Math.round(
    height *
      CROP_HEIGHT_SHARES[isLandscape ? 'landscape' : 'portrait'] *
      (isKeyboardOpen ? CROP_SCALE_WITH_KEYBOARD : 1),
  );
  const closeButton = <IconButton icon="x" label="Close" onPress={() => setSelection(null)} />;
  return (
    <View style={[styles.panel, isLandscape && styles.sidePanel]}>
      {isTall && <View style={styles.corner}>{closeButton}</View>}
      <View style={styles.row}>
        <EnlargedCrop
          page={viewer.page}
          layout={viewer.layout}
          frame={frame}
          height={cropHeight}
          endInset={isTall ? 0 : controlSizes.roundButton + spacing.xs}
        />
        {!isTall && closeButton}
      </View>
      <View style={[styles.row, styles.wrappingRow]}>
        <WordChip
          selection={selection}
          onPress={() => setSelection(editWord(selection, word))}
          style={styles.chip}
        />
        {!isKeyboardOpen && (
          <Button
            label="Confirm"
            icon="check"
            isDisabled={status !== 'recognized'}
            onPress={() => confirmWord(word)}
            style={styles.confirmButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  sidePanel: { flex: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  corner: { position: 'absolute', top: 0, right: 0 },
  wrappingRow: { flexWrap: 'wrap' },
  chip: { flexGrow: 2, flexBasis: MIN_CHIP_WIDTH },
  confirmButton: { flexGrow: 1 },
});
