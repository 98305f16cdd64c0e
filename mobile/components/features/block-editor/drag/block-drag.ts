import { BLOCK_DEFINITIONS, listBlocks, type Block, type SlotReference } from '@blinkbench/engine/blocks';
import type { Point } from '@blinkbench/engine/circuit';
import { clampNumber } from '@blinkbench/engine/utilities';
import { playLightHaptic } from '@blinkbench/mobile/src/lib/haptics';
import { Animated, type View } from 'react-native';
import { createStore } from 'zustand';

import { getIndent } from '../blocks/block-appearance';
import type { BlockViewStore, DropTarget } from '../blocks/block-view.store';
import type { ProgramViewport } from '../program/program-viewport';
import { LIST_PADDING } from '../program/row-layout';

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
  startScrollOffset: number;
  pointer: Point;
  hasMoved: boolean;
  target: DropTarget | null;
}

function getDistanceToRect({ x, y }: Point, rect: DOMRect): number {
  return Math.hypot(Math.max(rect.left - x, 0, x - rect.right), Math.max(rect.top - y, 0, y - rect.bottom));
}

function getAutoScrollDistance(pointerY: number, bounds: DOMRect): number {
  const zoneHeight = Math.min(AUTO_SCROLL_ZONE_HEIGHT, bounds.height / 5);
  const getPenetration = (distanceToEdge: number): number => clampNumber(1 - distanceToEdge / zoneHeight, 0, 1);
  return (getPenetration(bounds.bottom - pointerY) - getPenetration(pointerY - bounds.top)) * MAX_AUTO_SCROLL_PER_FRAME;
}

/** Tracks one block from the palette or the program to where it is dropped. Points are in window coordinates. */
export class BlockDrag {
  readonly ghostPosition = new Animated.ValueXY();
  readonly indicatorPosition = new Animated.ValueXY();
  readonly overlay = createStore<{ block: Block | null; hasIndicator: boolean }>(() => ({
    block: null,
    hasIndicator: false,
  }));

  private readonly slotViews = new Map<View, SlotReference>();
  private editorView: View | null = null;
  private session: DragSession | null = null;
  private frameRequest = 0;

  constructor(readonly viewport: ProgramViewport) {}

  attachEditorView(view: View | null): void {
    this.editorView = view;
  }

  /** Makes a slot a drop target until the returned function is called. */
  registerSlot(view: View, slot: SlotReference): () => void {
    this.slotViews.set(view, slot);
    return () => void this.slotViews.delete(view);
  }

  isActive(): boolean {
    return this.session !== null;
  }

  startDrag(store: BlockViewStore, block: Block, startPoint: Point, grabOffset: Point): void {
    const blockIds = new Set(listBlocks([block]).map(({ id }) => id));
    this.session = {
      block,
      blockIds,
      store,
      grabOffset,
      startPoint,
      startScrollOffset: this.viewport.getScrollOffset(),
      pointer: startPoint,
      hasMoved: false,
      target: null,
    };
    this.movePointer(startPoint);
    this.overlay.setState({ block });
    store.setState({ draggedBlockIds: blockIds });
    playLightHaptic();
    this.scheduleAutoScroll();
  }

  movePointer(pointer: Point): void {
    const { session } = this;
    const origin = this.editorView?.getBoundingClientRect();
    if (!session || !origin) return;
    const { startPoint, grabOffset } = session;
    session.pointer = pointer;
    session.hasMoved ||= Math.hypot(pointer.x - startPoint.x, pointer.y - startPoint.y) > TAP_TOLERANCE;
    this.ghostPosition.setValue({
      x: pointer.x - grabOffset.x - origin.left,
      y: pointer.y - grabOffset.y - origin.top,
    });
    if (session.hasMoved) this.updateTarget(session, origin);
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
    this.session?.store.setState({ draggedBlockIds: undefined, draggedPageCount: 0, dropSlot: undefined });
    this.overlay.setState({ block: null, hasIndicator: false });
    this.session = null;
  }

  /** A new block must reach the list itself. A block of the program may overshoot it while the list scrolls. */
  private isOverList({ block, pointer }: DragSession, bounds: DOMRect): boolean {
    return getDistanceToRect(block.id === '' ? pointer : { x: pointer.x, y: bounds.top }, bounds) === 0;
  }

  private updateTarget(session: DragSession, origin: DOMRect): void {
    const bounds = this.viewport.getBounds();
    if (!bounds) return;
    const isOverList = this.isOverList(session, bounds);
    if (BLOCK_DEFINITIONS[session.block.type].shape === 'value') {
      const slot = isOverList ? this.findNearestSlot(session.pointer) : undefined;
      session.target = slot ? { slot } : null;
      if (slot !== session.store.getState().dropSlot) session.store.setState({ dropSlot: slot });
      return;
    }
    const contentTop = bounds.top - this.viewport.getScrollOffset();
    const pointerY = clampNumber(session.pointer.y, bounds.top, bounds.bottom);
    const gap = isOverList ? this.viewport.layout.findNearestGap(pointerY - contentTop, session.blockIds) : null;
    session.target = isOverList ? { point: gap?.point ?? null } : null;
    this.overlay.setState({ hasIndicator: gap !== null });
    if (!gap) return;
    const x = bounds.left + LIST_PADDING + getIndent(gap.depth);
    this.indicatorPosition.setValue({ x: x - origin.left, y: contentTop + gap.offset - origin.top });
  }

  /** Of nested slots under `pointer`, the innermost wins. */
  private findNearestSlot(pointer: Point): SlotReference | undefined {
    const candidates = Array.from(this.slotViews, ([view, slot]) => {
      const rect = view.getBoundingClientRect();
      return { slot, distance: getDistanceToRect(pointer, rect), width: rect.width };
    }).filter(({ distance }) => distance <= SLOT_SNAP_DISTANCE);
    return candidates.sort((first, second) => first.distance - second.distance || first.width - second.width)[0]?.slot;
  }

  private scheduleAutoScroll(): void {
    this.frameRequest = requestAnimationFrame(() => {
      const { session } = this;
      const bounds = this.viewport.getBounds();
      if (!session || !bounds) return;
      const distance = Math.round(getAutoScrollDistance(session.pointer.y, bounds));
      if (distance !== 0 && session.hasMoved && this.isOverList(session, bounds)) {
        this.viewport.scrollBy(distance);
        this.movePointer(session.pointer);
        const scrolledDistance = Math.abs(this.viewport.getScrollOffset() - session.startScrollOffset);
        const draggedPageCount = Math.floor(scrolledDistance / bounds.height);
        if (draggedPageCount !== session.store.getState().draggedPageCount)
          session.store.setState({ draggedPageCount });
      }
      this.scheduleAutoScroll();
    });
  }
}
