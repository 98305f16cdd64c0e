import type { Unit } from '@blinkbench/engine/circuit';
import { Icon, Slider, Text, type IconName } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPartDrawing } from '../drawings/part-drawings';
import { usePartText } from '../usePartText';
import type { FieldProps } from './field-props';
import { useInputValue, type NamedInput } from './part-inputs';
import { convertToInputValue, convertToSliderPosition } from './slider-scale';

const ICONS_BY_UNIT: Partial<Record<Unit, [IconName, IconName]>> = {
  '°C': ['ion:snow-outline', 'ion:flame-outline'],
  cm: ['minimize-2', 'maximize-2'],
  lx: ['moon', 'sun'],
  '%': ['sun', 'droplet'],
};

type ValueProps = Pick<FieldProps<NamedInput<'range'>>, 'component' | 'live' | 'input'>;

function ValueText({ component, live, input }: ValueProps): string {
  return usePartText().formatValue(Number(useInputValue(live, component.id, input)), input.unit);
}

function ValueSlider({ component, live, input, label }: ValueProps & { label: string }): ReactElement {
  const { formatValue } = usePartText();
  const value = Number(useInputValue(live, component.id, input));
  return (
    <Slider
      label={label}
      valueText={formatValue(value, input.unit)}
      value={convertToSliderPosition(input, value)}
      min={convertToSliderPosition(input, input.min)}
      max={convertToSliderPosition(input, input.max)}
      onChange={(position) => live.setInput(component.id, convertToInputValue(input, position), input.name)}
    />
  );
}

/** A drag renders only the value's text and the slider. */
export function RangeField({
  component,
  live,
  input,
  label,
  pinText,
  accessibleName,
  isHalfWidth,
}: FieldProps<NamedInput<'range'>>): ReactElement {
  const icons = isHalfWidth ? undefined : (ICONS_BY_UNIT[input.unit] ?? getPartDrawing(component).sliderIcons);
  return (
    <>
      <View className={mergeClasses('flex-row items-baseline', isHalfWidth ? 'gap-1' : 'gap-2')}>
        <Text variant="subheading" className={mergeClasses('shrink', isHalfWidth && 'text-caption')}>
          {label}
        </Text>
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {pinText}
        </Text>
        <Text
          variant="subheading"
          className={mergeClasses('text-accent-ink', isHalfWidth ? 'text-caption' : 'text-base')}
        >
          <ValueText component={component} live={live} input={input} />
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        {icons && <Icon name={icons[0]} size={18} color="muted" />}
        <ValueSlider component={component} live={live} input={input} label={accessibleName} />
        {icons && <Icon name={icons[1]} color="muted" />}
      </View>
    </>
  );
}
