import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Slide } from '../motion';
import { SpringPressable } from './SpringPressable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      className="h-11 justify-center rounded-full"
      onPress={() => onChange(!value)}
    >
      <View className={mergeClasses('w-[52px] items-start rounded-full p-1', value ? 'bg-accent-deep' : 'bg-faint')}>
        <Slide index={Number(value)} style={{ width: THUMB_TRAVEL }}>
          <View className="h-6 w-6 rounded-full bg-white" style={SHADOWS.soft} />
        </Slide>
      </View>
    </SpringPressable>
  );
}
