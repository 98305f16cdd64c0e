import { ScreenHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Button, EmptyState } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

/** What a link to a locked or unknown game opens. */
export function UnavailableScreen({
  reason,
  onBack,
}: {
  reason: 'locked' | 'notFound';
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation('games');
  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} onBack={onBack} />} contentClassName="justify-center">
      <EmptyState
        mood="puzzled"
        icon={reason === 'locked' ? 'lock' : 'search'}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
      >
        <Button label={t('backToGames')} onPress={() => onBack()} />
      </EmptyState>
    </ScrollScreen>
  );
}
