import type { Totals } from '@blinkbench/mobile/components/features/achievements';
import { Card, IconBadge, Text, type IconName } from '@blinkbench/mobile/components/ui';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** About the width of the longest label, so that the tiles grow from the same size. */
const MIN_CONTENT_WIDTH = 64;

function TotalTile({ icon, label, count }: { icon: IconName; label: string; count: number }): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${count}`}
      className="grow items-center rounded-tile px-1 py-2.5"
    >
      <IconBadge icon={icon} size={34} />
      <Text
        variant="heading"
        className="mt-0.5 text-center text-xl"
        style={{ minWidth: MIN_CONTENT_WIDTH * useFontScale() }}
      >
        {count}
      </Text>
      <Text variant="caption" className="text-xs">
        {label}
      </Text>
    </Card>
  );
}

export function TotalTiles({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation('profile', 'totals');
  const circuitCount = useRecords('circuits').length;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {/* Large text wraps the tiles in pairs. */}
      <View className="grow flex-row gap-1.5">
        <TotalTile icon="book-open" label={t('lessons')} count={totals.lessons} />
        <TotalTile icon="cpu" label={t('circuits')} count={circuitCount} />
      </View>
      <View className="grow flex-row gap-1.5">
        <TotalTile icon="star" label={t('stars')} count={totals.stars} />
        <TotalTile icon="flag" label={t('challenges')} count={totals.challenges} />
      </View>
    </View>
  );
}
