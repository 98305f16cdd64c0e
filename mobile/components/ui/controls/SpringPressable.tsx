import { useReducedMotion } from '@blinkbench/mobile/src/hooks/useReducedMotion';
import { startSpring } from '@blinkbench/mobile/src/lib/animation';
import { playLightHaptic } from '@blinkbench/mobile/src/lib/haptics';
import { useState, type ReactElement, type Ref } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

export interface SpringPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
}

// NativeWind ignores `className` on an animated component, so the animated one hands it on to a plain Pressable.
function StyledPressable(props: SpringPressableProps & { ref?: Ref<View> }): ReactElement {
  return <Pressable {...props} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

/** The base of every control: it shrinks while pressed, and plays a light haptic. */
export function SpringPressable({
  pressedScale = 0.96,
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  // Most controls are never pressed, so the animated nodes are attached on the first press rather than on mount.
  const [wasPressed, setWasPressed] = useState(false);
  const feedbackStyle =
    wasPressed &&
    (isMotionReduced
      ? { opacity: scale.interpolate({ inputRange: [pressedScale, 1], outputRange: [0.6, 1] }) }
      : { transform: [{ scale }] });

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, feedbackStyle]}
      onPressIn={(event) => {
        setWasPressed(true);
        startSpring(scale, pressedScale);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        startSpring(scale, 1);
        onPressOut?.(event);
      }}
      onPress={(event) => {
        playLightHaptic();
        onPress?.(event);
      }}
    />
  );
}
