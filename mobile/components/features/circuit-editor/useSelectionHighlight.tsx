import type { Schematic } from '@blinkbench/engine/circuit';
import { capitalizeText } from '@blinkbench/engine/utilities';
import type { CanvasHighlight } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Text } from '@blinkbench/mobile/components/ui';

import type { Selection } from './selection';
import { usePinText } from './usePinText';

/** Returns how the canvas marks the selection. A pin, and the active end of a wire, are named in a bubble. */
export function useSelectionHighlight(schematic: Schematic, selection: Selection | null): CanvasHighlight | undefined {
  const { formatPin, formatPinRole } = usePinText(schematic);
  const tone = 'selection';
  if (!selection) return undefined;
  if (selection.kind === 'component') return { tone, componentIds: [selection.componentId] };
  if (selection.kind === 'wire') {
    const pinId = schematic.wires.find(({ id }) => id === selection.wireId)?.[selection.end] ?? '';
    return { tone, wireIds: [selection.wireId], pinIds: [pinId], label: capitalizeText(formatPin(pinId)) };
  }
  const role = formatPinRole(selection.pinId);
  const label = (
    <>
      {capitalizeText(formatPin(selection.pinId))}
      {role !== '' && <Text variant="span" className="font-medium text-caption">{` ${role}`}</Text>}
    </>
  );
  return { tone, pinIds: [selection.pinId], label };
}
