import { Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BadgeDialog } from './BadgeDialog';
import type { BadgeState } from './badges';
import { BadgePicture } from './BadgeViews';
import { markCelebrated, usePendingBadges, useUnannouncedBadges } from './usePendingBadges';

/** Reads the focus apart from the badges, so that a navigation does not count the achievements again. */
function CelebrationDialog({ badge }: { badge: BadgeState }): ReactElement | null {
  if (!useIsFocused()) return null;
  return <BadgeDialog hasConfetti badge={badge} onClose={() => markCelebrated(badge.id)} />;
}

/** Celebrates the new badges one at a time, while the screen that renders it has the focus. */
export function BadgeCelebration(): ReactElement | undefined {
  const badge = usePendingBadges().at(0);
  return badge && <CelebrationDialog key={badge.id} badge={badge} />;
}

/** Announces the new badges inside a result, which has a celebration of its own. */
export function NewBadgeList(): ReactElement | null {
  const { t } = useTranslation('profile', 'badges');
  const badges = useUnannouncedBadges();
  if (badges.length === 0) return null;
  return (
    <View className="flex-row items-center gap-2.5 rounded-input border border-warning-line bg-warning-tint px-3 py-1.5">
      <BadgePicture badge={badges[badges.length - 1]} className="h-8 w-8" />
      <Text variant="label" className="flex-1 text-warning-ink">
        {t('announcement', { count: badges.length, names: badges.map(({ id }) => t(`${id}.name`)).join(' · ') })}
      </Text>
    </View>
  );
}
