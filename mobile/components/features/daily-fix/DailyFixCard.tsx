import { CircuitThumbnail } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Card, Icon, ListGroup, ListRow, Mascot, Text } from '@blinkbench/mobile/components/ui';
import { useActivity } from '@blinkbench/mobile/src/hooks/useActivity';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDailyFix } from './useDailyFix';

/** Today's broken circuit. It shrinks to a row once solved, and is absent while locked. */
export function DailyFixCard({ onOpen }: { onOpen: () => void }): ReactElement | null {
  const { t } = useTranslation('dailyFix');
  const fix = useDailyFix(useActivity().today.date);
  if (typeof fix === 'string') return null;
  if (fix.isSolved) {
    return (
      <ListGroup>
        <ListRow icon="check" title={t('solvedTitle')} subtitle={t('solvedMessage')} />
      </ListGroup>
    );
  }

  return (
    <Card aria-label={`${t('title')}: ${fix.template.title}`} className="p-2" onPress={() => onOpen()}>
      <View className="h-40 flex-row overflow-hidden rounded-input bg-tile-amber">
        <CircuitThumbnail schematic={fix.starter} />
        <Mascot mood="puzzled" className="absolute bottom-1 right-0 h-24 w-20" />
      </View>
      <View className="flex-row flex-wrap items-center gap-2 p-3 pb-2">
        <View className="min-w-[60%] flex-1">
          <Text variant="overline" className="text-warning-ink">
            {t('title')}
          </Text>
          <Text variant="heading">{fix.template.title}</Text>
          <Text variant="caption">{t('details', { level: fix.work.level })}</Text>
        </View>
        <View className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-accent-wash bg-accent-tint px-3.5">
          <Icon name="tool" size={16} color="accentInk" />
          <Text variant="label" className="text-accent-ink">
            {t('open')}
          </Text>
        </View>
      </View>
    </Card>
  );
}
