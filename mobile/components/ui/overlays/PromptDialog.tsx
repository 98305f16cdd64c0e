import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

import { TextField, type TextFieldProps } from '../controls/TextField';
import { ConfirmDialog } from './Dialog';

interface PromptDialogProps extends TextFieldProps {
  title: string;
  confirmLabel?: string;
  /** Returns why the trimmed text is refused. It is shown from the first attempt to confirm. */
  getError?: (text: string) => string | undefined;
  /** Receives the trimmed text after `onClose`. */
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** Asks for one text. */
export function PromptDialog({
  title,
  confirmLabel,
  defaultValue = '',
  getError,
  onSubmit,
  onClose,
  ...fieldProps
}: PromptDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(defaultValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = getError?.(text.trim());

  function submitText(): void {
    setIsSubmitted(true);
    if (error !== undefined) return;
    onClose();
    onSubmit(text.trim());
  }

  return (
    <ConfirmDialog
      isOpen
      title={title}
      confirmLabel={confirmLabel ?? t('actions.done')}
      onConfirm={submitText}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus={!fieldProps.multiline}
        enterKeyHint={fieldProps.multiline ? undefined : 'done'}
        value={text}
        error={isSubmitted ? error : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
        {...fieldProps}
      />
    </ConfirmDialog>
  );
}
