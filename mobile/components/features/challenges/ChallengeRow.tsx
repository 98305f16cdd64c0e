import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { Icon, IconBadge, ListRow } from '@blinkbench/mobile/components/ui';
import { useClockValue } from '@blinkbench/mobile/src/hooks/useClockValue';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatChallengeKind } from './challenge-labels';
import { getWindowStatus } from './challenge-schedule';
import { ScoreBadge } from './ScoreBadge';

/** In a narrower window, the score takes the place of the chevron. */
const MIN_FULL_ROW_WIDTH = 380;

const TASK_STYLES = {
  build: { icon: 'cpu', tileClass: 'bg-tile-sky', color: 'infoInk' },
  code: { icon: 'code', tileClass: 'bg-tile-violet', color: 'violetInk' },
  fault: { icon: 'search', tileClass: 'bg-tile-amber', color: 'warningInk' },
} as const;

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
  const { icon, tileClass, color } = TASK_STYLES[challenge.task];
  const kind = formatChallengeKind(challenge, t);
  const subtitle = status === 'open' ? kind : `${kind} · ${t(`window.${status}.label`)}`;
  const scoreLabels = bestScore === undefined ? [] : [t('bestScoreLabel', { score: bestScore })];

  return (
    <ListRow
      title={challenge.title}
      subtitle={subtitle}
      aria-label={onOpen && [challenge.title, subtitle, ...scoreLabels].join(', ')}
      leading={
        <View className={`h-[42px] w-[42px] items-center justify-center rounded-[14px] ${tileClass}`}>
          <Icon name={icon} size={20} color={color} />
        </View>
      }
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
