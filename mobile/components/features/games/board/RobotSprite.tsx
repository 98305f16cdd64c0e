import Headlight from '@blinkbench/mobile/assets/artwork/game-headlight.svg';
import RobotTop from '@blinkbench/mobile/assets/artwork/robot-top.svg';
import type { RobotFrame } from '@blinkbench/engine/robot';
import { Artwork } from '@blinkbench/mobile/components/ui';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { getCellStyle } from './board-layout';

const SPRITE_SCALE = 1.15;
/** The share of a step during which the robot moves. The pause after it keeps steps countable. */
const MOTION_FRACTION = 0.85;
const KEYFRAME_OFFSETS = [0, 0.3, 0.55, 0.8, 1];

/** Returns a value that moves to `target` in `durationMs`, or at once with reduced motion. */
function useTimedValue(target: number, durationMs: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(durationMs > 0 ? withTiming(target, { duration: durationMs }) : target);
  }, [value, target, durationMs]);
  return value;
}

/** Returns the progress of an effect, from 0 to 1. */
function useEffectProgress(isActive: boolean, durationMs: number): SharedValue<number> {
  return useTimedValue(Number(isActive), isActive ? durationMs : 0);
}

interface RobotSpriteProps {
  frame: RobotFrame;
  cellSize: number;
  durationMs: number;
}

export function RobotSprite({ frame, cellSize, durationMs }: RobotSpriteProps): ReactElement {
  const { state, event, blockId } = frame;
  const motionMs = blockId === null ? 0 : durationMs * MOTION_FRACTION;
  const column = useTimedValue(state.cell.column, motionMs);
  const row = useTimedValue(state.cell.row, motionMs);
  const quarterTurnCount = useTimedValue(state.quarterTurnCount, motionMs);
  const collision = useEffectProgress(event?.type === 'collision', motionMs);
  const collect = useEffectProgress(event?.type === 'collect', motionMs);
  const emptyCollect = useEffectProgress(event?.type === 'emptyCollect', motionMs);

  const poseStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: column.get() * cellSize },
      { translateY: row.get() * cellSize },
      { rotate: `${quarterTurnCount.get() * 90}deg` },
      { translateY: interpolate(collision.get(), KEYFRAME_OFFSETS, [0, -0.35, 0.1, -0.05, 0]) * cellSize },
      { rotate: `${interpolate(emptyCollect.get(), KEYFRAME_OFFSETS, [0, -20, 20, -10, 0])}deg` },
      { scale: interpolate(collect.get(), KEYFRAME_OFFSETS, [1, 1.25, 0.95, 1.05, 1]) * SPRITE_SCALE },
    ],
  }));

  return (
    <Animated.View style={[getCellStyle({ column: 0, row: 0 }, cellSize), poseStyle]}>
      <View style={getCellStyle({ column: 0, row: -0.75 }, cellSize)}>
        <Artwork source={Headlight} className="flex-1" />
      </View>
      <Artwork source={RobotTop} className="flex-1" />
    </Animated.View>
  );
}
