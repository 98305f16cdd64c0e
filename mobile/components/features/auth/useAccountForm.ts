import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type DefaultValues, type FieldPath, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { describeFieldIssue, describeRequestError, getRefusedFieldName } from './error-messages';

export type TextValues = Record<string, string>;

export interface AccountForm<Values extends TextValues> extends UseFormReturn<Values> {
  submit: () => void;
}

/** Returns a form that validates with an API schema, and shows the server's refusal under the field that caused it. */
export function useAccountForm<Values extends TextValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  sendValues: (values: Values) => Promise<void>,
): AccountForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema, { error: describeFieldIssue }), defaultValues });

  function isFieldName(name: string | undefined): name is FieldPath<Values> {
    return name !== undefined && name in defaultValues;
  }

  const validateAndSend = form.handleSubmit(async (values) => {
    try {
      await sendValues(values);
    } catch (error) {
      const fieldName = getRefusedFieldName(error);
      form.setError(isFieldName(fieldName) ? fieldName : 'root', { message: describeRequestError(error) });
    }
  });

  // `form` keeps its identity, so React Compiler would cache its `formState`.
  const formState = useFormState({ control: form.control });
  const { isSubmitting } = formState;
  return {
    ...form,
    formState,
    submit() {
      if (!isSubmitting) void validateAndSend();
    },
  };
}
