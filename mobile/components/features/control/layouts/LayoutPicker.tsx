import { BottomSheet, Button, Icon, ListGroup, ListRow } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { useLayouts } from './useLayouts';

interface LayoutPickerProps {
  onEdit: () => void;
  onCreate: () => void;
  /** Called after the selection changed. */
  onSelect: () => void;
  onClose: () => void;
}

export function LayoutPicker({ onEdit, onCreate, onSelect, onClose }: LayoutPickerProps): ReactElement {
  const { t } = useTranslation('control');
  const { layouts, selectedLayout, selectLayout } = useLayouts();
  return (
    <BottomSheet isOpen title={t('layouts.title')} onClose={onClose}>
      <ListGroup role="radiogroup" aria-label={t('layouts.title')}>
        {layouts.map(({ id, name, deviceName, isPreset }) => (
          <ListRow
            key={id}
            role="radio"
            aria-label={name}
            aria-checked={id === selectedLayout.id}
            icon={id === 'car' ? 'ion:car-sport' : 'ion:game-controller'}
            tone={isPreset ? 'neutral' : 'accent'}
            title={name}
            subtitle={isPreset ? t(`presets.${id}.summary`) : (deviceName ?? t('layouts.custom'))}
            trailing={id === selectedLayout.id ? <Icon name="check" color="accentInk" /> : null}
            onPress={() => {
              selectLayout(id);
              onSelect();
            }}
          />
        ))}
      </ListGroup>
      <Button variant="tint" icon="edit-2" label={t('editor.title')} onPress={onEdit} />
      <Button variant="outline" icon="plus" label={t('layouts.create')} onPress={onCreate} />
    </BottomSheet>
  );
}
