import type { AppliedInput } from '@blinkbench/engine/grading';
import { Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const MAX_ENTRY_COUNT = 10;

/** Lists what a test did to the circuit before it failed. */
export function InputHistory({ inputs }: { inputs: AppliedInput[] }): ReactElement {
  const { t } = useTranslation('goals');
  const { formatMessage } = useFormatters();
  return (
    <View>
      <Text variant="label" className="text-caption">
        {t('history.title')}
      </Text>
      {inputs.length > MAX_ENTRY_COUNT && <Text className="text-caption text-muted">…</Text>}
      {inputs.slice(-MAX_ENTRY_COUNT).map(({ atMs, cause, hasBounce }, index) => (
        <Text key={index} className="text-caption text-muted">
          {t(hasBounce ? 'history.bouncingEntry' : 'history.entry', {
            seconds: atMs / 1000,
            cause: formatMessage(cause),
          })}
        </Text>
      ))}
    </View>
  );
}
