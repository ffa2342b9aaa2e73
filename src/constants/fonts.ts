import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import type { FontSource } from 'expo-font';
import { FONTS } from './theme';

export const FONT_ASSETS: Record<string, FontSource> = {
  [FONTS.display]: BricolageGrotesque_700Bold,
  [FONTS.regular]: Geist_400Regular,
  [FONTS.medium]: Geist_500Medium,
  [FONTS.semibold]: Geist_600SemiBold,
  [FONTS.mono]: GeistMono_500Medium,
};
