import { MAX_NUMBER_MAGNITUDE } from '@blinkbench/engine/blocks';
import { Button, Chip, IconButton, memoizePressable, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { applyNumberKey, parseNumberEntry } from './number-entry';

const DIGIT_ROWS = ['12345', '67890'];
const MAX_ENTRY_LENGTH = 14;

interface NumberKeyProps {
  label: string;
  symbol: string;
  onPress: () => void;
}

const NumberKey = memoizePressable(function NumberKey({ label, symbol, onPress }: NumberKeyProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      className="h-11 flex-1 items-center justify-center rounded-panel bg-inset"
      onPress={onPress}
    >
      <Text variant="mono" className="font-mono-bold text-lg">
        {symbol}
      </Text>
    </SpringPressable>
  );
});

interface NumberPadProps {
  label: string;
  initialValue: number | null;
  isShown: boolean;
  presets?: number[];
  /** Called for each key that leaves a valid number, so that nothing is lost however the pad is left. */
  onChange: (value: number) => void;
  onDone: (value: number) => void;
}

export function NumberPad({
  label,
  initialValue,
  isShown,
  presets = [],
  onChange,
  onDone,
}: NumberPadProps): ReactElement {
  const { t, language } = useTranslation('blockEditor');
  const [typedText, setTypedText] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const text = typedText ?? String(initialValue ?? '');
  const result = parseNumberEntry(text, language);
  const isIncomplete = /^-?[.,]?$/.test(text);
  const error = 'error' in result && (wasSubmitted || !isIncomplete) ? result.error : null;
  const inputRef = useRef<TextInput>(null);

  useLayoutEffect(() => {
    if (isShown && Platform.OS === 'web') inputRef.current?.focus();
  }, [isShown]);

  function changeText(newText: string): void {
    const newResult = parseNumberEntry(newText, language);
    setTypedText(newText);
    if ('value' in newResult) onChange(newResult.value);
  }

  function submitNumber(): void {
    setWasSubmitted(true);
    if ('value' in result) onDone(result.value);
  }

  const pressKey = (key: string): void =>
    changeText(applyNumberKey(text, key, typedText === null).slice(0, MAX_ENTRY_LENGTH));
  const renderKey = (key: string, symbol = key): ReactElement => (
    <NumberKey
      key={key}
      label={symbol === key ? key : t(`number.${key}`)}
      symbol={symbol}
      onPress={() => pressKey(key)}
    />
  );

  return (
    <View className="gap-1.5">
      <View
        className={mergeClasses(
          'flex-row items-center rounded-input border-2 pl-4 pr-1',
          error ? 'border-danger' : 'border-accent-deep',
        )}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={error !== null}
          value={text}
          maxLength={MAX_ENTRY_LENGTH}
          inputMode="none"
          selectTextOnFocus
          submitBehavior="submit"
          className="h-11 min-w-0 flex-1 p-0 font-mono-bold text-[20px] text-ink web:outline-none"
          onChangeText={changeText}
          onSubmitEditing={submitNumber}
        />
        <IconButton variant="ghost" icon="delete" label={t('number.backspace')} onPress={() => pressKey('backspace')} />
      </View>
      {error && (
        <Text role="alert" variant="caption" className="px-4 text-danger-ink">
          {t(`number.${error}`, { limit: MAX_NUMBER_MAGNITUDE })}
        </Text>
      )}
      {presets.length > 0 && (
        <View className="flex-row gap-1.5">
          {presets.map((preset) => (
            <Chip
              key={preset}
              isMono
              label={String(preset)}
              aria-label={t('number.preset', { value: preset })}
              className="flex-1 bg-accent-tint px-0"
              onPress={() => onDone(preset)}
            />
          ))}
        </View>
      )}
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className="flex-row gap-1.5">
          {digits.split('').map((digit) => renderKey(digit))}
        </View>
      ))}
      <View className="flex-row gap-1.5">
        {renderKey('sign', '±')}
        {renderKey('point', '.')}
        <View className="grow-[3] basis-3">
          <Button size="sm" label={t('common:actions.done')} onPress={submitNumber} />
        </View>
      </View>
    </View>
  );
}
