import { ChallengePlayer, UnavailableChallenge } from '@blinkbench/mobile/components/features/challenges';
import { ScreenHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Button, EmptyState } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { CountdownBadge } from './Countdown';
import { useCompetition } from './useCompetition';

interface CompetitionTaskScreenProps {
  challengeId: string;
  onOpenCompetition: () => void;
}

export function CompetitionTaskScreen({ challengeId, onOpenCompetition }: CompetitionTaskScreenProps): ReactElement {
  const { t } = useTranslation('competition');
  const { tasks, attempt, isRunning } = useCompetition();
  const task = tasks.find(({ id }) => id === challengeId);
  if (!task) return <UnavailableChallenge onBack={onOpenCompetition} />;

  if (!attempt) {
    return (
      <ScrollScreen
        header={<ScreenHeader title={task.title} onBack={onOpenCompetition} />}
        contentClassName="justify-center"
      >
        <EmptyState icon="lock" title={t('locked.title')} message={t('locked.message')}>
          <Button label={t('locked.action')} onPress={() => onOpenCompetition()} />
        </EmptyState>
      </ScrollScreen>
    );
  }

  return (
    <ChallengePlayer
      key={`${challengeId} ${attempt.startedAt}`}
      challenge={task}
      attempt={{
        startedAt: attempt.startedAt,
        hasEnded: !isRunning,
        timer: isRunning && <CountdownBadge attempt={attempt} />,
      }}
      nextAction={{ label: t('backToTasks'), onPress: onOpenCompetition }}
      onBack={onOpenCompetition}
    />
  );
}
