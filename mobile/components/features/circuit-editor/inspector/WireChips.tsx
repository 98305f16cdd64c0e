import { findSocketWires, parsePinId } from '@blinkbench/engine/circuit';
import { isWireAttached } from '@blinkbench/engine/layout';
import { capitalizeText } from '@blinkbench/engine/utilities';
import { FocusGroup } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Chip, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { ChipRow } from '../ChipRow';
import type { Editor } from '../useEditor';
import { usePinText } from '../usePinText';

/** Every wire of a part as a chip, so that a keyboard or a screen reader can select it. */
export function WireChips({ editor, componentId }: { editor: Editor; componentId: string }): ReactElement | null {
  const { t } = useTranslation('circuitEditor');
  const { formatPin, formatPinWithPart } = usePinText(editor.schematic);
  const socketWires = findSocketWires(editor.schematic);
  const wires = editor.schematic.wires.filter(
    (wire) => isWireAttached(wire, new Set([componentId])) && !socketWires.has(wire),
  );
  if (wires.length === 0) return null;

  return (
    <FocusGroup hintClassName="right-0 top-0" role="group" aria-label={t('inspector.wires')} className="gap-2">
      <Text variant="overline">{t('inspector.wires')}</Text>
      <ChipRow>
        {wires.map(({ id, fromPin, toPin }, index) => {
          const isOutgoing = parsePinId(fromPin).componentId === componentId;
          const [ownPin, otherPin] = isOutgoing ? [fromPin, toPin] : [toPin, fromPin];
          const label = t('inspector.wireEnds', { ownPin: formatPin(ownPin), otherPin: formatPinWithPart(otherPin) });
          return (
            <Chip
              key={index}
              label={capitalizeText(label)}
              onPress={() =>
                editor.setSelection({ kind: 'wire', wireId: id, end: isOutgoing ? 'fromPin' : 'toPin', isNew: false })
              }
            />
          );
        })}
      </ChipRow>
    </FocusGroup>
  );
}
