import { Platform } from 'react-native';

/** Returns the accessible state of a toggle button: ARIA calls it pressed, and the native platforms selected. */
export function getToggleProps(isOn: boolean | undefined): Record<string, boolean | undefined> {
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isOn };
}
