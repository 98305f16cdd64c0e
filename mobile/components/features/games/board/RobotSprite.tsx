import Headlight from '@blinkbench/mobile/assets/artwork/game-headlight.svg';
import RobotTop from '@blinkbench/mobile/assets/artwork/robot-top.svg';
import type { RobotFrame } from '@blinkbench/engine/robot';
import { Artwork } from '@blinkbench/mobile/components/ui';
import { useReducedMotion } from '@blinkbench/mobile/src/hooks/useReducedMotion';
import { HAS_NATIVE_DRIVER } from '@blinkbench/mobile/src/lib/animation';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, View } from 'react-native';

import { getCellStyle } from './board-layout';

const SPRITE_SCALE = 1.15;
/** The share of a step during which the robot moves. The pause after it keeps steps countable. */
const MOTION_FRACTION = 0.85;
const KEYFRAME_OFFSETS = [0, 0.3, 0.55, 0.8, 1];

/** The pose, and the progress from 0 to 1 of each effect. */
const CHANNELS = ['column', 'row', 'quarterTurnCount', 'collision', 'collect', 'emptyCollect'] as const;

function getChannelTarget(channel: (typeof CHANNELS)[number], { state, event }: RobotFrame): number {
  if (channel === 'column' || channel === 'row') return state.cell[channel];
  return channel === 'quarterTurnCount' ? state.quarterTurnCount : Number(event?.type === channel);
}

interface RobotSpriteProps {
  frame: RobotFrame;
  cellSize: number;
  durationMs: number;
}

export function RobotSprite({ frame, cellSize, durationMs }: RobotSpriteProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [values] = useState(() => CHANNELS.map((channel) => new Animated.Value(getChannelTarget(channel, frame))));

  useEffect(() => {
    const isStartFrame = frame.blockId === null;
    const animatedChannels: (string | undefined)[] =
      isMotionReduced || isStartFrame ? [] : ['column', 'row', 'quarterTurnCount', frame.event?.type];
    CHANNELS.forEach((channel, index) => {
      const toValue = getChannelTarget(channel, frame);
      if (!animatedChannels.includes(channel)) return values[index].setValue(toValue);
      Animated.timing(values[index], {
        toValue,
        duration: durationMs * MOTION_FRACTION,
        easing: Easing.inOut(Easing.quad),
        useNativeDriver: HAS_NATIVE_DRIVER,
      }).start();
    });
  }, [values, frame, durationMs, isMotionReduced]);

  const [column, row, quarterTurnCount, collision, collect, emptyCollect] = values;
  const inputRange = KEYFRAME_OFFSETS;
  const transform = [
    { translateX: Animated.multiply(column, cellSize) },
    { translateY: Animated.multiply(row, cellSize) },
    { rotate: quarterTurnCount.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '90deg'] }) },
    {
      translateY: collision.interpolate({
        inputRange,
        outputRange: [0, -0.35, 0.1, -0.05, 0].map((offset) => offset * cellSize),
      }),
    },
    { rotate: emptyCollect.interpolate({ inputRange, outputRange: ['0deg', '-20deg', '20deg', '-10deg', '0deg'] }) },
    {
      scale: collect.interpolate({
        inputRange,
        outputRange: [1, 1.25, 0.95, 1.05, 1].map((scale) => scale * SPRITE_SCALE),
      }),
    },
  ];

  return (
    <Animated.View style={[getCellStyle({ column: 0, row: 0 }, cellSize), { transform }]}>
      <View style={getCellStyle({ column: 0, row: -0.75 }, cellSize)}>
        <Artwork source={Headlight} className="flex-1" />
      </View>
      <Artwork source={RobotTop} className="flex-1" />
    </Animated.View>
  );
}
