import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { MAX_SCORE } from '@blinkbench/contracts/records';
import CoverTaskBuild from '@blinkbench/mobile/assets/artwork/cover-task-build.svg';
import CoverTaskCode from '@blinkbench/mobile/assets/artwork/cover-task-code.svg';
import CoverTaskFault from '@blinkbench/mobile/assets/artwork/cover-task-fault.svg';
import { Badge, Text } from '@blinkbench/mobile/components/ui';
import { useClockValue } from '@blinkbench/mobile/src/hooks/useClockValue';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { countWeeklyDaysLeft, findWeeklyChallenge } from './challenge-schedule';
import { ChallengeIcon } from './ChallengeIcon';
import { CoverCard, type Cover } from './CoverCard';
import { useBestScores, useCircuitChallenges } from './useChallengeCatalog';

const COVER_SOURCES = { build: CoverTaskBuild, code: CoverTaskCode, fault: CoverTaskFault };

function getCover({ task }: CircuitChallenge): Cover {
  return {
    source: COVER_SOURCES[task],
    aspectRatio: 350 / 108,
    gradient: { from: 'coverIndigoDeep', to: 'coverIndigo' },
  };
}

export function WeeklyChallengeCard({ onOpen }: { onOpen: (challengeId: string) => void }): ReactElement | null {
  const { t } = useTranslation('challenges', 'weekly');
  const challenges = useCircuitChallenges('practice');
  const challengeId = useClockValue((nowMs) => findWeeklyChallenge(challenges, nowMs)?.id ?? '');
  const challenge = challenges.find(({ id }) => id === challengeId);
  const dayCount = useClockValue((nowMs) => (challenge ? countWeeklyDaysLeft(challenge, nowMs) : 0));
  const isPassed = useBestScores().get(challengeId) === MAX_SCORE;
  if (!challenge) return null;

  const timeLeft = dayCount === 0 ? t('openNow') : t('daysLeft', { count: dayCount });
  const status = isPassed ? t('passed') : timeLeft;
  return (
    <CoverCard
      cover={getCover(challenge)}
      overlay={<ChallengeIcon challenge={challenge} />}
      label={`${t('title')}: ${challenge.title}, ${status}`}
      onPress={() => onOpen(challengeId)}
    >
      <Text variant="overline" className="text-block-root">
        {t('title')}
      </Text>
      <Text variant="heading" className="text-white">
        {challenge.title}
      </Text>
      <Badge tone="overlay" icon={isPassed ? 'check' : 'clock'} label={status} className="mt-2 bg-white/15" />
    </CoverCard>
  );
}
