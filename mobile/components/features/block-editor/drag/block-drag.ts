import {
  BLOCK_DEFINITIONS,
  listBlocks,
  type Block,
  type InsertionPoint,
  type SlotReference,
} from '@blinkbench/engine/blocks';
import type { Point } from '@blinkbench/engine/circuit';
import { getDistanceToRect } from '@blinkbench/engine/layout';
import { clampNumber } from '@blinkbench/engine/utilities';
import { playLightHaptic } from '@blinkbench/mobile/src/lib/haptics';
import { LIST_PADDING } from '@blinkbench/mobile/src/lib/list/list-layout';
import { ViewRegistry } from '@blinkbench/mobile/src/lib/view-registry';
import type { View } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { createStore } from 'zustand';

import { getIndent } from '../blocks/block-appearance';
import type { BlockViewStore, DropTarget } from '../blocks/block-view.store';
import type { ProgramViewport } from '../program/useProgramViewport';
import { findNearestGap } from '../program/row-layout';

const AUTO_SCROLL_ZONE_HEIGHT = 48;
const MAX_AUTO_SCROLL_PER_FRAME = 14;
const SLOT_SNAP_DISTANCE = 28;
const TAP_TOLERANCE = 8;

interface DragSession {
  block: Block;
  blockIds: ReadonlySet<string>;
  store: BlockViewStore;
  /** The pointer's position within the block. */
  grabOffset: Point;
  startPoint: Point;
  /** Measured once, since reading them after each move would force a layout. */
  editorBounds: DOMRect;
  listBounds: DOMRect;
  pointer: Point;
  hasMoved: boolean;
  target: DropTarget | null;
  indicatedPoint?: InsertionPoint;
}

function getAutoScrollDistance(pointerY: number, bounds: DOMRect): number {
  const zoneHeight = Math.min(AUTO_SCROLL_ZONE_HEIGHT, bounds.height / 5);
  const getPenetration = (distanceToEdge: number): number => clampNumber(1 - distanceToEdge / zoneHeight, 0, 1);
  return (getPenetration(bounds.bottom - pointerY) - getPenetration(pointerY - bounds.top)) * MAX_AUTO_SCROLL_PER_FRAME;
}

/** A new block must reach the list itself. A block of the program may overshoot it while the list scrolls. */
function isPointerOverList({ block, pointer, listBounds }: DragSession): boolean {
  return getDistanceToRect(block.id === '' ? pointer : { x: pointer.x, y: listBounds.top }, listBounds) === 0;
}

/** Tracks one block from the palette or the program to where it is dropped. Points are in window coordinates. */
export class BlockDrag {
  readonly previewPosition = makeMutable<Point>({ x: 0, y: 0 });
  /** Null while the block is not over a gap. */
  readonly indicatorPosition = makeMutable<Point | null>(null);
  readonly draggedBlock = createStore<Block | null>(() => null);
  /** The slots that take a value block. */
  readonly slotViews = new ViewRegistry<SlotReference>();

  private editorView: View | null = null;
  private session: DragSession | null = null;
  private frameRequest = 0;

  constructor(private readonly viewport: ProgramViewport) {}

  attachEditorView(view: View | null): void {
    this.editorView = view;
  }

  isActive(): boolean {
    return this.session !== null;
  }

  startDrag(store: BlockViewStore, block: Block, startPoint: Point, grabOffset: Point): void {
    const editorBounds = this.editorView?.getBoundingClientRect();
    const listBounds = this.viewport.getBounds();
    if (!editorBounds || !listBounds) return;
    // A list that is shorter than its view is not measured after an edit.
    this.viewport.layout.measureRows();
    const blockIds = new Set(listBlocks([block]).map(({ id }) => id));
    this.session = {
      block,
      blockIds,
      store,
      grabOffset,
      startPoint,
      editorBounds,
      listBounds,
      pointer: startPoint,
      hasMoved: false,
      target: null,
    };
    // Unmounting the dragged row would end its gesture.
    this.viewport.retainRows(true);
    this.movePointer(startPoint);
    this.draggedBlock.setState(block, true);
    store.setState({ draggedBlockIds: blockIds });
    playLightHaptic();
  }

  movePointer(pointer: Point): void {
    const { session } = this;
    if (!session) return;
    const { startPoint, grabOffset, editorBounds } = session;
    session.pointer = pointer;
    session.hasMoved ||= Math.hypot(pointer.x - startPoint.x, pointer.y - startPoint.y) > TAP_TOLERANCE;
    this.previewPosition.set({
      x: pointer.x - grabOffset.x - editorBounds.left,
      y: pointer.y - grabOffset.y - editorBounds.top,
    });
    if (!session.hasMoved) return;
    this.updateTarget(session);
    this.scheduleAutoScroll(session);
  }

  /** Drops the block. A block that was held and released without moving counts as tapped. */
  finishDrag(onTap: () => void): void {
    const { session } = this;
    this.cancelDrag();
    if (session?.target) session.store.getState().handlers.onDrop?.(session.block, session.target);
    else if (session && !session.hasMoved) onTap();
  }

  cancelDrag(): void {
    cancelAnimationFrame(this.frameRequest);
    this.session?.store.setState({ draggedBlockIds: undefined, dropSlot: undefined });
    this.draggedBlock.setState(null);
    this.indicatorPosition.set(null);
    this.viewport.retainRows(false);
    this.session = null;
  }

  private updateTarget(session: DragSession): void {
    const { editorBounds, listBounds } = session;
    const isOverList = isPointerOverList(session);
    if (BLOCK_DEFINITIONS[session.block.type].shape === 'value') {
      const slot = isOverList ? this.findNearestSlot(session.pointer) : undefined;
      session.target = slot ? { slot } : null;
      if (slot !== session.store.getState().dropSlot) session.store.setState({ dropSlot: slot });
      return;
    }
    const contentTop = listBounds.top - this.viewport.getScrollOffset();
    const pointerY = clampNumber(session.pointer.y, listBounds.top, listBounds.bottom);
    const gap = isOverList ? findNearestGap(this.viewport.layout, pointerY - contentTop, session.blockIds) : null;
    session.target = isOverList ? { point: gap?.point ?? null } : null;
    if (gap?.point === session.indicatedPoint) return;
    session.indicatedPoint = gap?.point;
    if (!gap) return this.indicatorPosition.set(null);
    const x = listBounds.left + LIST_PADDING + getIndent(gap.depth);
    this.indicatorPosition.set({ x: x - editorBounds.left, y: contentTop + gap.offset - editorBounds.top });
  }

  /** Of nested slots under `pointer`, the innermost wins. */
  private findNearestSlot(pointer: Point): SlotReference | undefined {
    const candidates = this.slotViews
      .measureViews()
      .map(({ key, bounds }) => ({ slot: key, distance: getDistanceToRect(pointer, bounds), width: bounds.width }))
      .filter(({ distance }) => distance <= SLOT_SNAP_DISTANCE);
    return candidates.sort((first, second) => first.distance - second.distance || first.width - second.width)[0]?.slot;
  }

  /** Scrolls on the next frame if the pointer is near an edge. That moves the pointer over the list, and so repeats. */
  private scheduleAutoScroll(session: DragSession): void {
    cancelAnimationFrame(this.frameRequest);
    const distance = Math.round(getAutoScrollDistance(session.pointer.y, session.listBounds));
    if (distance === 0 || !isPointerOverList(session)) return;
    this.frameRequest = requestAnimationFrame(() => {
      this.viewport.scrollBy(distance);
      this.movePointer(session.pointer);
    });
  }
}
