import PlatformSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

// Android's control is 20 px high, and takes no height: scaling it makes the whole row touchable.
const styles = StyleSheet.create({ input: { marginHorizontal: 4, transform: [{ scaleY: 2.5 }] } });

export interface SliderProps {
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

/** The platform's slider, transparent. */
export function SliderInput({ label, value, min, max, valueText, onChange }: SliderProps): ReactElement {
  return (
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
      // The native component is not a View, so it does not translate the `aria-*` props.
      accessibilityLabel={label}
      accessibilityValue={{ min, max, now: value, text: valueText }}
    />
  );
}
