import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { cornerRadii, spacing } from '../../design/dimensions';
import { getInitial } from '../../lib/profile/studentName';
import type { StudentProfile } from '../../lib/store/profiles';
import { AppText } from '../AppText';
import { FittedText } from '../FittedText';
import { Touchable } from '../Touchable';

const INITIAL_SIZE_RATIO = 0.38;
const NAME_SIZE_RATIO = 0.14;
const MIN_NAME_SIZE = 16;
const MIN_LONG_NAME_SIZE = 13;
const MAX_NAME_SCALE = 1.3;

interface ProfileTileProps {
  profile: StudentProfile;
  sideLength: number;
  onPress: () => void;
}

export function ProfileTile({ profile, sideLength, onPress }: ProfileTileProps): ReactNode {
  const tileStyle = {
    width: sideLength,
    minHeight: sideLength,
    backgroundColor: profile.cardColor,
  };
  return (
    <Touchable label={profile.name} onPress={onPress} style={[styles.tile, tileStyle]}>
      <AppText
        aria-hidden
        size={sideLength * INITIAL_SIZE_RATIO}
        maxScale={1}
        color="cardText"
        isBold
      >
        {getInitial(profile.name)}
      </AppText>
      <FittedText
        isMultiline
        size={Math.max(MIN_NAME_SIZE, sideLength * NAME_SIZE_RATIO)}
        minSize={MIN_LONG_NAME_SIZE}
        maxWidth={sideLength - 2 * spacing.xs}
        maxScale={MAX_NAME_SCALE}
        color="cardText"
        isCentered
        style={styles.name}
      >
        {profile.name}
      </FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: cornerRadii.card,
  },
  name: { maxWidth: '100%', marginTop: -spacing.xxs, marginBottom: spacing.xs },
});
