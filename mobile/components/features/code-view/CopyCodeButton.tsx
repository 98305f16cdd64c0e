import { Button } from '@blinkbench/mobile/components/ui';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function CopyCodeButton({ source }: { source: string }): ReactElement {
  const { t } = useTranslation('codeView');

  async function copySource(): Promise<void> {
    const isCopied = await setStringAsync(source).catch(() => false);
    showToast(isCopied ? { message: t('copied'), tone: 'accent' } : { message: t('copyFailed'), tone: 'danger' });
  }

  return (
    <Button
      variant="link"
      size="sm"
      icon="copy"
      className="px-2"
      label={t('common:actions.copy')}
      onPress={() => void copySource()}
    />
  );
}
