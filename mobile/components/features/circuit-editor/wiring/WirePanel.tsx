import { moveWireEnd, setWireColor } from '@blinkbench/engine/circuit';
import { WIRE_COLORS } from '@blinkbench/engine/layout';
import { capitalizeText } from '@blinkbench/engine/utilities';
import { FocusGroup, WIRE_MATERIALS } from '@blinkbench/mobile/components/features/circuit-canvas';
import { IconButton, Panel, SegmentedTabs } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColorSwatch } from '../ColorSwatch';
import type { WireEnd, WireSelection } from '../selection';
import type { Editor } from '../useEditor';
import { usePinText } from '../usePinText';
import { NeighborChips } from './NeighborChips';

const WIRE_ENDS: WireEnd[] = ['fromPin', 'toPin'];

/** Corrects either end of a wire, recolours it or deletes it. */
export function WirePanel({ editor, selection }: { editor: Editor; selection: WireSelection }): ReactElement | null {
  const { t } = useTranslation('circuitEditor');
  const { schematic, layout, applyEdit, setSelection } = editor;
  const { formatPinWithPart } = usePinText(schematic);
  const { isColorOpen = false } = selection;
  const wire = schematic.wires.find(({ id }) => id === selection.wireId);
  const wireColor = layout.wireColors.get(selection.wireId);
  if (!wire) return null;

  return (
    <Panel
      title={t(selection.isNew && !isColorOpen ? 'wire.addedTitle' : `circuitCanvas:wires.${wireColor}`)}
      subtitle={t(isColorOpen ? 'wire.colorHint' : 'wiring.otherPin')}
      onClose={() => setSelection(null)}
      trailing={
        <>
          <IconButton
            icon="droplet"
            variant={isColorOpen ? 'tint' : 'secondary'}
            label={t('wire.color')}
            aria-expanded={isColorOpen}
            onPress={() => setSelection({ ...selection, isColorOpen: !isColorOpen })}
          />
          <IconButton
            icon="trash-2"
            variant="dangerTint"
            label={t('common:actions.delete')}
            onPress={() => editor.deleteTarget(selection)}
          />
        </>
      }
    >
      {isColorOpen ? (
        <FocusGroup className="flex-row flex-wrap gap-2">
          {WIRE_COLORS.map((color) => (
            <View key={color} className="grow basis-[17%]">
              <ColorSwatch
                colorName={color}
                fill={WIRE_MATERIALS[color].fill}
                isSelected={color === wireColor}
                onPress={() => applyEdit(setWireColor(schematic, wire.id, color))}
              />
            </View>
          ))}
        </FocusGroup>
      ) : (
        <>
          <SegmentedTabs
            options={WIRE_ENDS.map((end) => ({ value: end, label: capitalizeText(formatPinWithPart(wire[end])) }))}
            value={selection.end}
            onChange={(end) => setSelection({ ...selection, end })}
          />
          <NeighborChips
            schematic={schematic}
            pinId={wire[selection.end]}
            onChange={(pinId) => applyEdit(moveWireEnd(schematic, wire.id, selection.end, pinId))}
          />
        </>
      )}
    </Panel>
  );
}
