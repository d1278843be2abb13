import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/theme';

/** Returns true once loading has ended. After a load error, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.headingMedium]: DMSans_500Medium,
    [FONT_FAMILIES.headingSemibold]: DMSans_600SemiBold,
    [FONT_FAMILIES.headingBold]: DMSans_700Bold,
    [FONT_FAMILIES.body]: Poppins_400Regular,
    [FONT_FAMILIES.bodyMedium]: Poppins_500Medium,
    [FONT_FAMILIES.figures]: Figtree_600SemiBold,
  });
  return isLoaded || error !== null;
}
