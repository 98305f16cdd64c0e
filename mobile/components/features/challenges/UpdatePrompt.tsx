import { Banner } from '@blinkbench/mobile/components/ui';
import { useChallenges } from '@blinkbench/mobile/src/hooks/useChallenges';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

/** Asks for an update while the server publishes a game or challenge that this version cannot read. */
export function UpdatePrompt(): ReactElement | null {
  const { t } = useTranslation('challenges');
  if (useChallenges().unsupportedCount === 0) return null;
  return <Banner tone="info" icon="download" title={t('update.title')} message={t('update.message')} />;
}
