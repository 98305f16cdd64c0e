import { Animated, Platform } from 'react-native';

/** Browsers have no native animation driver. */
export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

export function startSpring(value: Animated.Value, toValue: number): void {
  Animated.spring(value, { toValue, stiffness: 420, damping: 30, mass: 1, useNativeDriver: HAS_NATIVE_DRIVER }).start();
}
