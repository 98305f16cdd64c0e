import { MAX_SCORE } from '@blinkbench/contracts/records';
import { Badge } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

export function ScoreBadge({ score }: { score: number }): ReactElement {
  const { t } = useTranslation('challenges');
  if (score === MAX_SCORE) return <Badge tone="accent" icon="check" label={String(score)} />;
  return <Badge tone="warning" label={t('bestScore', { score })} />;
}
