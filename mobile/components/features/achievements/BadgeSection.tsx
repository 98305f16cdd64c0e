import {
  Badge,
  BottomSheet,
  Button,
  ListGroup,
  ListRow,
  SectionLabel,
  SpringPressable,
  Text,
} from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Totals } from './achievements';
import { BadgeDialog } from './BadgeDialog';
import { listBadges, type BadgeState } from './badges';
import { BadgePicture, BadgeProgress } from './BadgeViews';
import { useNewBadges } from './useAchievements';

const PHONE_TILE_COUNT = 8;
const WIDE_TILE_COUNT = 12;
/** However many badges are earned, the nearest locked ones stay in view. */
const MIN_LOCKED_TILE_COUNT = 4;

function BadgeTile({
  badge,
  isNew,
  onPress,
}: {
  badge: BadgeState;
  isNew: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('profile', 'badges');
  const { id, isEarned, currentCount, targetCount } = badge;
  const name = t(`${id}.name`);
  return (
    <View className={useFontScale() > 1 ? 'w-1/2' : 'w-1/4'}>
      <SpringPressable
        aria-label={t(isEarned ? 'earnedLabel' : 'lockedLabel', { name, currentCount, targetCount })}
        className="items-center gap-1 rounded-panel"
        onPress={onPress}
      >
        <View>
          <BadgePicture badge={badge} className="h-[66px] w-16" />
          {isNew && <Badge tone="solid" label={t('new')} className="absolute -right-2 -top-1.5 px-1.5 py-0" />}
        </View>
        <Text variant="caption" className={mergeClasses('text-center text-xs', isEarned && 'font-semibold text-ink')}>
          {name}
        </Text>
        {!isEarned && <BadgeProgress badge={badge} className="w-14" />}
      </SpringPressable>
    </View>
  );
}

function BadgeRow({ badge }: { badge: BadgeState }): ReactElement {
  const { t } = useTranslation('profile', 'badges');
  const { id, isEarned, targetCount } = badge;
  return (
    <ListRow
      title={t(`${id}.name`)}
      subtitle={t(`${id}.${isEarned ? 'reason' : 'goal'}`, { targetCount })}
      leading={<BadgePicture badge={badge} className="h-[50px] w-12" />}
      trailing={!isEarned && <BadgeProgress badge={badge} className="w-12" />}
    />
  );
}

export function BadgeSection({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation('profile', 'badges');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [openBadgeId, setOpenBadgeId] = useState<string>();
  const newIds = useNewBadges().map(({ id }) => id);
  const tileCount = useIsWideLayout() ? WIDE_TILE_COUNT : PHONE_TILE_COUNT;
  const badges = listBadges(totals);
  const openBadge = badges.find(({ id }) => id === openBadgeId);
  const lockedBadges = badges.filter(({ isEarned }) => !isEarned);
  const earnedBadges = badges
    .filter(({ isEarned }) => isEarned)
    .sort((first, second) => newIds.indexOf(first.id) - newIds.indexOf(second.id));
  const maxEarnedCount = tileCount - Math.min(MIN_LOCKED_TILE_COUNT, lockedBadges.length);
  const summary = t('summary', { earnedCount: earnedBadges.length, totalCount: badges.length });
  return (
    <View className="-mt-2">
      <SectionLabel
        hasMarker
        title={t('title')}
        trailing={
          <Button
            variant="link"
            size="sm"
            trailingIcon="chevron-right"
            className="max-w-[50%] px-0"
            label={summary}
            aria-label={`${t('title')}: ${summary}`}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <View className="-mx-2 flex-row flex-wrap gap-y-3">
        {[...earnedBadges.slice(-maxEarnedCount), ...lockedBadges].slice(0, tileCount).map((badge) => (
          <BadgeTile
            key={badge.id}
            badge={badge}
            isNew={newIds.includes(badge.id)}
            onPress={() => setOpenBadgeId(badge.id)}
          />
        ))}
      </View>
      {openBadge && <BadgeDialog badge={openBadge} onClose={() => setOpenBadgeId(undefined)} />}
      <BottomSheet isOpen={isSheetOpen} title={t('title')} subtitle={summary} onClose={() => setIsSheetOpen(false)}>
        {/* The rows have no controls, so the list takes focus to let a keyboard scroll it. */}
        <ListGroup tabIndex={0}>
          {badges.map((badge) => (
            <BadgeRow key={badge.id} badge={badge} />
          ))}
        </ListGroup>
      </BottomSheet>
    </View>
  );
}
