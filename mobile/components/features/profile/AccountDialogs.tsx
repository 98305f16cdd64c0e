import { describeRequestError } from '@blinkbench/mobile/components/features/auth';
import { Banner, ConfirmDialog, ListGroup, ListRow, Switch } from '@blinkbench/mobile/components/ui';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { usePartitionState } from '@blinkbench/mobile/src/hooks/useRecords';
import { useSyncStatus } from '@blinkbench/mobile/src/hooks/useSyncStatus';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { deleteAccount, signOut } from '@blinkbench/mobile/src/services/account.service';
import { countDrafts } from '@blinkbench/mobile/src/services/stored-accounts.service';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState, type ReactElement } from 'react';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('profile', 'signOut');
  const { t: tAuth } = useTranslation('auth');
  const adapters = useAdapters();
  const { pendingCount, unwrittenCount, failedEntries } = useSyncStatus();
  const unsyncedCount = pendingCount + failedEntries.length;
  const draftCount = usePartitionState(countDrafts);
  const [shouldRemoveData, setShouldRemoveData] = useState(false);
  const localCount = unsyncedCount + draftCount;
  const willDiscardWork = shouldRemoveData && localCount > 0;
  const sentences = [
    unsyncedCount === 0 ? t('message') : [],
    unwrittenCount > 0 ? t('unwrittenMessage', { count: unwrittenCount }) : [],
    unsyncedCount > unwrittenCount ? t('unsyncedMessage', { count: unsyncedCount - unwrittenCount }) : [],
    draftCount > 0 ? t('draftMessage', { count: draftCount }) : [],
  ];
  const tone = localCount > 0 ? 'warning' : 'accent';
  return (
    <ConfirmDialog
      isOpen
      icon="log-out"
      tone={willDiscardWork ? 'danger' : tone}
      title={t('title')}
      message={willDiscardWork ? tAuth('storage.lossWarning', { count: localCount }) : sentences.flat().join(' ')}
      confirmLabel={t('action')}
      onConfirm={() => void signOut(adapters, shouldRemoveData)}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          title={t('removeData')}
          trailing={<Switch label={t('removeData')} value={shouldRemoveData} onChange={setShouldRemoveData} />}
        />
      </ListGroup>
    </ConfirmDialog>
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
