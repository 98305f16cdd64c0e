import { passwordChangeSchema, signupRequestSchema } from '@blinkbench/contracts/api';
import type { User } from '@blinkbench/contracts/records';
import { AccountField, SubmitButton, useAccountForm } from '@blinkbench/mobile/components/features/auth';
import { BottomSheet } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { updateAccount } from '@blinkbench/mobile/src/services/account.service';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const displayNameFormSchema = signupRequestSchema.pick({ displayName: true });

export function DisplayNameSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const { t } = useTranslation('profile');
  const form = useAccountForm(displayNameFormSchema, { displayName: user.displayName }, async (update) => {
    await updateAccount(update);
    onClose();
  });
  return (
    <BottomSheet isOpen title={t('displayName.edit')} onClose={onClose}>
      <AccountField form={form} name="displayName" variant="displayName" />
      <SubmitButton form={form} label={t('common:actions.save')} />
    </BottomSheet>
  );
}

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('profile');
  const form = useAccountForm(passwordChangeSchema, { currentPassword: '', newPassword: '' }, async (update) => {
    await updateAccount(update);
    onClose();
    showToast({ message: t('password.done'), tone: 'accent' });
  });
  return (
    <BottomSheet isOpen title={t('password.action')} subtitle={t('password.hint')} onClose={onClose}>
      <View role="form" className="gap-4 py-2">
        <AccountField form={form} name="currentPassword" variant="password" nextName="newPassword" />
        <AccountField form={form} name="newPassword" variant="newPassword" />
      </View>
      <SubmitButton form={form} label={t('common:actions.save')} />
    </BottomSheet>
  );
}
