import { MAX_SCORE } from '@blinkbench/contracts/records';
import { Card, IconBadge, Text } from '@blinkbench/mobile/components/ui';
import { useClockValue } from '@blinkbench/mobile/src/hooks/useClockValue';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { countWeeklyDaysLeft, findWeeklyChallenge } from './challenge-schedule';
import { ChallengeIcon } from './ChallengeIcon';
import { useBestScores, useCircuitChallenges } from './useChallengeCatalog';

export function WeeklyChallengeRow({ onOpen }: { onOpen: (challengeId: string) => void }): ReactElement | null {
  const { t } = useTranslation('challenges');
  const challenges = useCircuitChallenges('practice');
  const challengeId = useClockValue((nowMs) => findWeeklyChallenge(challenges, nowMs)?.id ?? '');
  const challenge = challenges.find(({ id }) => id === challengeId);
  const dayCount = useClockValue((nowMs) => (challenge ? countWeeklyDaysLeft(challenge, nowMs) : 0));
  const isPassed = useBestScores().get(challengeId) === MAX_SCORE;
  if (!challenge) return null;

  const timeLeft = dayCount === 0 ? t('weekly.openNow') : t('weekly.daysLeft', { count: dayCount });
  const status = isPassed ? t('weekly.passed') : timeLeft;
  return (
    <Card
      aria-label={`${t('weekly.title')}: ${challenge.title}, ${status}`}
      className="flex-row items-center gap-3 px-3.5 py-3"
      onPress={() => onOpen(challengeId)}
    >
      <ChallengeIcon challenge={challenge} />
      <View className="flex-1">
        <Text variant="overline" className="tracking-[0.4px]">
          {t('weekly.title')}
        </Text>
        <Text variant="subheading">{challenge.title}</Text>
        <Text variant="caption">{`${t(`difficulties.${challenge.difficulty}`)} · ${status}`}</Text>
      </View>
      <IconBadge icon={isPassed ? 'check' : 'chevron-right'} tone={isPassed ? 'accent' : 'neutral'} size={30} />
    </Card>
  );
}
