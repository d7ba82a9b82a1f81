import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { useFonts } from 'expo-font';
import { FONTS } from '@/ui/tokens';

/** True once the fonts have loaded, or failed to: the system's face is better than no app. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({
    [FONTS.display]: BarlowSemiCondensed_600SemiBold,
    [FONTS.heavy]: BarlowSemiCondensed_700Bold,
  });
  return loaded || error !== null;
}
