import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text } from '../Text';

/** Reads `message` to a screen reader whenever it changes. iOS has no live regions. */
export function LiveAnnouncement({ message }: { message: string }): ReactElement {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text aria-live="polite" className="absolute h-px w-px overflow-hidden text-transparent">
      {message}
    </Text>
  );
}
