import { Button, Icon, IconButton, Mascot, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useActivity } from '@blinkbench/mobile/src/hooks/useActivity';
import { useClockValue } from '@blinkbench/mobile/src/hooks/useClockValue';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StreakChip, WeekRow } from './Streak';

function getDayPeriod(timeMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(timeMs).getHours();
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 19 ? 'afternoon' : 'evening';
}

interface GreetingHeaderProps {
  onSignIn: () => void;
  onOpenSearch: () => void;
}

/** The greeting and the search button. The streak appears only while there is one. */
export function GreetingHeader({ onSignIn, onOpenSearch }: GreetingHeaderProps): ReactElement {
  const { t } = useTranslation('learn');
  const user = useSessionStore((session) => session.user);
  const dayPeriod = useClockValue(getDayPeriod);
  const { streakDayCount } = useActivity();
  const hasStreak = streakDayCount > 0;
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="h-14 w-14 items-center overflow-hidden rounded-full border-2 border-accent-line bg-accent-tint">
          <Mascot className="mt-0.5 h-14 w-12" />
        </View>
        <View className="min-w-[116px] flex-1">
          <Text variant="caption" maxFontSizeMultiplier={1.2} className="text-sm">
            {t(`greetings.${dayPeriod}`)}
          </Text>
          <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {user?.displayName ?? t('guest')}
          </Text>
        </View>
        {hasStreak && (
          <StreakChip dayCount={streakDayCount} className="min-h-11 border border-warning-line bg-warning-tint" />
        )}
        {!hasStreak && !user && (
          <Button variant="tint" size="sm" icon="log-in" label={t('signIn')} onPress={() => onSignIn()} />
        )}
      </View>
      {hasStreak ? (
        <View className="flex-row items-center justify-between gap-1">
          <WeekRow />
          <IconButton icon="search" label={t('search:title')} onPress={() => onOpenSearch()} />
        </View>
      ) : (
        <SpringPressable
          pressedScale={0.98}
          className="min-h-11 flex-row items-center gap-2 rounded-full bg-inset px-4"
          onPress={() => onOpenSearch()}
        >
          <Icon name="search" size={18} color="muted" />
          <Text className="font-medium text-muted">{t('search:title')}</Text>
        </SpringPressable>
      )}
    </View>
  );
}
