import { StorageSheet, useStoredAccounts } from '@blinkbench/mobile/components/features/stored-accounts';
import { Button } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

export function StoredAccountsButton(): ReactElement {
  const { t } = useTranslation('welcome');
  const { accounts } = useStoredAccounts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {accounts.length > 0 && (
        <Button
          variant="ghost"
          size="sm"
          icon="hard-drive"
          label={t('storedAccounts')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <StorageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
