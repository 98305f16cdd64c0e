import { suppressDragDefaults } from '@blinkbench/mobile/src/lib/drag-defaults';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import PlatformSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '../graphics/GradientFill';
import { getAdjustableProps, type AdjustableOptions } from './adjustable-props';

// Android's control is 20 px high, and takes no height: scaling it makes the whole row touchable.
const styles = StyleSheet.create({ input: { marginHorizontal: 4, transform: [{ scaleY: 2.5 }] } });

/**
 * Draws the themed track and thumb under a transparent platform slider, which handles touches. Screen readers and
 * keyboards use the outer view, since the library forwards neither VoiceOver's adjustments nor keys.
 */
export function Slider(props: AdjustableOptions): ReactElement {
  const { value, min, max, onChange } = props;
  const fraction = (value - min) / (max - min);
  return (
    <View {...getAdjustableProps(props)} className="h-11 shrink grow justify-center overflow-hidden rounded-panel">
      {/* Transforms, unlike a width or an offset, need no layout and no repaint during a drag. */}
      <View className="absolute inset-x-0 h-2 overflow-hidden rounded-full bg-track">
        <View
          className="h-2 web:will-change-transform"
          style={{ transformOrigin: 'left', transform: [{ scaleX: fraction }] }}
        >
          <GradientFill from="accent" to="accentDeep" direction="horizontal" radius={0} />
        </View>
      </View>
      <View
        className="absolute left-0 right-7 h-7 web:will-change-transform"
        style={{ transform: [{ translateX: `${fraction * 100}%` }] }}
      >
        <View className="h-7 w-7 rounded-full border-[3px] border-accent-deep bg-white" style={SHADOWS.soft} />
      </View>
      <View
        ref={suppressDragDefaults}
        aria-hidden
        className="absolute inset-0 justify-center web:cursor-pointer web:touch-none web:select-none web:contain-strict"
      >
        <PlatformSlider
          tapToSeek
          step={1}
          maximumValue={max - min}
          value={value - min}
          onValueChange={(offset) => onChange(min + Math.round(offset))}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          style={styles.input}
        />
      </View>
    </View>
  );
}
