import { MAX_STAR_COUNT } from '@blinkbench/contracts/records';
import { Icon, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getStarTotal, type LevelProgress } from './game-progress';

/** Three decorative stars, of which the first `starCount` are lit. */
export function StarRow({
  starCount = MAX_STAR_COUNT,
  size = 14,
}: {
  starCount?: number;
  size?: number;
}): ReactElement {
  return (
    <View className="flex-row gap-px">
      {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
        <Icon
          key={index}
          name={index < starCount ? 'ion:star' : 'ion:star-outline'}
          size={size}
          color={index < starCount ? 'warning' : 'faint'}
        />
      ))}
    </View>
  );
}

export function StarTotalBadge({ levels }: { levels: LevelProgress[] }): ReactElement {
  const { t } = useTranslation('games');
  const total = getStarTotal(levels);
  return (
    <View
      accessible
      role="img"
      aria-label={t('stars.totalLabel', total)}
      className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-warning-line bg-warning-tint px-3"
    >
      <Icon name="ion:star" size={17} color="warning" />
      <Text variant="label" className="text-warning-ink">
        {t('stars.total', total)}
      </Text>
    </View>
  );
}
