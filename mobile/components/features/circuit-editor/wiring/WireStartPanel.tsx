import { findComponent } from '@blinkbench/engine/circuit';
import { FocusGroup } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Button, Chip, Panel, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { hideToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useLayoutEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ChipRow } from '../ChipRow';
import type { PinSelection } from '../selection';
import type { Editor } from '../useEditor';
import { usePinText } from '../usePinText';
import { NeighborChips } from './NeighborChips';
import { PinPicker } from './PinPicker';

interface WireStartPanelProps {
  editor: Editor;
  selection: PinSelection;
}

function WireEndPicker({ editor, selection }: WireStartPanelProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const { formatPart } = usePinText(editor.schematic);
  const pickedPart = findComponent(editor.schematic, selection.picker?.componentId ?? '');
  return (
    <ScrollView className="-mx-4" contentContainerClassName="gap-2 px-4">
      <Text variant="overline">{t('wiring.endPart')}</Text>
      <FocusGroup role="group" aria-label={t('wiring.endPart')}>
        <ChipRow>
          {editor.schematic.components.map((component) => (
            <Chip
              key={component.id}
              label={formatPart(component)}
              isSelected={component === pickedPart}
              onPress={() => editor.setSelection({ ...selection, picker: { componentId: component.id } })}
            />
          ))}
        </ChipRow>
      </FocusGroup>
      {pickedPart && (
        <>
          <Text variant="overline">{t('wiring.endPin')}</Text>
          <PinPicker
            layout={editor.layout}
            component={pickedPart}
            onPick={(pinId) => editor.connectPins(selection.pinId, pinId)}
          />
        </>
      )}
    </ScrollView>
  );
}

/** Shown between the first pin of a wire and its second. */
export function WireStartPanel({ editor, selection }: WireStartPanelProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const { formatPin } = usePinText(editor.schematic);
  const cancelWire = (): void => editor.setSelection(null);
  // A toast can cover the second pin, and its Undo button would take the tap.
  useLayoutEffect(hideToast, []);
  return (
    <Panel
      title={t('wiring.title', { pin: formatPin(selection.pinId) })}
      subtitle={t('wiring.hint')}
      hasCloseButton={false}
      onClose={cancelWire}
      trailing={<Button variant="secondary" size="sm" label={t('common:actions.cancel')} onPress={cancelWire} />}
    >
      {selection.picker ? (
        <WireEndPicker editor={editor} selection={selection} />
      ) : (
        <>
          <Text variant="overline">{t('wiring.otherPin')}</Text>
          <NeighborChips
            schematic={editor.schematic}
            pinId={selection.pinId}
            onChange={(pinId) => editor.setSelection({ kind: 'pin', pinId })}
          />
        </>
      )}
    </Panel>
  );
}
