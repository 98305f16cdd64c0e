import type { Component } from '@blinkbench/engine/circuit';
import { getRectCenter } from '@blinkbench/engine/layout';
import isEqual from 'fast-deep-equal';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { Pose, Sprite } from '../drawings/part-drawing';
import { getPartDrawing } from '../drawings/part-drawings';
import type { LiveCircuit } from '../types';
import { usePartState } from '../usePartState';
import { PartFrame } from './PartFrame';
import { SvgRegion } from './SvgRegion';

const REST_POSE = { x: 0, y: 0, angleDegrees: 0, scale: 1, opacity: 1 } satisfies Pose;
/** Critically damped. It settles in about 0.25 s, as a micro servo does. */
const INERTIA = { mass: 1, stiffness: 400, damping: 40 };
/** Chromium rebuilds its layers whenever an opacity reaches or leaves 1. */
const MAX_OPACITY = 0.999;

interface SpriteProps {
  sprite: Sprite;
  componentId: string;
  live: LiveCircuit;
}

function readPose({ sprite, componentId, live }: SpriteProps): typeof REST_POSE {
  const state = live.getPartState(componentId);
  return { ...REST_POSE, opacity: sprite.isLiveOnly ? 0 : 1, ...(state && sprite.getPose?.(state, live.getTimeMs())) };
}

/** Calls `onChange` with the present pose and then with each new one, until the returned function is called. */
function subscribeToPose(props: SpriteProps, onChange: (pose: typeof REST_POSE) => void): () => void {
  const { sprite, componentId, live } = props;
  let previousPose: Pose | undefined;
  let previousTimeMs = live.getTimeMs();
  let turnedDegrees = 0;
  function updatePose(): void {
    const state = live.getPartState(componentId);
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

function SpriteContent({ sprite, componentId, live }: SpriteProps): ReactNode {
  const state = usePartState(live, componentId, (partState) => partState);
  return state && sprite.renderContent?.(state);
}

/** A pose changes a view's transform or opacity, which repaints no bitmap and renders no component. */
function LiveSprite({ sprite, componentId, live }: SpriteProps): ReactElement {
  const pose = useSharedValue(readPose({ sprite, componentId, live }));
  useLayoutEffect(
    () =>
      subscribeToPose({ sprite, componentId, live }, (next) =>
        pose.set(sprite.hasInertia ? withSpring(next, INERTIA) : next),
      ),
    [sprite, componentId, live, pose],
  );
  const center = getRectCenter(sprite.rect);
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, angleDegrees, scale, opacity } = pose.get();
    return {
      opacity: Math.min(opacity, MAX_OPACITY),
      transform: [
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
        {sprite.content ?? <SpriteContent sprite={sprite} componentId={componentId} live={live} />}
      </SvgRegion>
    </Animated.View>
  );
}

export function PartSprites({ component, live }: { component: Component; live: LiveCircuit }): ReactElement | null {
  const { sprites } = getPartDrawing(component);
  if (!sprites) return null;
  return (
    <PartFrame component={component}>
      {sprites.map((sprite, index) => (
        <LiveSprite key={index} sprite={sprite} componentId={component.id} live={live} />
      ))}
    </PartFrame>
  );
}
