import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DOUBLE_TAP_RADIUS, useBlockedTapStore } from '../controls/tap-guard';

const SHIELD_SIZE = 2 * DOUBLE_TAP_RADIUS;

/** Covers the area that `blockRepeatTap` has blocked, so that no control, field or gesture under it receives a touch. */
export function TapShield(): ReactElement | undefined {
  const point = useBlockedTapStore((state) => state.point);
  return (
    point && (
      <View
        aria-hidden
        collapsable={false}
        className="absolute select-none"
        style={{
          left: point.x - DOUBLE_TAP_RADIUS,
          top: point.y - DOUBLE_TAP_RADIUS,
          width: SHIELD_SIZE,
          height: SHIELD_SIZE,
        }}
        onStartShouldSetResponder={() => true}
        // A browser would click after the touch, and blur the focused field.
        onResponderRelease={(event) => event.preventDefault()}
      />
    )
  );
}
