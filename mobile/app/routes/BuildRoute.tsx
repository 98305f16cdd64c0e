import { PageHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function BuildRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <PageHeader title={t('tabs.build')} />
    </ScrollScreen>
  );
}
