import { SHADOWS } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientFill } from '../graphics/GradientFill';
import { SliderInput, type SliderProps } from './SliderInput';

const TRACK_FILL = <GradientFill from="accent" to="accentDeep" direction="horizontal" radius={0} />;
const THUMB = <View className="h-7 w-7 rounded-full border-[3px] border-accent-deep bg-white" style={SHADOWS.soft} />;

/** Draws the themed track and thumb under a transparent platform slider, which handles the gestures. */
export function Slider(props: SliderProps): ReactElement {
  const fraction = (props.value - props.min) / (props.max - props.min);
  return (
    <View className="h-11 shrink grow justify-center overflow-hidden rounded-panel web:outline-2 web:outline-info web:has-[:focus-visible]:outline">
      {/* Transforms, unlike a width or an offset, need no layout and no repaint during a drag. */}
      <View className="absolute inset-x-0 h-2 overflow-hidden rounded-full bg-track">
        <View
          className="h-2 web:will-change-transform"
          style={{ transformOrigin: 'left', transform: [{ scaleX: fraction }] }}
        >
          {TRACK_FILL}
        </View>
      </View>
      <View
        className="absolute left-0 right-7 h-7 web:will-change-transform"
        style={{ transform: [{ translateX: `${fraction * 100}%` }] }}
      >
        {THUMB}
      </View>
      <SliderInput {...props} />
    </View>
  );
}
