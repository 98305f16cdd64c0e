import type { Schematic } from '@blinkbench/engine/circuit';
import type { ProposalLayout } from '@blinkbench/engine/layout';
import { capitalizeText } from '@blinkbench/engine/utilities';
import type { CanvasHighlight } from '@blinkbench/mobile/components/features/circuit-canvas';

import { listSelectedIds, type Selection } from './selection';
import { usePinLabel } from './usePinLabel';
import { usePinText } from './usePinText';

/** Returns how the canvas marks the selection. A pin, and the active end of a wire, are named in a bubble. */
export function useSelectionHighlight(
  schematic: Schematic,
  selection: Selection | null,
  proposal: ProposalLayout | undefined,
): CanvasHighlight | undefined {
  const { formatPin } = usePinText(schematic);
  const renderPinLabel = usePinLabel(schematic);
  const tone = 'selection';
  if (!selection) return undefined;
  if (selection.kind === 'pin') return { tone, pinIds: [selection.pinId], label: renderPinLabel(selection.pinId) };
  if (selection.kind !== 'wire') return { tone, componentIds: listSelectedIds(selection), proposal };
  const pinId = schematic.wires.find(({ id }) => id === selection.wireId)?.[selection.end] ?? '';
  return { tone, wireIds: [selection.wireId], pinIds: [pinId], label: capitalizeText(formatPin(pinId)) };
}
