import { circuitTitleSchema, MAX_TITLE_LENGTH } from '@blinkbench/contracts/records';
import { ConfirmDialog, TextField } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

interface RenameDialogProps {
  title: string;
  onRename: (title: string) => void;
  onClose: () => void;
}

export function RenameDialog({ title, onRename, onClose }: RenameDialogProps): ReactElement {
  const { t } = useTranslation('build');
  const [text, setText] = useState(title);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedTitle = circuitTitleSchema.safeParse(text);

  function submitTitle(): void {
    setIsSubmitted(true);
    if (!parsedTitle.success) return;
    if (parsedTitle.data !== title) onRename(parsedTitle.data);
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen
      title={t('rename.title')}
      confirmLabel={t('common:actions.done')}
      onConfirm={submitTitle}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        label={t('rename.label')}
        value={text}
        error={isSubmitted && !parsedTitle.success ? t('rename.invalid', { maxLength: MAX_TITLE_LENGTH }) : undefined}
        onChangeText={setText}
        onSubmitEditing={submitTitle}
      />
    </ConfirmDialog>
  );
}
