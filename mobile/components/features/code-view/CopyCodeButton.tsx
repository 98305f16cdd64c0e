import { Button } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { copyCode } from './copy-code';

export function CopyCodeButton({ source }: { source: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      size="sm"
      icon="copy"
      className="px-2"
      label={t('common:actions.copy')}
      onPress={() => void copyCode(source)}
    />
  );
}
