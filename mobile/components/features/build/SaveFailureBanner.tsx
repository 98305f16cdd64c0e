import { Banner, ConfirmDialog, IconButton } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

/**
 * Reports that the latest changes are not stored, and asks for confirmation before the user leaves the screen without
 * them.
 */
export function SaveFailureBanner({ errorKey, onRetry }: { errorKey: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation('build');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  return (
    <>
      <Banner
        tone="danger"
        className="m-2"
        title={t('saveFailure.title')}
        message={t(errorKey)}
        trailing={
          <IconButton variant="outline" icon="refresh-cw" label={t('common:actions.retry')} onPress={onRetry} />
        }
      />
      {blockedAction && (
        <ConfirmDialog
          isOpen
          tone="danger"
          icon="alert-triangle"
          title={t('saveFailure.leaveTitle')}
          message={t('saveFailure.leaveMessage')}
          confirmLabel={t('saveFailure.leave')}
          cancelLabel={t('saveFailure.stay')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
