import { CodeText } from '@blinkbench/mobile/components/features/code-view';
import { ConsoleInput, OptionSheet, SpringPressable } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import {
  LINE_ENDING_NAMES,
  updateSettings,
  useSettingsStore,
  type Settings,
} from '@blinkbench/mobile/src/stores/settings.store';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { SimulationController } from '../run/simulation-controller';

const LINE_ENDINGS: Record<Settings['lineEnding'], { characters: string; symbol: string }> = {
  none: { characters: '', symbol: '—' },
  newline: { characters: '\n', symbol: '\\n' },
  carriageReturn: { characters: '\r', symbol: '\\r' },
  both: { characters: '\r\n', symbol: '\\r\\n' },
};

interface SerialInputProps {
  controller: SimulationController;
  leading?: ReactNode;
}

/** Sends text to the board's serial port, followed by the line ending that is chosen on this device. */
export function SerialInput({ controller, leading }: SerialInputProps): ReactElement {
  const { t } = useTranslation('run');
  const lineEnding = useSettingsStore((settings) => settings.lineEnding);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { characters, symbol } = LINE_ENDINGS[lineEnding];
  const title = t('serial.lineEnding');
  return (
    <>
      <ConsoleInput
        label={t('serial.input')}
        leading={
          <>
            {leading}
            <SpringPressable
              aria-label={`${title}: ${t(`serial.lineEndings.${lineEnding}`)}`}
              className="h-11 min-w-11 items-center justify-center rounded-full bg-code-raised px-1.5"
              onPress={() => setIsSheetOpen(true)}
            >
              <CodeText className="font-mono-bold text-xs text-code-ink">{symbol}</CodeText>
            </SpringPressable>
          </>
        }
        onSend={(text) => controller.sendSerialText(text + characters)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={title}
        options={LINE_ENDING_NAMES.map((value) => ({ value, label: t(`serial.lineEndings.${value}`) }))}
        value={lineEnding}
        onChange={(value) => updateSettings({ lineEnding: value })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
