import { Dialog, IconButton } from '@blinkbench/mobile/components/ui';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import type { PickedFile } from '@blinkbench/mobile/src/adapters/file-transfer';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { FailureDialog } from './FailureDialog';
import { ImportReportSheet } from './ImportReportSheet';
import { useCircuitImport } from './useCircuitImport';
import { useTransferTask } from './useTransferTask';

/** Imports picked files, and files that are dropped on its screen, as new circuits. */
export function ImportButton(): ReactElement {
  const { t } = useTranslation('fileTransfer');
  const { fileTransfer } = useAdapters();
  const { failure, clearFailure, runTask } = useTransferTask();
  const { report, importFiles, finishImport, applyRepairs, closeReport } = useCircuitImport();
  const [isDragging, setIsDragging] = useState(false);
  const [isRepairing, setIsRepairing] = useState(false);
  const isFocused = useIsFocused();

  const importDroppedFiles = useEffectEvent((files: PickedFile[]) => runTask('import', () => importFiles(files)));
  useEffect(() => {
    if (!isFocused) return undefined;
    return fileTransfer.watchDrops?.(setIsDragging, (files) => importDroppedFiles(files));
  }, [fileTransfer, isFocused]);

  return (
    <>
      <IconButton
        icon="folder"
        label={t('importFile')}
        onPress={() => runTask('import', async () => importFiles(await fileTransfer.pickFiles()))}
      />
      {report ? (
        <ImportReportSheet
          report={report}
          failure={failure}
          isRepairing={isRepairing}
          onRepair={() => {
            setIsRepairing(true);
            runTask('import', () => applyRepairs(report.circuits).finally(() => setIsRepairing(false)));
          }}
          onFinish={() => {
            clearFailure();
            finishImport(report.circuits);
          }}
          onClose={() => {
            clearFailure();
            closeReport();
          }}
        />
      ) : (
        <FailureDialog failure={failure} onClose={clearFailure} />
      )}
      <Dialog
        isOpen={isDragging}
        icon="download"
        tone="accent"
        title={t('batch.dropTitle')}
        message={t('batch.dropHint')}
        onClose={() => setIsDragging(false)}
      />
    </>
  );
}
