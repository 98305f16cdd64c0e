import { circuitTitleSchema, MAX_TITLE_LENGTH } from '@blinkbench/contracts/records';
import { PromptDialog } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

interface RenameDialogProps {
  title: string;
  onRename: (title: string) => void;
  onClose: () => void;
}

export function RenameDialog({ title, onRename, onClose }: RenameDialogProps): ReactElement {
  const { t } = useTranslation('build', 'rename');
  return (
    <PromptDialog
      title={t('title')}
      label={t('label')}
      defaultValue={title}
      getError={(text) =>
        circuitTitleSchema.safeParse(text).success ? undefined : t('invalid', { maxLength: MAX_TITLE_LENGTH })
      }
      onSubmit={(text) => text !== title && onRename(text)}
      onClose={onClose}
    />
  );
}
