import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { IconBadge, ListRow } from '@blinkbench/mobile/components/ui';
import { useClockValue } from '@blinkbench/mobile/src/hooks/useClockValue';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatChallengeKind } from './challenge-labels';
import { getWindowStatus } from './challenge-schedule';
import { ChallengeIcon } from './ChallengeIcon';
import { ScoreBadge } from './ScoreBadge';

/** In a narrower window, the score replaces the chevron. */
const MIN_FULL_ROW_WIDTH = 380;

interface ChallengeRowProps {
  challenge: CircuitChallenge;
  bestScore: number | undefined;
  /** Without it, the row is locked. */
  onOpen?: (challengeId: string) => void;
}

export function ChallengeRow({ challenge, bestScore, onOpen }: ChallengeRowProps): ReactElement {
  const { t } = useTranslation('challenges');
  const { width } = useWindowDimensions();
  const status = useClockValue((nowMs) => getWindowStatus(challenge, nowMs));
  const kind = formatChallengeKind(challenge, t);
  const subtitle = status === 'open' ? kind : `${kind} · ${t(`window.${status}.label`)}`;
  const scoreLabels = bestScore === undefined ? [] : [t('bestScoreLabel', { score: bestScore })];

  return (
    <ListRow
      title={challenge.title}
      subtitle={subtitle}
      aria-label={onOpen && [challenge.title, subtitle, ...scoreLabels].join(', ')}
      leading={<ChallengeIcon challenge={challenge} />}
      trailing={
        <View className="flex-row items-center gap-2">
          {bestScore !== undefined && <ScoreBadge score={bestScore} />}
          <IconBadge
            icon={onOpen && status === 'open' ? 'chevron-right' : 'lock'}
            tone="neutral"
            size={30}
            className={bestScore !== undefined && width < MIN_FULL_ROW_WIDTH ? 'hidden' : undefined}
          />
        </View>
      }
      onPress={onOpen && (() => onOpen(challenge.id))}
    />
  );
}
