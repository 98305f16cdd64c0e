import { MAX_LABEL_LENGTH, setComponentLabel, type Component } from '@blinkbench/engine/circuit';
import { usePartText } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Icon, PromptDialog, SpringPressable } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

import type { Editor } from '../useEditor';

/** Asks for the part's label. */
export function LabelButton({ editor, component }: { editor: Editor; component: Component }): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const { formatKind } = usePartText();
  const [isOpen, setIsOpen] = useState(false);
  const { id, label = '' } = component;
  return (
    <>
      <SpringPressable
        aria-label={t('label.edit')}
        className="-my-2.5 -ml-1.5 -mr-2 h-11 w-11 items-center justify-center rounded-full"
        onPress={() => setIsOpen(true)}
      >
        <Icon name="edit-2" size={15} color="muted" />
      </SpringPressable>
      {isOpen && (
        <PromptDialog
          title={t('label.edit')}
          label={t('label.field')}
          hint={t('label.hint')}
          placeholder={formatKind(component)}
          defaultValue={label}
          maxLength={MAX_LABEL_LENGTH}
          onSubmit={(text) => text !== label && editor.applyEdit(setComponentLabel(editor.schematic, id, text))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
