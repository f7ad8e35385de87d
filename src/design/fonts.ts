// Importing a package's index would bundle every weight of its family.
import andikaRegular from '@expo-google-fonts/andika/Andika_400Regular.ttf';
import andikaBold from '@expo-google-fonts/andika/Andika_700Bold.ttf';
import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import type { FontSource } from 'expo-font';

import { fontFamilies } from './typography';

export const fontSources: Record<string, FontSource> = {
  ...Feather.font,
  [fontFamilies.childRegular]: andikaRegular,
  [fontFamilies.childBold]: andikaBold,
  [fontFamilies.adultLight]: Inter_300Light,
  [fontFamilies.adultRegular]: Inter_400Regular,
  [fontFamilies.adultBold]: Inter_600SemiBold,
};
