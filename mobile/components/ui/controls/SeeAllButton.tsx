import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { Button } from './Button';

export function SeeAllButton({ sectionTitle, onPress }: { sectionTitle: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      size="sm"
      trailingIcon="chevron-right"
      className="gap-0.5 px-0"
      label={t('actions.seeAll')}
      aria-label={`${t('actions.seeAll')}: ${sectionTitle}`}
      onPress={() => onPress()}
    />
  );
}
