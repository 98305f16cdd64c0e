import { playLightHaptic } from '@blinkbench/mobile/src/lib/haptics';
import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, type LongPressGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { createHoldGesture } from './control-gestures';

interface Hold {
  gesture: LongPressGesture;
  release: () => void;
  pulse: () => void;
}

function createHold(onHeldChange: (isHeld: boolean) => void): Hold {
  let wasHeld = false;
  function setHeld(isHeld: boolean): void {
    if (isHeld === wasHeld) return;
    wasHeld = isHeld;
    if (isHeld) playLightHaptic();
    onHeldChange(isHeld);
  }
  const press = (): void => setHeld(true);
  const release = (): void => setHeld(false);
  return {
    gesture: createHoldGesture().onBegin(press).onFinalize(release),
    release,
    pulse() {
      press();
      release();
    },
  };
}

/** A button that is held down by touch, Space or Enter, and that a screen reader presses briefly. */
export function HoldControl({
  onHeldChange,
  ...viewProps
}: ViewProps & { onHeldChange: (isHeld: boolean) => void }): ReactElement {
  const handleHeldChange = useLatestCallback(onHeldChange);
  const [{ gesture, release, pulse }] = useState(() => createHold(handleHeldChange));
  useEffect(() => release, [release]);
  // In a browser, a screen reader sends a click that no pointer has made.
  const clickProps = { onClick: ({ detail }: { detail?: number }) => detail === 0 && pulse() };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={pulse}
        {...clickProps}
        {...viewProps}
      />
    </GestureDetector>
  );
}
