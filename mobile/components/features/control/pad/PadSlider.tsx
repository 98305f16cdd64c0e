import { clampNumber } from '@blinkbench/engine/utilities';
import { Slider, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { MAX_SLIDER_VALUE, type SliderId } from '../layouts/controls';
import { usePad } from './pad-context';

const THUMB_SIZE = 28;

function convertOffsetToValue(offsetX: number, trackWidth: number): number {
  const fraction = (offsetX - THUMB_SIZE / 2) / (trackWidth - THUMB_SIZE);
  return Math.round(clampNumber(fraction, 0, 1) * MAX_SLIDER_VALUE);
}

/** `Slider` serves the keyboard and screen readers. A gesture above it takes the touches, while others are held too. */
export function PadSlider({ id, className }: { id: SliderId; className?: string }): ReactElement {
  const { t } = useTranslation('control');
  const { input, commands, sliderNames, isDisabled } = usePad();
  const name = sliderNames?.[id];
  const value = useStore(input.store, ({ sliderValues }) => sliderValues[id]);
  const [trackWidth, setTrackWidth] = useState(0);

  const changeValue = (newValue: number): void => {
    if (!isDisabled && newValue !== input.store.getState().sliderValues[id]) input.moveSlider(id, newValue);
  };

  const gesture = Gesture.Pan()
    .enabled(!isDisabled)
    .minDistance(0)
    .runOnJS(true)
    // A touch sends even an unchanged value, which the board may not have yet.
    .onBegin(({ x }) => input.moveSlider(id, convertOffsetToValue(x, trackWidth)))
    .onUpdate(({ x }) => changeValue(convertOffsetToValue(x, trackWidth)))
    // On web, the movement that leaves the track causes no update.
    .onTouchesUp(({ changedTouches }) => changeValue(convertOffsetToValue(changedTouches[0].x, trackWidth)));

  return (
    <View className={mergeClasses('flex-row items-center gap-2', className)}>
      {name ? (
        <View aria-hidden className="-mr-1 w-16">
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1} className="text-xs">
            {name}
          </Text>
          <Text variant="mono" numberOfLines={1} maxFontSizeMultiplier={1} className="text-xs text-muted">
            {commands[id] ? `${commands[id]}:${value}` : value}
          </Text>
        </View>
      ) : (
        <Text aria-hidden variant="mono" numberOfLines={1} className="max-w-[25%] text-muted">
          {commands[id]}
        </Text>
      )}
      <View
        aria-disabled={isDisabled}
        className="flex-1"
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        <Slider
          label={name ?? t(`controls.${id}`)}
          value={value}
          min={0}
          max={MAX_SLIDER_VALUE}
          onChange={changeValue}
        />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="absolute inset-0 web:cursor-pointer" />
        </GestureDetector>
      </View>
      {!name && (
        <Text aria-hidden variant="mono" className="min-w-7 text-right font-mono-bold text-body text-ink">
          {value}
        </Text>
      )}
    </View>
  );
}
