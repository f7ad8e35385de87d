import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { borderWidths } from '../design/dimensions';
import { usePalette } from '../hooks/usePalette';
import type { StudentProfile } from '../lib/store/profiles';

interface TrackerStripProps extends ViewProps {
  profile: Pick<StudentProfile, 'trackerColor' | 'trackerOpacity' | 'trackerHeight'>;
}

/** The tracker card's appearance, shared by the page viewer and the profile editor's preview. */
export function TrackerStrip({ profile, style, ...viewProps }: TrackerStripProps): ReactNode {
  const stripStyle = {
    height: profile.trackerHeight,
    opacity: profile.trackerOpacity,
    backgroundColor: profile.trackerColor,
    borderTopWidth: borderWidths.strong,
    borderColor: usePalette().scrim,
  };
  return <View style={[stripStyle, style]} {...viewProps} />;
}
