import { describeRequestError } from '@blinkbench/mobile/components/features/auth';
import { Banner, ConfirmDialog } from '@blinkbench/mobile/components/ui';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { useSyncStatus } from '@blinkbench/mobile/src/hooks/useSyncStatus';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { deleteAccount, signOut } from '@blinkbench/mobile/src/services/account.service';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState, type ReactElement } from 'react';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('profile', 'signOut');
  const adapters = useAdapters();
  const { pendingCount, failedEntries } = useSyncStatus();
  const unsyncedCount = pendingCount + failedEntries.length;
  return (
    <ConfirmDialog
      isOpen
      icon="log-out"
      tone={unsyncedCount > 0 ? 'warning' : 'accent'}
      title={t('title')}
      message={unsyncedCount > 0 ? t('unsyncedMessage', { count: unsyncedCount }) : t('message')}
      confirmLabel={t('action')}
      onConfirm={() => void signOut(adapters)}
      onClose={onClose}
    />
  );
}

export function DeleteAccountDialog({ email, onClose }: { email: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('profile', 'deleteAccount');
  const adapters = useAdapters();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    try {
      await deleteAccount(adapters);
      showToast({ message: t('done') });
    } catch (error) {
      setErrorMessage(describeRequestError(error));
      setIsDeleting(false);
    }
  }

  return (
    <ConfirmDialog
      isOpen
      icon="trash-2"
      tone="danger"
      title={t('title')}
      message={t('message', { email })}
      confirmLabel={t('action')}
      isLoading={isDeleting}
      onConfirm={() => void confirmDeletion()}
      onClose={onClose}
    >
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
    </ConfirmDialog>
  );
}
