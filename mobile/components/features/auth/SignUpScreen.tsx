import { signupRequestSchema } from '@blinkbench/contracts/api';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { signUp } from '@blinkbench/mobile/src/services/account.service';
import { useState, type ReactElement } from 'react';

import { AccountField } from './AccountField';
import { AuthLayout } from './AuthLayout';
import { GuestMergeCard } from './GuestMergeCard';
import { SubmitButton } from './SubmitButton';
import { useAccountForm } from './useAccountForm';
import { usePendingEmail } from './usePendingEmail';

const formSchema = signupRequestSchema.omit({ locale: true });

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const adapters = useAdapters();
  const [shouldMerge, setShouldMerge] = useState(true);
  const form = useAccountForm(formSchema, { displayName: '', email: usePendingEmail(), password: '' }, (request) =>
    signUp(adapters, request, shouldMerge),
  );
  return (
    <AuthLayout
      mode="signUp"
      getEmail={() => form.getValues('email')}
      hasError={Object.keys(form.formState.errors).length > 0}
    >
      <AccountField form={form} name="displayName" variant="displayName" nextName="email" />
      <AccountField form={form} name="email" variant="email" nextName="password" />
      <AccountField form={form} name="password" variant="newPassword" />
      <GuestMergeCard shouldMerge={shouldMerge} onChange={setShouldMerge} />
      <SubmitButton form={form} label={t('signUp.title')} />
    </AuthLayout>
  );
}
