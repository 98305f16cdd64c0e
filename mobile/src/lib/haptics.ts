import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

export function playLightHaptic(): void {
  if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
}
