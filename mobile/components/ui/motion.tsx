import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css, cubicBezier, useReducedMotion, type CSSKeyframesRule } from 'react-native-reanimated';

/** Overshoots slightly, like a stiff spring. */
export const SPRING_EASING = cubicBezier(0.3, 1.2, 0.5, 1);

const styles = css.create({
  slide: { transitionProperty: 'transform', transitionDuration: 280, transitionTimingFunction: SPRING_EASING },
});

// Inline keyframes would be parsed and registered again for each view, and unregistered when it unmounts.
const fadeKeyframesByOffset: Record<number, CSSKeyframesRule> = {};

function getFadeKeyframes(offsetY: number): CSSKeyframesRule {
  return (fadeKeyframesByOffset[offsetY] ??= css.keyframes({
    from: { opacity: 0, transform: [{ translateY: offsetY }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  }));
}

interface MotionProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

interface FadeInProps extends MotionProps {
  /** The vertical offset that the content starts from. */
  offsetY?: number;
}

/** Fades and slides its children in when it mounts. */
export function FadeIn({ offsetY = 12, style, children }: FadeInProps): ReactElement {
  const animation = !useReducedMotion() && {
    animationName: getFadeKeyframes(offsetY),
    animationDuration: 180,
    animationTimingFunction: 'ease-out' as const,
  };
  return (
    <Animated.View pointerEvents="box-none" style={[style, animation]}>
      {children}
    </Animated.View>
  );
}

interface SlideProps extends MotionProps {
  /** The horizontal offset, in multiples of the view's own width. */
  index: number;
}

/** Springs sideways when `index` changes. */
export function Slide({ index, style, children }: SlideProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[style, !isMotionReduced && styles.slide, { transform: [{ translateX: `${index * 100}%` }] }]}
    >
      {children}
    </Animated.View>
  );
}
