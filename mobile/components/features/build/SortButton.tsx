import { Button, OptionSheet } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

import { SORT_ORDERS, type SortOrder } from './list-entries';

export function SortButton({
  order,
  onChange,
}: {
  order: SortOrder;
  onChange: (order: SortOrder) => void;
}): ReactElement {
  const { t } = useTranslation('build');
  const [isOpen, setIsOpen] = useState(false);
  const options = SORT_ORDERS.map((value) => ({ value, label: t(`sortOrders.${value}`) }));
  return (
    <>
      <Button
        variant="link"
        size="sm"
        trailingIcon="chevron-down"
        className="px-1"
        label={t(`sortOrders.${order}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('sortBy')}
        options={options}
        value={order}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
