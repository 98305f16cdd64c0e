import { clampNumber } from '@blinkbench/engine/utilities';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import PlatformSlider from '@react-native-community/slider';
import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { GradientFill } from './GradientFill';

const STEP_COUNT_BY_KEY: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};

// The platform control is 20 px high except on iOS, and takes no height: scaling it makes the whole row touchable.
const styles = StyleSheet.create({ input: { marginHorizontal: 4, transform: [{ scaleY: 2.5 }] } });

const TRACK_FILL = <GradientFill from="accent" to="accentDeep" direction="horizontal" radius={0} />;
const THUMB = <View className="h-7 w-7 rounded-full border-[3px] border-accent-deep bg-white" style={SHADOWS.soft} />;

interface SliderProps {
  /** The accessible name. */
  label: string;
  /** `value`, `min` and `max` are integers, as the native accessibility APIs require. */
  value: number;
  min: number;
  max: number;
  /** The value with its unit, for screen readers. */
  valueText?: string;
  onChange: (value: number) => void;
}

/** Draws the themed track and thumb under a transparent platform slider, which handles the gestures. */
export function Slider({ label, value, min, max, valueText, onChange }: SliderProps): ReactElement {
  const fraction = (value - min) / (max - min);

  function handleKeyDown(event: KeyboardEvent): void {
    const stepCount = STEP_COUNT_BY_KEY[event.key];
    if (stepCount === undefined) return;
    event.preventDefault();
    onChange(clampNumber(value + stepCount, min, max));
  }

  return (
    <View className="h-11 shrink grow justify-center overflow-hidden rounded-panel web:cursor-pointer web:touch-pan-y web:select-none web:outline-2 web:outline-info web:has-[:focus-visible]:outline">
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
        {...Platform.select<object>({
          web: {
            tabIndex: 0,
            onKeyDown: handleKeyDown,
            'aria-label': label,
            'aria-valuemin': min,
            'aria-valuemax': max,
            'aria-valuenow': value,
            'aria-valuetext': valueText,
          },
          // The native component is not a View, so it does not translate the `aria-*` props.
          default: { accessibilityLabel: label, accessibilityValue: { min, max, now: value, text: valueText } },
        })}
      />
    </View>
  );
}
