import {
  Banner,
  BottomSheet,
  ConfirmDialog,
  IconButton,
  ListGroup,
  ListRow,
  Text,
} from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';
import { removeStoredAccount } from '@blinkbench/mobile/src/services/stored-accounts.service';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { useStoredAccounts } from './useStoredAccounts';

/** Lets anyone at the device remove a signed-out account's data, without seeing it. */
export function StorageSheet({ onClose, children }: PropsWithChildren<{ onClose: () => void }>): ReactElement {
  const { t } = useTranslation('auth', 'storage');
  const { accounts, reloadAccounts } = useStoredAccounts();
  const [selectedId, setSelectedId] = useState<string>();
  const rows = accounts.map((account, index) => ({
    ...account,
    label: account.label ?? t('unnamed', { number: index + 1 }),
  }));
  const selected = rows.find(({ ownerId }) => ownerId === selectedId);

  async function removeAccount(ownerId: string): Promise<void> {
    await removeStoredAccount(ownerId);
    await reloadAccounts();
    showToast({ message: t('removed') });
  }

  if (selected) {
    return (
      <ConfirmDialog
        isOpen
        icon="trash-2"
        tone="danger"
        title={t('confirmTitle')}
        message={t('confirmMessage', { label: selected.label })}
        confirmLabel={t('confirm')}
        onConfirm={() => void removeAccount(selected.ownerId).catch(showSaveError)}
        onClose={() => setSelectedId(undefined)}
      >
        {selected.unsyncedCount > 0 && (
          <Banner tone="danger" message={t('lossWarning', { count: selected.unsyncedCount })} />
        )}
      </ConfirmDialog>
    );
  }
  return (
    <BottomSheet isOpen title={t('title')} onClose={onClose}>
      <Text className="text-muted">{t(rows.length > 0 ? 'message' : 'empty')}</Text>
      {rows.length > 0 && (
        <ListGroup>
          {rows.map(({ ownerId, label, unsyncedCount }) => (
            <ListRow
              key={ownerId}
              icon="user"
              tone={unsyncedCount > 0 ? 'warning' : 'neutral'}
              title={label}
              subtitle={unsyncedCount > 0 ? t('unsynced', { count: unsyncedCount }) : t('synced')}
              trailing={
                <IconButton
                  variant="ghost"
                  icon="trash-2"
                  label={t('remove', { label })}
                  onPress={() => setSelectedId(ownerId)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {children}
    </BottomSheet>
  );
}
