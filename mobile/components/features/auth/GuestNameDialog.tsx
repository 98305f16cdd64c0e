import { signupRequestSchema } from '@blinkbench/contracts/api';
import { PromptDialog } from '@blinkbench/mobile/components/ui';
import { saveGuestName, useAuthorName } from '@blinkbench/mobile/src/hooks/useAuthorName';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

interface GuestNameDialogProps {
  confirmLabel?: string;
  onSave?: () => void;
  onClose: () => void;
}

export function GuestNameDialog({ confirmLabel, onSave, onClose }: GuestNameDialogProps): ReactElement {
  const { t } = useTranslation('auth', 'guestName');
  return (
    <PromptDialog
      title={t('title')}
      label={t('label')}
      hint={t('hint')}
      autoComplete="name"
      autoCapitalize="words"
      maxLength={signupRequestSchema.shape.displayName.maxLength ?? undefined}
      defaultValue={useAuthorName()}
      confirmLabel={confirmLabel}
      onSubmit={(name) => {
        saveGuestName(name);
        onSave?.();
      }}
      onClose={onClose}
    />
  );
}
