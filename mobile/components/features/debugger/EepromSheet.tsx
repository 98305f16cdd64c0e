import { EEPROM_BYTE_COUNT, ERASED_EEPROM_BYTE } from '@blinkbench/engine/simulation';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { BottomSheet, Button, SegmentedTabs, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

const ROW_BYTE_COUNT = 4;
const CELL_WIDTH = 5;

const BYTE_FORMATTERS = {
  decimal: (value: number) => String(value),
  hex: (value: number) => value.toString(16).toUpperCase().padStart(2, '0'),
  text: (value: number) => String.fromCharCode(value).replace(/[^ -~]/, '·'),
};
type ByteFormat = keyof typeof BYTE_FORMATTERS;
const BYTE_FORMATS = Object.keys(BYTE_FORMATTERS) as ByteFormat[];

/** Omits the rows that are erased. */
function listRows(bytes: readonly number[]): { address: number; values: number[] }[] {
  return Array.from({ length: Math.ceil(bytes.length / ROW_BYTE_COUNT) }, (_, rowIndex) => {
    const address = rowIndex * ROW_BYTE_COUNT;
    const values = Array.from({ length: ROW_BYTE_COUNT }, (_, offset) => bytes[address + offset] ?? ERASED_EEPROM_BYTE);
    return { address, values };
  }).filter(({ values }) => values.some((value) => value !== ERASED_EEPROM_BYTE));
}

/** Shows the board's EEPROM, and erases it. */
export function EepromSheet({
  controller,
  onClose,
}: {
  controller: SimulationController;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('debugger');
  const [format, setFormat] = useState<ByteFormat>('decimal');
  const bytes = useStore(controller.store, (state) => state.eepromBytes);
  const isStopped = useStore(controller.store, ({ status }) => status === 'stopped');

  function eraseBytes(): void {
    controller.setEepromBytes([]);
    onClose();
    const action = { label: t('common:actions.undo'), onPress: () => controller.setEepromBytes(bytes) };
    showToast({ message: t('eeprom.erased'), action });
  }

  const controls = bytes.length > 0 && (
    <View className="gap-2">
      <Button
        variant="dangerTint"
        size="sm"
        icon="trash-2"
        label={t(isStopped ? 'eeprom.erase' : 'eeprom.stopAndErase')}
        onPress={eraseBytes}
      />
      <SegmentedTabs
        options={BYTE_FORMATS.map((value) => ({ value, label: t(`eeprom.formats.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
    </View>
  );
  return (
    <BottomSheet
      isOpen
      title={t('tools.eeprom.title')}
      subtitle={t('tools.eeprom.hint')}
      banner={controls}
      onClose={onClose}
    >
      <View className="gap-1.5">
        {listRows(bytes).map(({ address, values }) => (
          <View key={address} className="flex-row flex-wrap items-center justify-between">
            <Text variant="caption">
              {t('eeprom.addresses', { first: address, last: address + ROW_BYTE_COUNT - 1 })}
            </Text>
            <Text variant="mono">
              {values.map((value) => BYTE_FORMATTERS[format](value).padStart(CELL_WIDTH)).join('')}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption">
        {t(bytes.length > 0 ? 'eeprom.restErased' : 'eeprom.allErased', {
          total: EEPROM_BYTE_COUNT,
          value: ERASED_EEPROM_BYTE,
        })}
      </Text>
    </BottomSheet>
  );
}
