import {
  ConsoleInput,
  ConsoleLog,
  Icon,
  IconButton,
  Text,
  type ConsolePageProps,
} from '@blinkbench/mobile/components/ui';
import { findUnsendableCharacter, MAX_LINE_LENGTH } from '@blinkbench/mobile/src/adapters/bluetooth';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { LineLog, LogEntry } from './line-log';
import { DIRECTION_ICONS, DIRECTIONS, LogLine } from './LogLine';

const MIN_SIZE_FOR_TITLE = { width: 280, height: 150 };
const MIN_HEIGHT_FOR_LINE = 40;

function LogPage({ lines }: ConsolePageProps<LogEntry>): ReactElement[] {
  return lines.map((entry, index) => (
    <View key={index} className="flex-row gap-3 py-px">
      <LogLine entry={entry} />
      <Text variant="mono" className="text-xs leading-5 text-code-muted">
        {lightFormat(entry.timestampMs, 'H:mm:ss')}
      </Text>
    </View>
  ));
}

/** The sent and received lines, newest at the bottom, and while `canSend` a field that sends any line. */
export function LogPanel({ log, canSend }: { log: LineLog; canSend: boolean }): ReactElement {
  const { t } = useTranslation('control');
  const entries = useStore(log.store, (state) => state.entries);
  const [size, setSize] = useState(MIN_SIZE_FOR_TITLE);
  const hasTitle = size.width >= MIN_SIZE_FOR_TITLE.width && size.height >= MIN_SIZE_FOR_TITLE.height;

  function validateLine(line: string): boolean {
    const character = findUnsendableCharacter(line);
    if (character === undefined && line.length <= MAX_LINE_LENGTH) return line !== '';
    const message = character
      ? t('errors.notAscii', { character })
      : t('errors.tooLong', { maxLength: MAX_LINE_LENGTH });
    showToast({ tone: 'danger', message });
    return false;
  }

  return (
    <View
      className="flex-1 overflow-hidden rounded-tile border border-code-raised bg-code"
      style={size.height < MIN_HEIGHT_FOR_LINE && { opacity: 0 }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {hasTitle && (
        <View aria-hidden className="flex-row items-center gap-2 px-3.5 pt-3">
          <Text variant="overline" className="flex-1 text-code-muted">
            {t('log.title')}
          </Text>
          {DIRECTIONS.map((direction) => (
            <View key={direction} className="flex-row items-center gap-1">
              <Icon {...DIRECTION_ICONS[direction]} />
              <Text className="text-xs text-code-muted">{t(`log.${direction}`)}</Text>
            </View>
          ))}
        </View>
      )}
      <ConsoleLog label={t('log.title')} emptyText={t('log.empty')} lines={entries} PageComponent={LogPage} />
      {/* Hiding the field, unlike unmounting it, keeps what was typed. */}
      <View className={canSend ? undefined : 'hidden'}>
        <ConsoleInput
          label={t('log.input')}
          leading={
            <IconButton
              variant="overlay"
              icon="trash-2"
              label={t('common:actions.clear')}
              onPress={() => log.clearEntries()}
            />
          }
          validateText={validateLine}
          onSend={log.sendLine}
        />
      </View>
    </View>
  );
}
