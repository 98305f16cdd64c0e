import { MAX_SCORE } from '@blinkbench/contracts/records';
import { Badge, Card, IconBadge, Mascot, ProgressBar, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDuration, TIME_LIMIT_HOURS, type Attempt, type AttemptResult } from './attempt';
import { Countdown } from './Countdown';
import type { Competition } from './useCompetition';

const RULE_ICONS = { time: 'clock', score: 'award', restart: 'smartphone' } as const;

interface ResultProps {
  competition: Competition;
  result: AttemptResult;
}

export function RulesCard(): ReactElement {
  const { t } = useTranslation('competition', 'rules');
  return (
    <Card tone="accent" className="gap-3">
      <View className="flex-row items-center gap-3">
        <Mascot className="h-20 w-[72px]" />
        <Text variant="heading" role="heading" aria-level={2} className="flex-1 text-xl">
          {t('title')}
        </Text>
      </View>
      {Object.entries(RULE_ICONS).map(([rule, icon]) => (
        <View key={rule} className="flex-row items-center gap-3">
          <IconBadge icon={icon} size={36} className="bg-card" />
          <Text className="flex-1 text-sm">{t(rule, { hours: TIME_LIMIT_HOURS, maxScore: MAX_SCORE })}</Text>
        </View>
      ))}
    </Card>
  );
}

function Statistic({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="flex-1 items-center rounded-panel bg-card px-1 py-2"
    >
      <Text variant="heading">{value}</Text>
      <Text variant="caption" className="text-center text-xs">
        {label}
      </Text>
    </View>
  );
}

function PassedTaskCount({ competition, result }: ResultProps): ReactElement {
  const { t } = useTranslation('competition');
  const value = [...result.bestScores.values()].filter((score) => score === MAX_SCORE).length;
  return <Statistic label={t('tasksPassed')} value={t('fraction', { value, maximum: competition.tasks.length })} />;
}

export function RunningCard({ attempt, competition, result }: ResultProps & { attempt: Attempt }): ReactElement {
  const { t } = useTranslation('competition');
  return (
    <Card tone="accent" className="gap-3">
      <View className="items-center">
        <Text variant="overline" className="text-accent-ink">
          {t('timeLeft')}
        </Text>
        <Countdown attempt={attempt} className="text-3xl text-ink" />
      </View>
      <View className="flex-row gap-2">
        <Statistic
          label={t('totalScore')}
          value={t('fraction', { value: result.totalScore, maximum: competition.maxScore })}
        />
        <PassedTaskCount competition={competition} result={result} />
      </View>
    </Card>
  );
}

export function ResultCard({ competition, result }: ResultProps): ReactElement {
  const { t } = useTranslation('competition');
  const { formatDateTime } = useFormatters();
  const { maxScore, personalBest } = competition;
  const isPersonalBest = personalBest?.startedAt === result.startedAt;
  return (
    <Card role="region" aria-label={t('resultSheet')} tone="accent" className="gap-3">
      <View className="flex-row items-center gap-3">
        <Mascot mood={isPersonalBest ? 'cheering' : 'happy'} className="h-24 w-20" />
        <View className="flex-1 items-start">
          <Text variant="overline" role="heading" aria-level={2} className="text-accent-ink">
            {t('resultSheet')}
          </Text>
          <Text variant="display">{t('fraction', { value: result.totalScore, maximum: maxScore })}</Text>
          <Text variant="caption">{formatDateTime(result.startedAt)}</Text>
          {isPersonalBest && <Badge tone="warning" icon="award" label={t('personalBest')} className="mt-1.5" />}
        </View>
      </View>
      <ProgressBar label={t('totalScore')} value={result.totalScore / maxScore} />
      <View className="flex-row gap-2">
        <PassedTaskCount competition={competition} result={result} />
        <Statistic label={t('scoringTime')} value={formatDuration(result.elapsedMs)} />
      </View>
    </Card>
  );
}
