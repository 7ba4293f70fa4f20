import Ionicons from '@expo/vector-icons/Ionicons';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';
import { FONTS } from '../constants/theme';

/** True once loading has ended. After a failure the app opens with the system font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts({
    [FONTS.medium]: Figtree_500Medium,
    [FONTS.bold]: Figtree_700Bold,
    [FONTS.extraBold]: Figtree_800ExtraBold,
    ...Ionicons.font,
  });
  return isLoaded || Boolean(error);
}
