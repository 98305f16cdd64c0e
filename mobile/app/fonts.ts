import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_500Medium } from '@expo-google-fonts/be-vietnam-pro/500Medium';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { BeVietnamPro_700Bold } from '@expo-google-fonts/be-vietnam-pro/700Bold';
import { BeVietnamPro_800ExtraBold } from '@expo-google-fonts/be-vietnam-pro/800ExtraBold';
import { SourceCodePro_500Medium } from '@expo-google-fonts/source-code-pro/500Medium';
import { SourceCodePro_700Bold } from '@expo-google-fonts/source-code-pro/700Bold';
import Feather from '@expo/vector-icons/Feather';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

const FONT_ASSETS = {
  BeVietnamPro_400Regular,
  BeVietnamPro_500Medium,
  BeVietnamPro_600SemiBold,
  BeVietnamPro_700Bold,
  BeVietnamPro_800ExtraBold,
  SourceCodePro_500Medium,
  SourceCodePro_700Bold,
  ...Feather.font,
  ...Ionicons.font,
};

/** Starts on import. A font that fails to load does not block the app. */
export const FONT_LOADING = Promise.allSettled([loadAsync(FONT_ASSETS)]);
