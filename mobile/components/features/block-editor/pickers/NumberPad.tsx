import { MAX_NUMBER_MAGNITUDE } from '@blinkbench/engine/blocks';
import { IconButton, Text } from '@blinkbench/mobile/components/ui';
import { useIsShortLandscape } from '@blinkbench/mobile/src/hooks/useIsShortLandscape';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, TextInput, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { applyNumberKey, createTypedEntry, parseNumberEntry, type NumberEntry } from './number-entry';
import { NumberKeys, NumberPresets } from './NumberKeys';

const MAX_ENTRY_LENGTH = 14;

interface NumberPadProps {
  label: string;
  initialValue: number | null;
  isShown: boolean;
  presets?: number[];
  /** Called for each key that leaves a valid number, so that nothing is lost however the pad is left. */
  onChange: (value: number) => void;
  onDone: (value: number) => void;
}

export function NumberPad({ label, initialValue, isShown, presets, onChange, onDone }: NumberPadProps): ReactElement {
  const { t, language } = useTranslation('blockEditor');
  const [entry, setEntry] = useState<NumberEntry>({ text: String(initialValue ?? ''), typedText: '' });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { text } = entry;
  const result = parseNumberEntry(text, language);
  const isIncomplete = /^-?[.,]?$/.test(text);
  const error = 'error' in result && (wasSubmitted || !isIncomplete) ? result.error : null;
  const isShortLandscape = useIsShortLandscape();
  const inputRef = useRef<TextInput>(null);

  useLayoutEffect(() => {
    // Focusing forces a layout, so it waits for the commit that outlines the slot.
    if (isShown && Platform.OS === 'web') queueMicrotask(() => inputRef.current?.focus());
  }, [isShown]);

  function changeEntry(newEntry: NumberEntry): void {
    if (newEntry.text.length > Math.max(MAX_ENTRY_LENGTH, text.length)) return;
    const newResult = parseNumberEntry(newEntry.text, language);
    setEntry(newEntry);
    if ('value' in newResult) onChange(newResult.value);
  }

  // With stable callbacks, a digit renders neither the keys nor the presets.
  const submitNumber = useLatestCallback(() => {
    setWasSubmitted(true);
    if ('value' in result) onDone(result.value);
  });
  const pressKey = useLatestCallback((key: string) => changeEntry(applyNumberKey(entry, key)));
  const selectPreset = useLatestCallback(onDone);

  const presetChips = presets && <NumberPresets presets={presets} onSelect={selectPreset} />;

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-1.5">
        <View
          className={mergeClasses(
            'flex-1 flex-row items-center rounded-input border-2 pl-4 pr-1',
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
            onChangeText={(newText) => changeEntry(createTypedEntry(newText))}
            onSubmitEditing={submitNumber}
          />
          <IconButton
            variant="ghost"
            icon="delete"
            label={t('number.backspace')}
            onPress={() => pressKey('backspace')}
          />
        </View>
        {isShortLandscape && presetChips && <View className="flex-1">{presetChips}</View>}
      </View>
      {error && (
        <Text role="alert" variant="caption" className="px-4 text-danger-ink">
          {t(`number.${error}`, { limit: MAX_NUMBER_MAGNITUDE })}
        </Text>
      )}
      {!isShortLandscape && presetChips}
      <NumberKeys onPressKey={pressKey} onSubmit={submitNumber} />
    </View>
  );
}
