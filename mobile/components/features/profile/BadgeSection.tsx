import LockedBadge from '@blinkbench/mobile/assets/artwork/badge-locked.svg';
import {
  Artwork,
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
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Totals } from './achievements';
import { listBadges, type BadgeState } from './badges';

const COLUMN_COUNT = 4;
/** At a larger scale, a one-word name is wider than its column on a small phone. */
const MAX_NAME_FONT_SCALE = 1.1;

function BadgeTile({ badge, onPress }: { badge: BadgeState; onPress: () => void }): ReactElement {
  const { t } = useTranslation('profile', 'badges');
  const name = t(`${badge.id}.name`);
  return (
    <View className="w-1/4">
      <SpringPressable
        aria-label={t(badge.isEarned ? 'earnedLabel' : 'lockedLabel', { name })}
        className="items-center gap-1.5 rounded-panel"
        onPress={onPress}
      >
        <Artwork source={badge.isEarned ? badge.artwork : LockedBadge} className="h-[66px] w-16" />
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
          className={mergeClasses('text-center text-xs', badge.isEarned && 'font-semibold text-ink')}
        >
          {name}
        </Text>
      </SpringPressable>
    </View>
  );
}

function BadgeRow({ badge }: { badge: BadgeState }): ReactElement {
  const { t } = useTranslation('profile', 'badges');
  const { id, artwork, isEarned, currentCount, targetCount } = badge;
  return (
    <ListRow
      title={t(`${id}.name`)}
      subtitle={t(`${id}.goal`, { targetCount })}
      leading={<Artwork source={artwork} className={mergeClasses('h-[50px] w-12', !isEarned && 'opacity-40')} />}
      trailing={
        <Badge
          tone={isEarned ? 'accent' : 'neutral'}
          label={isEarned ? t('earned') : `${currentCount} / ${targetCount}`}
        />
      }
    />
  );
}

export function BadgeSection({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation('profile');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const badges = listBadges(totals);
  const visibleBadges = useIsWideLayout() ? badges : badges.slice(0, COLUMN_COUNT);
  const earnedCount = badges.filter(({ isEarned }) => isEarned).length;
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <View className="-mt-2">
      <SectionLabel
        hasMarker
        title={t('badges.title')}
        trailing={
          <Button
            variant="link"
            size="sm"
            trailingIcon="chevron-right"
            className="pr-0"
            label={t('common:actions.seeAll')}
            onPress={openSheet}
          />
        }
      />
      <View className="flex-row flex-wrap gap-y-3">
        {visibleBadges.map((badge) => (
          <BadgeTile key={badge.id} badge={badge} onPress={openSheet} />
        ))}
      </View>
      <BottomSheet
        isOpen={isSheetOpen}
        title={t('badges.title')}
        subtitle={t('badges.summary', { earnedCount, totalCount: badges.length })}
        onClose={() => setIsSheetOpen(false)}
      >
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
