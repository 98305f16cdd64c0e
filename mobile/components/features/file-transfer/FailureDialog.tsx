import { Button, Dialog } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import type { TransferFailure } from './useTransferTask';

export function FailureDialog({
  failure,
  onClose,
}: {
  failure: TransferFailure | null;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!failure) return null;
  return (
    <Dialog isOpen icon="file" tone="danger" {...failure} onClose={onClose}>
      <Button variant="secondary" label={t('actions.close')} onPress={onClose} />
    </Dialog>
  );
}
