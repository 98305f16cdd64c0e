import { loginRequestSchema } from '@blinkbench/contracts/api';
import { Text } from '@blinkbench/mobile/components/ui';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { signIn } from '@blinkbench/mobile/src/services/account.service';
import { useState, type ReactElement } from 'react';

import { AccountField } from './AccountField';
import { AuthLayout } from './AuthLayout';
import { GuestMergeCard } from './GuestMergeCard';
import { SubmitButton } from './SubmitButton';
import { useAccountForm } from './useAccountForm';
import { usePendingEmail } from './usePendingEmail';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const adapters = useAdapters();
  const [shouldMerge, setShouldMerge] = useState(true);
  const form = useAccountForm(loginRequestSchema, { email: usePendingEmail(), password: '' }, (request) =>
    signIn(adapters, request, shouldMerge),
  );
  const { errors, submitCount } = form.formState;
  return (
    <AuthLayout mode="signIn" getEmail={() => form.getValues('email')} hasError={Object.keys(errors).length > 0}>
      <AccountField form={form} name="email" variant="email" nextName="password" />
      <AccountField form={form} name="password" variant="password" />
      <GuestMergeCard shouldMerge={shouldMerge} onChange={setShouldMerge} />
      <SubmitButton form={form} label={t('signIn.title')} />
      {submitCount > 1 && (
        <Text variant="caption" className="text-center">
          {t('signIn.forgotPassword')}
        </Text>
      )}
    </AuthLayout>
  );
}
