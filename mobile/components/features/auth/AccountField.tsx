import { MIN_PASSWORD_LENGTH } from '@blinkbench/contracts/api';
import { TextField, type TextFieldProps } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { useController, type FieldPath } from 'react-hook-form';

import type { AccountForm, TextValues } from './useAccountForm';

const PASSWORD_PROPS = { icon: 'lock', secureTextEntry: true, autoCapitalize: 'none' } as const;

type FieldVariant = 'email' | 'displayName' | 'password' | 'newPassword';

const PROPS_BY_VARIANT: Record<FieldVariant, Partial<TextFieldProps> & { hintKey?: string }> = {
  email: { icon: 'mail', inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none' },
  displayName: { icon: 'user', autoComplete: 'nickname', autoCapitalize: 'words', hintKey: 'fields.displayNameHint' },
  password: { ...PASSWORD_PROPS, autoComplete: 'current-password' },
  newPassword: { ...PASSWORD_PROPS, autoComplete: 'new-password', hintKey: 'fields.passwordHint' },
};

interface AccountFieldProps<Values extends TextValues> {
  form: AccountForm<Values>;
  name: FieldPath<Values>;
  variant: FieldVariant;
  /** The field that the return key moves to. Without one, the key submits the form. */
  nextName?: FieldPath<Values>;
}

export function AccountField<Values extends TextValues>({
  form,
  name,
  variant,
  nextName,
}: AccountFieldProps<Values>): ReactElement {
  const { t } = useTranslation('account');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const { hintKey, ...inputProps } = PROPS_BY_VARIANT[variant];
  return (
    <TextField
      {...inputProps}
      ref={ref}
      label={t(`fields.${name}`)}
      hint={hintKey && t(hintKey, { count: MIN_PASSWORD_LENGTH })}
      error={fieldState.error?.message}
      value={value}
      autoCorrect={false}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior="submit"
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={() => (nextName ? form.setFocus(nextName) : form.submit())}
    />
  );
}
