import type { Program } from '@blinkbench/engine/simulation';
import { Button } from '@blinkbench/mobile/components/ui';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { FailureDialog } from './FailureDialog';
import { addPickedFiles } from './input-files';
import { useTransferTask } from './useTransferTask';

interface AddFilesButtonProps {
  getProgram: () => Program;
  onProgramChange: (program: Program) => void;
}

/** Adds picked files, or a zipped library, to a typed sketch. */
export function AddFilesButton({ getProgram, onProgramChange }: AddFilesButtonProps): ReactElement {
  const { t } = useTranslation('codeEditor');
  const { fileTransfer } = useAdapters();
  const { failure, clearFailure, runTask } = useTransferTask();

  async function importFiles(): Promise<void> {
    const files = await fileTransfer.pickFiles();
    if (files.length > 0) onProgramChange(await addPickedFiles(getProgram(), files));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="folder"
        label={t('files.import')}
        onPress={() => runTask('import', importFiles)}
      />
      <FailureDialog failure={failure} onClose={clearFailure} />
    </>
  );
}
