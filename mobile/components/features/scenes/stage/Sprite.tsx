import type { SceneState, SceneType } from '@blinkbench/engine/scenes';
import isEqual from 'fast-deep-equal';
import { useLayoutEffect, type FC, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SvgProps } from 'react-native-svg';

import { useStage, type StageStore } from './stage-context';

/** An imported `.svg` file and its `viewBox`, whose origin is the pivot of the drawing. */
export type SceneImage = [source: FC<SvgProps>, x: number, y: number, width: number, height: number];

const REST_POSE = { x: 0, y: 0, angleDegrees: 0, scaleX: 1, scaleY: 1, opacity: 1 };
/** Chromium rebuilds its layers whenever an opacity reaches or leaves 1. */
const MAX_OPACITY = 0.999;

type Pose = typeof REST_POSE;

const styles = StyleSheet.create({ origin: { position: 'absolute', left: 0, top: 0 } });

/** Draws `image` at its place around the parent's origin. Shapes with no colour of their own take `fill`. */
export function Picture({
  image: [Source, x, y, width, height],
  fill,
}: {
  image: SceneImage;
  fill?: string;
}): ReactElement {
  const { scale } = useStage();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute"
      style={{ left: x * scale, top: y * scale, width: width * scale, height: height * scale }}
    >
      <Source width="100%" height="100%" fill={fill} />
    </View>
  );
}

export interface SpriteProps<Type extends SceneType> extends PropsWithChildren {
  getPose: (state: SceneState<Type>, animationMs: number) => Partial<Pose>;
  /** Drawn under the children. A browser gives it a layer of its own, which a picture that stays in place does not need. */
  image?: SceneImage;
  /** Eases each change, for a pose that jumps in the model. */
  isEased?: boolean;
  style?: ViewStyle;
}

function subscribeToPose<Type extends SceneType>(
  store: StageStore<Type>,
  getPose: SpriteProps<Type>['getPose'],
  onChange: (pose: Pose, isFirst: boolean) => void,
): () => void {
  let previousPose: Pose | undefined;
  function updatePose(): void {
    const { state, animationMs } = store.getState();
    const pose = { ...REST_POSE, ...getPose(state, animationMs) };
    if (!isEqual(pose, previousPose)) onChange(pose, !previousPose);
    previousPose = pose;
  }
  updatePose();
  return store.subscribe(updatePose);
}

/** A view that follows the scene by its transform and opacity, which repaints no bitmap and renders no component. */
export function Sprite<Type extends SceneType>({
  getPose,
  image,
  isEased,
  style,
  children,
}: SpriteProps<Type>): ReactElement {
  const { store, scale } = useStage<Type>();
  const pose = useSharedValue({ ...REST_POSE, ...getPose(store.getInitialState().state, 0) });
  useLayoutEffect(
    () => subscribeToPose(store, getPose, (next, isFirst) => pose.set(isEased && !isFirst ? withTiming(next) : next)),
    [store, getPose, isEased, pose],
  );
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, angleDegrees, scaleX, scaleY, opacity } = pose.get();
    return {
      opacity: Math.min(opacity, MAX_OPACITY),
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        { rotate: `${angleDegrees.toFixed(2)}deg` },
        { scaleX },
        { scaleY },
      ],
    };
  });
  return (
    <Animated.View style={[styles.origin, style, poseStyle]}>
      {image && (
        <View className="absolute web:will-change-transform">
          <Picture image={image} />
        </View>
      )}
      {children}
    </Animated.View>
  );
}

/** The eye is most sensitive to dim light. */
export function getLightPose(level: number): Partial<Pose> {
  return { opacity: Math.sqrt(level) };
}

/** Returns -1 to 1, and 0 at time 0. */
export function getOscillation(animationMs: number, periodMs: number): number {
  return Math.sin((2 * Math.PI * animationMs) / periodMs);
}
