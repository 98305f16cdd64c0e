import { ScreenHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Button, EmptyState } from '@blinkbench/mobile/components/ui';
import { useChallenges } from '@blinkbench/mobile/src/hooks/useChallenges';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

/** The screen for a link to a challenge that the catalog does not have. */
export function UnavailableChallenge({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation('challenges');
  const needsUpdate = useChallenges().unsupportedCount > 0;
  const reason = needsUpdate ? 'update' : 'notFound';
  return (
    <ScrollScreen header={<ScreenHeader onBack={onBack} />} contentClassName="justify-center">
      <EmptyState
        mood="puzzled"
        icon={needsUpdate ? 'download' : 'search'}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
      >
        <Button label={t('notFound.action')} onPress={() => onBack()} />
      </EmptyState>
    </ScrollScreen>
  );
}
