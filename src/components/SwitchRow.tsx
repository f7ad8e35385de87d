import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadii } from '../design/dimensions';
import { usePalette } from '../hooks/usePalette';
import { ListRow, type ListRowProps } from './ListRow';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const THUMB_INSET = 3;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  const trackColor = value ? palette.text : palette.dimmedText;
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rowProps}>
      <View style={[styles.track, value && styles.checkedTrack, { backgroundColor: trackColor }]}>
        <View style={[styles.thumb, { backgroundColor: palette.background }]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: cornerRadii.pill },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: cornerRadii.pill },
});
