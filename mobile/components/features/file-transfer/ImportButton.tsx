import { IconButton } from '@blinkbench/mobile/components/ui';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { FailureDialog } from './FailureDialog';
import { readCircuitOrSketch } from './input-files';
import { useOpenImport } from './useOpenImport';
import { useTransferTask } from './useTransferTask';

/** Opens a circuit file or a sketch as a new circuit. */
export function ImportButton(): ReactElement {
  const { t } = useTranslation('fileTransfer');
  const { fileTransfer } = useAdapters();
  const { failure, clearFailure, runTask } = useTransferTask();
  const openImport = useOpenImport();

  async function importFile(): Promise<void> {
    const files = await fileTransfer.pickFiles();
    if (files.length === 0) return;
    const content = await readCircuitOrSketch(files);
    await openImport(content, t('imported', { title: content.title }));
  }

  return (
    <>
      <IconButton icon="folder" label={t('importFile')} onPress={() => runTask('import', importFile)} />
      <FailureDialog failure={failure} onClose={clearFailure} />
    </>
  );
}
