import { Button, Mascot, Text } from '@blinkbench/mobile/components/ui';
import { useClockValue } from '@blinkbench/mobile/src/hooks/useClockValue';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import type { ReactElement } from 'react';
import { View } from 'react-native';

function getDayPeriod(timeMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(timeMs).getHours();
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 19 ? 'afternoon' : 'evening';
}

export function GreetingHeader({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const { t } = useTranslation('learn');
  const user = useSessionStore((session) => session.user);
  const dayPeriod = useClockValue(getDayPeriod);
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-14 w-14 items-center overflow-hidden rounded-full border-2 border-accent-line bg-accent-tint">
        <Mascot className="mt-0.5 h-14 w-12" />
      </View>
      <View className="flex-1">
        <Text variant="caption" maxFontSizeMultiplier={1.2} className="text-sm">
          {t(`greetings.${dayPeriod}`)}
        </Text>
        <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {user?.displayName ?? t('guest')}
        </Text>
      </View>
      {!user && <Button variant="tint" size="sm" icon="log-in" label={t('signIn')} onPress={() => onSignIn()} />}
    </View>
  );
}
