import { getKeyProps } from '@blinkbench/mobile/src/lib/browser';
import { playLightHaptic } from '@blinkbench/mobile/src/lib/haptics';
import { useState, type KeyboardEvent, type ReactElement, type Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';

import { SPRING_EASING } from '../motion';
import { useTapGuard } from './tap-guard';

export interface SpringPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
}

// NativeWind ignores `className` on an animated component, so the animated one passes it to a plain Pressable.
function StyledPressable(props: SpringPressableProps & { ref?: Ref<View> }): ReactElement {
  return <Pressable {...props} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

/** react-native-web presses only a button on Space, where ARIA expects it of a tab, radio, checkbox and switch too. */
function pressOnSpaceKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

function getFeedbackStyle(scale: number, isMotionReduced: boolean): CSSStyle<ViewStyle> {
  if (isMotionReduced) return scale === 1 ? {} : { opacity: 0.6 };
  return {
    transform: [{ scale }],
    transitionProperty: 'transform',
    transitionDuration: 160,
    transitionTimingFunction: SPRING_EASING,
  };
}

/** The base of every control: it shrinks while pressed, and plays a light haptic. */
export function SpringPressable({
  role = 'button',
  pressedScale = 0.96,
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { startTap, acceptTap } = useTapGuard();
  // Most controls are never pressed, so the transition is attached on the first press rather than on mount.
  const [scale, setScale] = useState<number>();

  return (
    <AnimatedPressable
      role={role}
      {...(role !== 'button' && getKeyProps(pressOnSpaceKey))}
      {...pressableProps}
      style={[style, scale !== undefined && getFeedbackStyle(scale, isMotionReduced)]}
      onPressIn={(event) => {
        startTap(event);
        setScale(pressedScale);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setScale(1);
        onPressOut?.(event);
      }}
      onPress={(event) => {
        if (!acceptTap()) return;
        playLightHaptic();
        onPress?.(event);
      }}
    />
  );
}
