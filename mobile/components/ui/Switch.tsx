import { useSpringValue } from '@blinkbench/mobile/src/hooks/useSpringValue';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { SpringPressable } from './SpringPressable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const translateX = useSpringValue(value ? THUMB_TRAVEL : 0);
  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      className="h-11 justify-center rounded-full"
      onPress={() => onChange(!value)}
    >
      <View className={mergeClasses('w-[52px] items-start rounded-full p-1', value ? 'bg-accent-deep' : 'bg-faint')}>
        <Animated.View style={{ transform: [{ translateX }] }}>
          <View className="h-6 w-6 rounded-full bg-white" style={SHADOWS.soft} />
        </Animated.View>
      </View>
    </SpringPressable>
  );
}
