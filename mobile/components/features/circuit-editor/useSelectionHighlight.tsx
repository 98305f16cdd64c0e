import type { PinId } from '@blinkbench/engine/circuit';
import type { CanvasHighlight } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Text } from '@blinkbench/mobile/components/ui';
import { useMemo } from 'react';

import type { Editor } from './useEditor';
import { capitalizeText, usePinText } from './usePinText';

/** Returns how the canvas marks the selection. A pin, and the active end of a wire, are named in a bubble. */
export function useSelectionHighlight({ schematic, selection }: Editor): CanvasHighlight | undefined {
  const { formatPin, formatPinDetail } = usePinText(schematic);
  return useMemo(() => {
    const createPinHighlight = (pinId: PinId): CanvasHighlight => ({
      tone: 'selection',
      pinIds: [pinId],
      label: (
        <>
          {capitalizeText(formatPin(pinId))}{' '}
          <Text variant="span" className="font-medium text-caption">
            {formatPinDetail(pinId)}
          </Text>
        </>
      ),
    });
    if (!selection) return undefined;
    if (selection.kind === 'component') return { tone: 'selection', componentIds: [selection.componentId] };
    if (selection.kind === 'pin') return createPinHighlight(selection.pinId);
    const wire = schematic.wires.find(({ id }) => id === selection.wireId);
    return wire && { ...createPinHighlight(wire[selection.end]), wireIds: [wire.id] };
  }, [schematic, selection, formatPin, formatPinDetail]);
}
