import type { User } from '@blinkbench/contracts/records';
import { ListGroup, ListRow, SectionLabel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DeleteAccountDialog, SignOutDialog } from './AccountDialogs';
import { PasswordSheet } from './AccountSheets';

export function AccountSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('profile');
  const [openModal, setOpenModal] = useState<'password' | 'signOut' | 'delete' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  return (
    <View>
      <SectionLabel hasMarker title={t('account')} className="mb-2.5" />
      <ListGroup>
        <ListRow icon="lock" title={t('password.action')} onPress={() => setOpenModal('password')} />
        <ListRow icon="log-out" title={t('signOut.action')} onPress={() => setOpenModal('signOut')} />
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t('deleteAccount.action')}
          onPress={() => setOpenModal('delete')}
        />
      </ListGroup>
      {openModal === 'password' && <PasswordSheet onClose={closeModal} />}
      {openModal === 'signOut' && <SignOutDialog onClose={closeModal} />}
      {openModal === 'delete' && <DeleteAccountDialog email={user.email} onClose={closeModal} />}
    </View>
  );
}
