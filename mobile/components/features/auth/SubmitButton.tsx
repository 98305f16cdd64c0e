import { Banner, Button } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import type { AccountForm, TextValues } from './useAccountForm';

interface SubmitButtonProps<Values extends TextValues> {
  form: AccountForm<Values>;
  label: string;
}

/** The form's button, under any error that belongs to no single field. */
export function SubmitButton<Values extends TextValues>({ form, label }: SubmitButtonProps<Values>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const message = errors.root?.message;
  return (
    <>
      {message !== undefined && <Banner tone="danger" message={message} />}
      <Button size="lg" className="mt-1" label={label} isLoading={isSubmitting} onPress={form.submit} />
    </>
  );
}
