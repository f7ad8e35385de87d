import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadii, spacing } from '../../design/dimensions';
import { usePalette } from '../../hooks/usePalette';
import { type ProfileFields, TRACKER_HEIGHT_RANGE } from '../../lib/store/profiles';
import { AppText } from '../AppText';
import { TrackerStrip } from '../TrackerStrip';

const CURRENT_LINE = 'The rain had stopped at last.';
const FOLLOWING_LINES = [
  'Fox put one paw out of',
  'the den and sniffed the air.',
  '“Is it morning?” he asked.',
];

function PreviewLine({ text }: { text: string }): ReactNode {
  return (
    <AppText audience="child" variant="detail" color="cardText" maxScale={1} style={styles.line}>
      {text}
    </AppText>
  );
}

export function TrackerPreview({ fields }: { fields: ProfileFields }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label="Preview of the tracker card on a page"
      style={[styles.page, { backgroundColor: usePalette().paper }]}
    >
      <PreviewLine text={CURRENT_LINE} />
      <View style={styles.coveredArea}>
        {FOLLOWING_LINES.map((text) => (
          <PreviewLine key={text} text={text} />
        ))}
        <TrackerStrip testID="tracker-preview" profile={fields} style={StyleSheet.absoluteFill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { marginVertical: spacing.sm, paddingVertical: spacing.xs, borderRadius: cornerRadii.key },
  coveredArea: { minHeight: TRACKER_HEIGHT_RANGE.max },
  line: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
});
