import { IO_PIN_NAMES } from '@blinkbench/engine/circuit';
import { BottomSheet, Chip, IconButton } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_PLOTTED_PIN_COUNT, type Instruments } from './useInstruments';

/** Opens the sheet that chooses the plotter's pins. */
export function PlottedPinsButton({ instruments }: { instruments: Instruments }): ReactElement {
  const { t } = useTranslation('debugger');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('plotter.choosePins');
  return (
    <>
      <IconButton
        variant="overlay"
        icon="plus"
        className="border-0 bg-code"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        title={title}
        subtitle={t('plotter.pinLimit', { total: MAX_PLOTTED_PIN_COUNT })}
        onClose={() => setIsOpen(false)}
      >
        <View className="flex-row flex-wrap gap-2">
          {IO_PIN_NAMES.map((pinName) => (
            <Chip
              key={pinName}
              isMono
              className="grow basis-[17%]"
              label={pinName}
              aria-label={t('values.pin', { pinName })}
              isSelected={instruments.plottedPinNames.includes(pinName)}
              onPress={() => instruments.togglePlottedPin(pinName)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
