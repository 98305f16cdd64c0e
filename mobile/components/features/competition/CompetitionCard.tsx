import CoverCompetition from '@blinkbench/mobile/assets/artwork/cover-competition.svg';
import { CoverCard, type Cover } from '@blinkbench/mobile/components/features/challenges';
import { Badge, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { CountdownBadge } from './Countdown';
import { useCompetition } from './useCompetition';

const COVER: Cover = {
  source: CoverCompetition,
  aspectRatio: 350 / 116,
  gradient: { from: 'coverGreen', to: 'primary' },
};

export function CompetitionCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('competition');
  const { tasks, maxScore, attempt, isRunning, personalBest } = useCompetition();
  const bestLabel = personalBest ? t('yourBest', { score: personalBest.totalScore, maxScore }) : t('noBest');

  return (
    <CoverCard cover={COVER} label={`${t('title')}, ${isRunning ? t('running') : bestLabel}`} onPress={onPress}>
      <Text variant="heading" className="text-xl text-white">
        {t('title')}
      </Text>
      <Text variant="caption" className="mb-2.5 text-white">
        {t('subtitle', { taskCount: tasks.length })}
      </Text>
      {attempt && isRunning ? (
        <CountdownBadge attempt={attempt} />
      ) : (
        <Badge tone="overlay" icon="award" label={bestLabel} className="bg-white/15" />
      )}
    </CoverCard>
  );
}
