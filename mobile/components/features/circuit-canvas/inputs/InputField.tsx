import type { Component } from '@blinkbench/engine/circuit';
import { Icon, IconButton, Switch, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HoldControl } from '../controls/HoldControl';
import type { LiveCircuit } from '../types';
import type { FieldProps } from './field-props';
import { KeyGrid } from './KeyGrid';
import { isKeysInput, listOperableInputs, useInputValue, type NamedInput } from './part-inputs';
import { RangeField } from './RangeField';

function RowControl({ component, live, input, accessibleName }: FieldProps<NamedInput>): ReactElement {
  const { t } = useTranslation('circuitCanvas');
  const isOn = Boolean(useInputValue(live, component.id, input));
  const setValue = (value: number | boolean): void => live.setInput(component.id, Number(value), input.name);
  if (input.kind === 'toggle') return <Switch label={accessibleName} value={isOn} onChange={setValue} />;
  if (input.kind === 'steps') {
    return (
      <>
        <IconButton icon="rotate-ccw" label={t('turnLeft', { name: accessibleName })} onPress={() => setValue(-1)} />
        <IconButton icon="rotate-cw" label={t('turnRight', { name: accessibleName })} onPress={() => setValue(1)} />
      </>
    );
  }
  return (
    <HoldControl
      aria-label={accessibleName}
      className={mergeClasses(
        'h-11 w-[52px] items-center justify-center rounded-full',
        isOn ? 'bg-primary' : 'bg-inset',
      )}
      onHeldChange={setValue}
    >
      <Icon name="disc" color={isOn ? 'white' : 'ink'} />
    </HoldControl>
  );
}

function RowField(props: FieldProps<NamedInput>): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-1.5">
      <View className="flex-1">
        <Text variant="subheading" className={mergeClasses(props.isHalfWidth && 'text-caption')}>
          {props.label}
        </Text>
        {props.pinText !== '' && (
          <Text variant="caption" numberOfLines={1}>
            {props.pinText}
          </Text>
        )}
      </View>
      <RowControl {...props} />
    </View>
  );
}

interface InputFieldProps {
  component: Component;
  live: LiveCircuit;
  input: NamedInput;
  /** The board pins that the part is wired to, which distinguish equal parts. */
  pinNames?: readonly string[];
  isHalfWidth?: boolean;
}

/** Operates one input of a running part, with the control for its kind. */
export function InputField({
  component,
  live,
  input,
  pinNames = [],
  isHalfWidth = false,
}: InputFieldProps): ReactElement {
  const { t } = useTranslation('parts');
  const inputName = t([`types.${component.type}.inputs.${input.name}`, `inputs.${input.name}`]);
  const needsInputName = !component.label || listOperableInputs(component).length > 1;
  const label = [component.label, needsInputName && inputName].filter(Boolean).join(': ');
  const pinLabels = pinNames.map((pinName) => t('run:sensors.pin', { pinName }));
  const pinText = (isHalfWidth || pinNames.length > 2 ? pinNames : pinLabels).join(' · ');
  const fieldProps = { component, live, label, pinText, accessibleName: [label, ...pinLabels].join(', '), isHalfWidth };
  if (isKeysInput(input)) return <KeyGrid {...fieldProps} input={input} />;
  return (
    <View className={isHalfWidth && input.kind !== 'steps' ? 'w-[47%]' : 'w-full'}>
      {input.kind === 'range' ? (
        <RangeField {...fieldProps} input={input} />
      ) : (
        <RowField {...fieldProps} input={input} />
      )}
    </View>
  );
}
