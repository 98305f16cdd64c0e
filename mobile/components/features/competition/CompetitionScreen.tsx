import { ChallengeGroup, UpdatePrompt } from '@blinkbench/mobile/components/features/challenges';
import { ScreenFooter, ScreenHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Banner, Button, Confetti, ConfirmDialog } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TIME_LIMIT_HOURS } from './attempt';
import { ResultCard, RulesCard, RunningCard } from './AttemptCards';
import { useCompetition } from './useCompetition';

interface CompetitionScreenProps {
  onOpenTask: (challengeId: string) => void;
  onBack: () => void;
}

/** A button that asks before it starts or finishes an attempt. */
function AttemptButton({
  action,
  onConfirm,
}: {
  action: 'start' | 'restart' | 'finish';
  onConfirm: () => void;
}): ReactElement {
  const { t } = useTranslation('competition', action);
  const [isConfirming, setIsConfirming] = useState(false);
  const icon = action === 'finish' ? 'flag' : 'clock';
  return (
    <>
      <Button
        className="flex-1"
        variant={action === 'finish' ? 'outline' : 'primary'}
        icon={icon}
        label={t('action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon={icon}
        title={t('title')}
        message={t('message', { hours: TIME_LIMIT_HOURS })}
        confirmLabel={t('confirm')}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** The rules, the running attempt or its result sheet, with the score of each task. */
export function CompetitionScreen({ onOpenTask, onBack }: CompetitionScreenProps): ReactElement {
  const { t } = useTranslation('competition');
  const isWide = useIsWideLayout();
  const competition = useCompetition();
  const { tasks, maxScore, attempt, isRunning, personalBest } = competition;
  const [hasRun, setHasRun] = useState(isRunning);
  if (isRunning && !hasRun) setHasRun(true);

  const result = competition.result ?? personalBest;
  const isPersonalBest = result !== undefined && result.startedAt === personalBest?.startedAt;
  const startAction = attempt ? 'restart' : 'start';
  const action = isRunning ? 'finish' : startAction;
  const columnClass = isWide ? 'flex-1 gap-3' : 'gap-3';

  return (
    <>
      {/* The key scrolls to the new card, and closes an open "Finish" dialog when the time runs out. */}
      <ScrollScreen
        key={action}
        header={
          <ScreenHeader title={t('title')} subtitle={t('subtitle', { taskCount: tasks.length })} onBack={onBack} />
        }
        footer={
          <ScreenFooter>
            <AttemptButton
              action={action}
              onConfirm={isRunning ? competition.finishAttempt : competition.startAttempt}
            />
          </ScreenFooter>
        }
      >
        <UpdatePrompt />
        <View className={isWide ? 'flex-row gap-6' : 'gap-3'}>
          <View className={columnClass}>
            {result && attempt && isRunning && (
              <RunningCard competition={competition} attempt={attempt} result={result} />
            )}
            {result && !isRunning && <ResultCard competition={competition} result={result} />}
            {!result && <RulesCard />}
            {personalBest && !isPersonalBest && (
              <Banner
                tone="warning"
                icon="award"
                message={t('yourBest', { score: personalBest.totalScore, maxScore })}
              />
            )}
          </View>
          <View className={columnClass}>
            <ChallengeGroup challenges={tasks} bestScores={result?.bestScores} onOpen={attempt && onOpenTask} />
          </View>
        </View>
      </ScrollScreen>
      {hasRun && isPersonalBest && <Confetti />}
    </>
  );
}
