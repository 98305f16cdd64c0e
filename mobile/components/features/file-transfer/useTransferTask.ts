import { ImportError } from '@blinkbench/contracts/archives';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { getSaveErrorKey, SaveError } from '@blinkbench/mobile/src/services/records/save-error';
import { useState } from 'react';

type Direction = 'import' | 'export';

export interface TransferFailure {
  title: string;
  message: string;
}

interface TransferTask {
  /** Why the latest task failed, in the user's language. */
  failure: TransferFailure | null;
  clearFailure: () => void;
  runTask: (direction: Direction, task: () => Promise<void>) => void;
}

export function useTransferTask(): TransferTask {
  const { t } = useTranslation('fileTransfer');
  const { formatMessage } = useFormatters();
  const [failure, setFailure] = useState<TransferFailure | null>(null);

  function describeError(direction: Direction, error: unknown): TransferFailure {
    if (error instanceof ImportError) {
      return { title: t('errors.rejectedTitle', { fileName: error.fileName }), message: formatMessage(error.reason) };
    }
    return {
      title: t(`errors.${direction}Title`),
      message: t(error instanceof SaveError ? getSaveErrorKey(error) : `errors.${direction}Message`),
    };
  }

  return {
    failure,
    clearFailure: () => setFailure(null),
    runTask(direction, task) {
      setFailure(null);
      task().catch((error: unknown) => setFailure(describeError(direction, error)));
    },
  };
}
