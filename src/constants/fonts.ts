import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';

/** Font files by the family names that `TEXT_STYLES` uses. */
export const FONT_SOURCES = {
  InterMedium: Inter_500Medium,
  InterSemiBold: Inter_600SemiBold,
  InterBold: Inter_700Bold,
  JakartaMedium: PlusJakartaSans_500Medium,
  JakartaSemiBold: PlusJakartaSans_600SemiBold,
  JakartaBold: PlusJakartaSans_700Bold,
  JakartaExtraBold: PlusJakartaSans_800ExtraBold,
};

export type FontFamily = keyof typeof FONT_SOURCES;
