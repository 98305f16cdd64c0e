import { findNameError, normalizeName, type NameKind } from '@blinkbench/engine/blocks';
import { ConfirmDialog, TextField } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

interface NameDialogProps {
  kind: NameKind | 'parameter';
  existingNames: string[];
  /** The name to replace. Without it, the dialog asks for a new one. */
  currentName?: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function NameDialog({ kind, existingNames, currentName, onSubmit, onClose }: NameDialogProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { formatMessage } = useFormatters();
  const [text, setText] = useState(currentName ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = normalizeName(text);
  const error = findNameError(
    name,
    existingNames.filter((other) => other !== currentName),
  );

  function submitName(): void {
    setWasSubmitted(true);
    if (error) return;
    onSubmit(name);
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen
      title={currentName === undefined ? t(`names.${kind}.new`) : t('names.rename', { name: currentName })}
      confirmLabel={t(currentName === undefined ? 'names.create' : 'common:actions.rename')}
      onConfirm={submitName}
      onClose={onClose}
    >
      <TextField
        label={t('names.label')}
        value={text}
        error={error && wasSubmitted ? formatMessage(error) : undefined}
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  );
}
