import { Icon, Text } from '@blinkbench/mobile/components/ui';
import { useActivity } from '@blinkbench/mobile/src/hooks/useActivity';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { listWeekDates } from '@blinkbench/mobile/src/lib/streak';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function StreakChip({ dayCount, className }: { dayCount: number; className?: string }): ReactElement {
  const { t } = useTranslation('learn', 'streak');
  return (
    <View
      accessible
      role="img"
      aria-label={t('label', { count: dayCount })}
      className={mergeClasses('flex-row items-center gap-1 rounded-full px-3', className)}
    >
      <Icon name="ion:flame" size={18} color="warning" />
      <Text variant="label" maxFontSizeMultiplier={1.2} className="text-warning-ink">
        {t('dayCount', { count: dayCount })}
      </Text>
    </View>
  );
}

function WeekDay({ date, isActive, isToday }: { date: string; isActive: boolean; isToday: boolean }): ReactElement {
  const { t, language } = useTranslation('learn', 'streak');
  const name = isToday
    ? t('today')
    : new Date(date).toLocaleDateString(language, { weekday: 'short', timeZone: 'UTC' });
  const idleClass = isToday ? 'border-2 border-dashed border-warning' : 'bg-inset';
  return (
    <View
      accessible
      role="img"
      aria-label={isActive ? t('activeDay', { name }) : name}
      className="grow items-center gap-1"
    >
      <View
        className={`h-[30px] w-[30px] items-center justify-center rounded-full ${isActive ? 'bg-tile-amber' : idleClass}`}
      >
        {(isActive || isToday) && (
          <Icon name={isActive ? 'ion:flame' : 'ion:flame-outline'} size={17} color="warning" />
        )}
      </View>
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.2}
        className={mergeClasses('text-xs capitalize', isToday && 'font-bold text-ink')}
      >
        {name}
      </Text>
    </View>
  );
}

/** This week, with a flame on each day that has a pass. */
export function WeekRow(): ReactElement {
  const { t } = useTranslation('learn', 'streak');
  const { today, activeDays } = useActivity();
  return (
    <View role="group" aria-label={t('week')} className="-ml-1 max-w-[420px] flex-1 flex-row">
      {listWeekDates(today.date).map((date) => (
        <WeekDay
          key={date}
          date={date}
          isActive={activeDays.some((day) => day.date === date)}
          isToday={date === today.date}
        />
      ))}
    </View>
  );
}
