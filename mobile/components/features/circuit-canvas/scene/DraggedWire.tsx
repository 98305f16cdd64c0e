import { getDistance, GRID_SIZE } from '@blinkbench/engine/circuit';
import { expandRect, getEnclosingRect, listStripRects, type SchematicLayout } from '@blinkbench/engine/layout';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { WIRE_MATERIALS } from '../drawings/materials';
import { Stroke } from '../drawings/primitives';
import { SvgRegion } from '../sprites/SvgRegion';
import type { CanvasPreviewStore, WireDrag } from '../types';
import { HighlightMarks } from './HighlightMarks';

const MAX_SAG = 3 * GRID_SIZE;

/** A slack wire from its fixed end to the pointer, and the mark of the pin that it would end on. */
export function DraggedWire({ layout, drag }: { layout: SchematicLayout; drag: WireDrag }): ReactElement {
  const { start, end, color, pinId } = drag;
  const sag = Math.min(getDistance(start, end) / 4, MAX_SAG);
  const pathData = `M${start.x} ${start.y}Q${(start.x + end.x) / 2} ${(start.y + end.y) / 2 + sag} ${end.x} ${end.y}`;
  return (
    <>
      <Stroke d={pathData} stroke={WIRE_MATERIALS[color].edge} strokeWidth={4.8} />
      <Stroke d={pathData} stroke={WIRE_MATERIALS[color].fill} strokeWidth={3.2} />
      {pinId !== undefined && <HighlightMarks layout={layout} highlight={{ tone: 'selection', pinIds: [pinId] }} />}
    </>
  );
}

/** Redraws only the region of the dragged wire. */
export function WireDragLayer({
  layout,
  previewStore,
}: {
  layout: SchematicLayout;
  previewStore: CanvasPreviewStore;
}): ReactElement | null {
  const drag = useStore(previewStore, ({ wireDrag }) => wireDrag);
  if (!drag) return null;
  const strips = listStripRects(layout.schematic, drag.pinId ? [drag.pinId] : []);
  return (
    <SvgRegion rect={expandRect(getEnclosingRect([drag.start, drag.end, ...strips]), MAX_SAG)}>
      <DraggedWire layout={layout} drag={drag} />
    </SvgRegion>
  );
}
