import { transformPoint, type Component } from '@blinkbench/engine/circuit';
import { getRectCenter } from '@blinkbench/engine/layout';
import isEqual from 'fast-deep-equal';
import { useLayoutEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { Pose, Sprite } from '../drawings/part-drawing';
import { getPartDrawing } from '../drawings/part-drawings';
import type { LiveCircuit } from '../types';
import { usePartState } from '../usePartState';
import { SvgRegion } from './SvgRegion';

const REST_POSE = { x: 0, y: 0, angleDegrees: 0, scale: 1, opacity: 1 } satisfies Pose;
/** Critically damped. It settles in about 0.25 s, as a micro servo does. */
const INERTIA = { mass: 1, stiffness: 400, damping: 40 };
/** Chromium rebuilds its layers whenever an opacity reaches or leaves 1. */
const MAX_OPACITY = 0.999;

interface SpriteProps {
  sprite: Sprite;
  component: Component;
  live: LiveCircuit;
}

function readPose({ sprite, component, live }: SpriteProps): typeof REST_POSE {
  const state = live.getPartState(component.id);
  return { ...REST_POSE, opacity: sprite.isLiveOnly ? 0 : 1, ...(state && sprite.getPose?.(state, live.getTimeMs())) };
}

/** Calls `onChange` with the present pose and then with each new one, until the returned function is called. */
function subscribeToPose(props: SpriteProps, onChange: (pose: typeof REST_POSE) => void): () => void {
  const { sprite, component, live } = props;
  let previousPose: Pose | undefined;
  let previousTimeMs = live.getTimeMs();
  let turnedDegrees = 0;
  function updatePose(): void {
    const state = live.getPartState(component.id);
    const turnsPerSecond = (state && sprite.getTurnsPerSecond?.(state)) ?? 0;
    turnedDegrees = (turnedDegrees + (360 * turnsPerSecond * (live.getTimeMs() - previousTimeMs)) / 1000) % 360;
    previousTimeMs = live.getTimeMs();
    const pose = readPose(props);
    pose.angleDegrees += turnedDegrees;
    if (!isEqual(pose, previousPose)) onChange(pose);
    previousPose = pose;
  }
  updatePose();
  return live.subscribe(updatePose);
}

function SpriteContent({ sprite, component, live }: SpriteProps): ReactNode {
  const state = usePartState(live, component.id, (partState) => partState);
  return state && sprite.renderContent?.(state);
}

/** A pose changes a view's transform or opacity, which repaints no bitmap and renders no component. */
function LiveSprite({ sprite, component, live }: SpriteProps): ReactElement {
  const pose = useSharedValue(readPose({ sprite, component, live }));
  useLayoutEffect(
    () =>
      subscribeToPose({ sprite, component, live }, (next) =>
        pose.set(sprite.hasInertia ? withSpring(next, INERTIA) : next),
      ),
    [sprite, component, live, pose],
  );
  const origin = transformPoint(component, { x: 0, y: 0 });
  const { rotation = 0 } = component.props;
  const center = getRectCenter(sprite.rect);
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, angleDegrees, scale, opacity } = pose.get();
    return {
      opacity: Math.min(opacity, MAX_OPACITY),
      transform: [
        { translateX: origin.x },
        { translateY: origin.y },
        { rotate: `${rotation}deg` },
        { translateX: center.x + x },
        { translateY: center.y + y },
        { rotate: `${angleDegrees.toFixed(2)}deg` },
        { scale },
        { translateX: -center.x },
        { translateY: -center.y },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute', left: 0, top: 0 }, poseStyle]}>
      <SvgRegion rect={sprite.rect}>
        {sprite.content ?? <SpriteContent sprite={sprite} component={component} live={live} />}
      </SvgRegion>
    </Animated.View>
  );
}

/** Mounts a sprite when it is first visible, so that a light that stays off has no view and no bitmap. */
function LazySprite(props: SpriteProps): ReactElement | null {
  const [wasVisible, setWasVisible] = useState(false);
  const isVisible = useSyncExternalStore(props.live.subscribe, () => wasVisible || readPose(props).opacity > 0);
  if (isVisible && !wasVisible) setWasVisible(true);
  return isVisible ? <LiveSprite {...props} /> : null;
}

/** The sprites of `components`, in that order. Its parent is laid out in canvas units. */
export function PartSprites({
  components,
  live,
}: {
  components: readonly Component[];
  live: LiveCircuit;
}): ReactElement {
  return (
    // A browser then passes each child's new opacity to its compositor, without painting.
    <View className="absolute left-0 top-0 web:*:will-change-[opacity]">
      {components.flatMap((component) =>
        getPartDrawing(component).sprites?.map((sprite, index) => (
          <LazySprite key={`${component.id}:${index}`} sprite={sprite} component={component} live={live} />
        )),
      )}
    </View>
  );
}
