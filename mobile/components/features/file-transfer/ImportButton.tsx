import { Button, Dialog, IconButton } from '@blinkbench/mobile/components/ui';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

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
    const file = await fileTransfer.pickFile();
    if (!file) return;
    const content = await readCircuitOrSketch(file);
    await openImport(content, t('imported', { title: content.title }));
  }

  return (
    <>
      <IconButton icon="folder" label={t('importFile')} onPress={() => runTask('import', importFile)} />
      {failure && (
        <Dialog isOpen icon="file" tone="danger" {...failure} onClose={clearFailure}>
          <Button variant="secondary" label={t('common:actions.close')} onPress={clearFailure} />
        </Dialog>
      )}
    </>
  );
}
