import { Icon, Text } from '@blinkbench/mobile/components/ui';
import { useClockValue } from '@blinkbench/mobile/src/hooks/useClockValue';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDuration, getRemainingMs, type Attempt } from './attempt';

const WARNING_THRESHOLD_MS = 5 * millisecondsInMinute;

/** The time left in `attempt`, as text. */
export function Countdown({ attempt, className }: { attempt: Attempt; className: string }): ReactElement {
  const { t } = useTranslation('competition');
  const time = useClockValue((nowMs) => formatDuration(getRemainingMs(attempt, nowMs)));
  return (
    <Text
      role="timer"
      aria-label={`${t('timeLeft')}: ${time}`}
      variant="mono"
      className={`font-mono-bold ${className}`}
    >
      {time}
    </Text>
  );
}

/** The countdown in a pill, which becomes a warning near the end. */
export function CountdownBadge({ attempt }: { attempt: Attempt }): ReactElement {
  const isEnding = useClockValue((nowMs) => getRemainingMs(attempt, nowMs) <= WARNING_THRESHOLD_MS);
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${isEnding ? 'bg-danger-fill' : 'bg-primary'}`}
    >
      <Icon name={isEnding ? 'alert-triangle' : 'clock'} size={13} color="white" />
      <Countdown attempt={attempt} className="text-xs text-white" />
    </View>
  );
}
