import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';

import { fonts } from './theme';

export const fontAssets = {
  [fonts.heading]: BebasNeue_400Regular,
  [fonts.body]: Inter_400Regular,
  [fonts.bodyStrong]: Inter_600SemiBold,
  [fonts.mono]: JetBrainsMono_400Regular,
};
