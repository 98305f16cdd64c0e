import { IO_PIN_NAMES, moveWireEnd, type PinId, type Wire } from '@blinkbench/engine/circuit';
import { findNearestPin, findTapTarget, locatePin, type SchematicLayout } from '@blinkbench/engine/layout';
import type { CanvasInteraction, CanvasTouch } from '@blinkbench/mobile/components/features/circuit-canvas';
import type { ReactNode } from 'react';

import { clearPreview, type PreviewStore } from '../preview.store';
import { listSelectedIds, type Selection } from '../selection';
import type { Editor } from '../useEditor';

interface WireDragOrigin {
  pinId: PinId;
  /** The wire whose end leaves the pin. Without it, the drag draws a new wire. */
  wire?: Wire;
}

interface WireDragContext {
  editor: Editor;
  previewStore: PreviewStore;
  renderPinLabel: (pinId: PinId) => ReactNode;
}

/** Returns undefined if a drag from `touch` moves a part or pans instead. */
export function findWireDragOrigin(
  layout: SchematicLayout,
  selection: Selection | null,
  { point, radius }: CanvasTouch,
): WireDragOrigin | undefined {
  const target = findTapTarget(layout, point, radius);
  const location = target?.kind === 'pin' && locatePin(layout.schematic, target.pinId);
  if (!location || selection?.kind === 'group') return undefined;
  const { pinId } = target;
  const isHole = location.component.type === 'breadboard';
  // Holes cover a breadboard, which must still move while it is selected, and pan while a wire waits for a tap.
  const isAwaitingTap = selection?.kind === 'pin' && selection.pinId !== pinId;
  if (isHole && (isAwaitingTap || listSelectedIds(selection).includes(location.component.id))) return undefined;

  const wires = layout.schematic.wires.filter(
    ({ id, fromPin, toPin }) => (fromPin === pinId || toPin === pinId) && layout.routes.get(id)?.points.length !== 1,
  );
  const selectedWire = wires.find(
    ({ id }) => selection?.kind === 'wire' && !selection.isNew && selection.wireId === id,
  );
  // A leg or a power pin often takes a second wire, whereas a hole or an I/O pin rarely does.
  const isSingleWirePin = isHole || (location.component.type === 'uno' && IO_PIN_NAMES.includes(location.pinName));
  return { pinId, wire: selectedWire ?? (isSingleWirePin ? wires.at(-1) : undefined) };
}

/** Released away from any pin, a moved end returns, and a new wire waits for a tap on its second pin. */
export function startWireDrag(
  { editor, previewStore, renderPinLabel }: WireDragContext,
  { pinId: originPinId, wire }: WireDragOrigin,
  touch: CanvasTouch,
): CanvasInteraction {
  const { layout, schematic } = editor;
  const movedEnd = wire?.fromPin === originPinId ? 'fromPin' : 'toPin';
  const fixedPinId = wire ? wire[movedEnd === 'fromPin' ? 'toPin' : 'fromPin'] : originPinId;
  const start = locatePin(schematic, fixedPinId)?.position ?? touch.point;
  const color = (wire && layout.wireColors.get(wire.id)) ?? 'violet';
  editor.setSelection(null);

  return {
    update(offset) {
      const point = { x: touch.point.x + offset.x, y: touch.point.y + offset.y };
      const nearestPinId = findNearestPin(layout, point, touch.radius);
      const pinId = nearestPinId === fixedPinId ? undefined : nearestPinId;
      if (pinId && pinId === previewStore.getState().wireDrag?.pinId) return;
      const end = (pinId && locatePin(schematic, pinId)?.position) || point;
      const label = pinId && renderPinLabel(pinId);
      previewStore.setState({ wireDrag: { fixedPinId, start, end, color, pinId, label, wireId: wire?.id } }, true);
    },
    finish() {
      const pinId = previewStore.getState().wireDrag?.pinId;
      clearPreview(previewStore);
      if (wire) {
        if (pinId && pinId !== originPinId) editor.applyEdit(moveWireEnd(schematic, wire.id, movedEnd, pinId));
        editor.setSelection({ kind: 'wire', wireId: wire.id, end: movedEnd, isNew: false });
      } else if (pinId) {
        editor.connectPins(fixedPinId, pinId);
      } else {
        editor.setSelection({ kind: 'pin', pinId: fixedPinId });
      }
    },
    cancel: () => clearPreview(previewStore),
  };
}
