import { checkFileNames, SKETCH_FILE_EXTENSION } from '@blinkbench/contracts/records';
import { ConfirmDialog, TextField } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { MAIN_FILE_NAME } from './FileTabs';

interface FileDialogProps extends PropsWithChildren {
  action: 'add' | 'rename';
  initialName: string;
  otherNames: readonly string[];
  onConfirm: (name: string) => void;
  onClose: () => void;
}

/** A name without an extension keeps that of `initialName`, or else is a sketch file, as in the Arduino IDE. */
function completeFileName(typedName: string, initialName: string): string {
  const name = typedName.trim().replace(/\.\s*\w+$/, (extension) => extension.replace(/\s/g, '').toLowerCase());
  return name.includes('.') ? name : name + (/\.\w+$/.exec(initialName)?.[0] ?? SKETCH_FILE_EXTENSION);
}

/** Asks for the name of a file. `children` are further actions. */
export function FileDialog({
  action,
  initialName,
  otherNames,
  onConfirm,
  onClose,
  children,
}: FileDialogProps): ReactElement {
  const { t } = useTranslation('codeEditor', 'files');
  const { formatMessage } = useFormatters();
  const [typedName, setTypedName] = useState(initialName);
  const [error, setError] = useState<string>();

  function confirmName(): void {
    const name = completeFileName(typedName, initialName);
    const fault = checkFileNames([...otherNames, name]) ?? checkFileNames([MAIN_FILE_NAME, name]);
    if (typedName.trim() === '') setError(t('missingName'));
    else if (fault) setError(formatMessage(fault));
    else onConfirm(name);
  }

  return (
    <ConfirmDialog
      isOpen
      title={t(`${action}.title`)}
      confirmLabel={t(`${action}.confirm`)}
      onConfirm={confirmName}
      onClose={onClose}
    >
      <TextField
        isMono
        autoFocus={action === 'add'}
        label={t('name')}
        hint={t('nameHint')}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        value={typedName}
        onChangeText={(text) => {
          setTypedName(text);
          setError(undefined);
        }}
        onSubmitEditing={confirmName}
      />
      {children}
    </ConfirmDialog>
  );
}
