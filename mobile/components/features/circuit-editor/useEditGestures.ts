import { getDistance, moveComponent, snapPointToGrid, type Point } from '@blinkbench/engine/circuit';
import {
  findDraggedComponent,
  findLongPressTarget,
  findNearestPin,
  findTapTarget,
  getFitScale,
  isBoardType,
  listTargetIds,
} from '@blinkbench/engine/layout';
import type {
  CanvasGestureHandlers,
  CanvasInteraction,
  CanvasTouch,
  CircuitCanvasHandle,
} from '@blinkbench/mobile/components/features/circuit-canvas';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { playLightHaptic } from '@blinkbench/mobile/src/lib/haptics';
import type { RefObject } from 'react';
import useLatestCallback from 'use-latest-callback';

import { clearPreview, previewPlacement, type PreviewStore } from './preview.store';
import type { Selection } from './selection';
import type { Editor } from './useEditor';

/** Returns what a tap, a drag and a long press do to the schematic. `onTap` is called for every tap. */
export function useEditGestures(
  editor: Editor,
  selection: Selection | null,
  previewStore: PreviewStore,
  canvasRef: RefObject<CircuitCanvasHandle | null>,
  onTap: () => void,
): CanvasGestureHandlers {
  const { t } = useTranslation('circuitEditor');
  const { layout, schematic } = editor;
  const cancel = (): void => clearPreview(previewStore);

  function findSelection(point: Point, radius: number): Selection | null {
    const target = findTapTarget(layout, point, radius);
    if (target?.kind !== 'wire') return target;
    const points = layout.routes.get(target.wireId)?.points ?? [point];
    const isNearerToStart = getDistance(point, points[0]) < getDistance(point, points[points.length - 1]);
    return { ...target, end: isNearerToStart ? 'fromPin' : 'toPin', isNew: false };
  }

  function isLargerThanView(): boolean {
    const visibleRect = canvasRef.current?.getVisibleRect();
    return Boolean(visibleRect && layout.bounds && getFitScale(layout.bounds, visibleRect) < 1);
  }

  const handleTap = useLatestCallback(({ point, radius }: CanvasTouch): void => {
    onTap();
    const tapped = findSelection(point, radius);
    if (tapped) playLightHaptic();
    if (selection?.kind !== 'pin') return editor.setSelection(tapped);
    const pinId = findNearestPin(layout, point, radius);
    if (pinId && pinId !== selection.pinId) return editor.connectPins(selection.pinId, pinId);
    // A tap on the first pin or on empty canvas cancels the wire. A near miss does not.
    if (pinId || !tapped) editor.setSelection(null);
  });

  const startDrag = useLatestCallback(({ point, radius }: CanvasTouch): CanvasInteraction | undefined => {
    const component = findDraggedComponent(layout, point, radius);
    if (!component) return undefined;
    // Where the view crops the circuit, its boards leave little background to pan by.
    const isSelected = selection?.kind === 'component' && selection.componentId === component.id;
    if (!isSelected && isBoardType(component.type) && isLargerThanView()) return undefined;
    let position: Point = component;
    return {
      update(offset) {
        position = snapPointToGrid({ x: component.x + offset.x, y: component.y + offset.y });
        previewPlacement(previewStore, moveComponent(schematic, component.id, position), component.id);
      },
      finish() {
        if (getDistance(position, component) > 0) editor.applyEdit(moveComponent(schematic, component.id, position));
        cancel();
      },
      cancel,
    };
  });

  // The deletion waits for the release, so that holding a part and then dragging it is safe.
  const startLongPress = useLatestCallback(({ point, radius }: CanvasTouch): CanvasInteraction | undefined => {
    const target = findLongPressTarget(layout, point, radius);
    if (!target || selection?.kind === 'pin') return undefined;
    playLightHaptic();
    previewStore.setState({
      preview: { highlight: { tone: 'error', label: t('releaseToDelete'), ...listTargetIds(target) } },
    });
    return {
      finish() {
        editor.deleteTarget(target);
        cancel();
      },
      cancel,
    };
  });

  return { onTap: handleTap, startDrag, startLongPress };
}
