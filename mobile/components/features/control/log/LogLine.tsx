import { Icon, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LogEntry } from './line-log';

export const DIRECTIONS = ['sent', 'received'] as const;

export const DIRECTION_ICONS = {
  sent: { name: 'arrow-up-right', color: 'codeString', size: 14 },
  received: { name: 'arrow-down-left', color: 'codeFunction', size: 14 },
} as const;

export function LogLine({ entry, numberOfLines }: { entry: LogEntry; numberOfLines?: number }): ReactElement {
  const { t } = useTranslation('control');
  const { colors } = useTheme();
  const icon = DIRECTION_ICONS[entry.direction];
  return (
    <View className="shrink grow flex-row gap-2">
      <View accessible role="img" aria-label={t(`log.${entry.direction}`)} className="h-5 justify-center">
        <Icon {...icon} />
      </View>
      <Text
        variant="mono"
        selectable
        numberOfLines={numberOfLines}
        className="flex-1"
        style={{ color: colors[icon.color] }}
      >
        {entry.text}
      </Text>
    </View>
  );
}
