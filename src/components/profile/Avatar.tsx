import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadii } from '../../design/dimensions';
import { getInitial } from '../../lib/profile/studentName';
import type { StudentProfile } from '../../lib/store/profiles';
import { AppText } from '../AppText';

const DEFAULT_DIAMETER = 40;
const INITIAL_SIZE_RATIO = 0.44;

interface AvatarProps {
  profile: StudentProfile;
  diameter?: number;
}

export function Avatar({ profile, diameter = DEFAULT_DIAMETER }: AvatarProps): ReactNode {
  const circleStyle = { width: diameter, height: diameter, backgroundColor: profile.cardColor };
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <AppText
        audience="child"
        size={diameter * INITIAL_SIZE_RATIO}
        maxScale={1}
        color="cardText"
        isBold
      >
        {getInitial(profile.name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: cornerRadii.pill },
});
