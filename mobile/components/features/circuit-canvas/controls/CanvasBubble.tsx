import type { Rect, Size } from '@blinkbench/engine/circuit';
import type { Viewport } from '@blinkbench/engine/layout';
import { SHADOWS, useTheme, type ColorName } from '@blinkbench/mobile/src/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

const ARROW_SIZE = 10;
const ARROW_GAP = 7;
const EDGE_MARGIN = 4;
/** Keeps the arrow off the bubble's rounded corners. */
const ARROW_INSET = 14;
/** A secondary bubble shrinks below the first viewport scale, and is hidden below the second. */
const FULL_SIZE_SCALE = 0.55;
const MIN_VISIBLE_SCALE = 0.22;
const MIN_SIZE_FACTOR = 0.78;

const styles = StyleSheet.create({
  bubble: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none', transformOrigin: 'left top' },
  arrow: {
    position: 'absolute',
    left: -ARROW_SIZE / 2,
    top: -ARROW_SIZE / 2,
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    borderRadius: 2,
  },
});

export interface BubbleViewProps {
  animatedViewport: SharedValue<Viewport>;
  viewWidth: number;
}

interface CanvasBubbleProps extends PropsWithChildren<BubbleViewProps> {
  /** What the bubble points at, in canvas units. */
  anchor: Rect;
  color: ColorName;
  /** Whether the bubble shrinks and then hides as the view zooms out, so that it does not cover the circuit. */
  isSecondary?: boolean;
  isBelow?: boolean;
}

/** A bubble that follows its anchor: above it, or below it with `isBelow` and at the top edge of the view. */
export function CanvasBubble({
  anchor,
  color,
  isSecondary = false,
  isBelow = false,
  animatedViewport,
  viewWidth,
  children,
}: CanvasBubbleProps): ReactElement {
  const backgroundColor = useTheme().colors[color];
  const size = useSharedValue<Size>({ width: 0, height: 0 });

  // On a phone this runs on the UI thread, where it can call only worklets.
  const placement = useDerivedValue(() => {
    const { x, y, scale } = animatedViewport.get();
    const sizeFactor = isSecondary ? Math.max(Math.min(scale / FULL_SIZE_SCALE, 1), MIN_SIZE_FACTOR) : 1;
    const width = size.get().width * sizeFactor;
    const height = size.get().height * sizeFactor;
    const isHidden = width === 0 || (isSecondary && scale < MIN_VISIBLE_SCALE);
    const anchorX = (anchor.x + anchor.width / 2) * scale + x;
    const topAbove = anchor.y * scale + y - ARROW_GAP - height;
    const isAbove = !isBelow && topAbove >= 0;
    const left = clamp(anchorX - width / 2, EDGE_MARGIN, viewWidth - EDGE_MARGIN - width);
    return {
      left,
      top: isAbove ? topAbove : (anchor.y + anchor.height) * scale + y + ARROW_GAP,
      arrowX: clamp(anchorX - left, ARROW_INSET, width - ARROW_INSET) / sizeFactor,
      arrowY: isAbove ? height / sizeFactor - 1 : 1,
      sizeFactor,
      opacity: !isHidden && anchorX >= 0 && anchorX <= viewWidth ? 1 : 0,
    };
  });
  const bubbleStyle = useAnimatedStyle(() => {
    const { left, top, sizeFactor, opacity } = placement.get();
    return { opacity, transform: [{ translateX: left }, { translateY: top }, { scale: sizeFactor }] };
  });
  const arrowStyle = useAnimatedStyle(() => {
    const { arrowX, arrowY } = placement.get();
    return { transform: [{ translateX: arrowX }, { translateY: arrowY }, { rotate: '45deg' }] };
  });

  return (
    <Animated.View
      style={[styles.bubble, { maxWidth: viewWidth - 2 * EDGE_MARGIN }, bubbleStyle]}
      onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
    >
      <View className="rounded-panel" style={[SHADOWS.soft, { backgroundColor }]}>
        <Animated.View style={[styles.arrow, { backgroundColor }, arrowStyle]} />
        {children}
      </View>
    </Animated.View>
  );
}
