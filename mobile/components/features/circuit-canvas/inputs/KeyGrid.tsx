import { Icon, SpringPressable, Text, type IconName } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FieldProps } from './field-props';
import { listKeyNames, setKeyHeld, useInputValue, type KeysInput } from './part-inputs';

const COLUMN_COUNTS = { key: 4, command: 7 };
const ROW_HEIGHT = 44;
const BOTTOM_PADDING = 4;

const KEY_ICONS: Partial<Record<string, IconName>> = {
  power: 'power',
  volumeUp: 'volume-2',
  function: 'square',
  previous: 'skip-back',
  playPause: 'play',
  next: 'skip-forward',
  down: 'chevron-down',
  volumeDown: 'volume-1',
  up: 'chevron-up',
  equalizer: 'sliders',
  repeat: 'repeat',
};

/** Returns a function that names a key. A key with no translation is named by its last character, which is printed on it. */
export function useKeyLabel(): (keyName: string) => string {
  const { t } = useTranslation('parts');
  return (keyName) => (keyName in KEY_ICONS ? t(`keys.${keyName}`) : keyName.slice(-1));
}

export function getKeyGridHeight(input: KeysInput): number {
  return Math.ceil(listKeyNames(input).length / COLUMN_COUNTS[input.kind]) * ROW_HEIGHT + BOTTOM_PADDING;
}

/** A keypad's or a remote's keys, or a reader's cards. They act on release, because the grid is in a view that scrolls. */
export function KeyGrid({ component, live, input, label }: FieldProps<KeysInput>): ReactElement {
  const { t } = useTranslation('parts');
  const formatKeyLabel = useKeyLabel();
  const heldKeyName = useInputValue(live, component.id, input);
  const keyNames = [...listKeyNames(input)].sort(
    (first, second) => Number(second in KEY_ICONS) - Number(first in KEY_ICONS),
  );
  return (
    <View role="group" aria-label={label} className="w-full flex-row flex-wrap pb-1">
      {keyNames.map((keyName) => {
        const icon = KEY_ICONS[keyName];
        const keyLabel = t('keyLabel', { context: input.name, name: formatKeyLabel(keyName) });
        return (
          <View key={keyName} style={{ width: `${Math.floor(10_000 / COLUMN_COUNTS[input.kind]) / 100}%` }}>
            <SpringPressable
              aria-label={keyLabel}
              className="h-11 rounded-panel p-0.5"
              onPress={() => [true, false].forEach((isHeld) => setKeyHeld(live, component.id, input, keyName, isHeld))}
            >
              <View
                className={mergeClasses(
                  'flex-1 items-center justify-center rounded-xl',
                  keyName === heldKeyName ? 'bg-accent-line' : 'bg-inset',
                )}
              >
                {icon ? (
                  <Icon name={icon} size={18} />
                ) : keyLabel.length > 1 ? (
                  <Text variant="subheading" className="text-caption">
                    {keyLabel}
                  </Text>
                ) : (
                  <Text variant="mono" className="font-mono-bold text-base">
                    {keyLabel}
                  </Text>
                )}
              </View>
            </SpringPressable>
          </View>
        );
      })}
    </View>
  );
}
