import { getDistance, getNet, moveComponents, snapPointToGrid, type Point } from '@blinkbench/engine/circuit';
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

import { clearPreview, previewPlacement, type PreviewStore } from '../preview.store';
import { listSelectedIds, toggleSelectedPart, type Selection } from '../selection';
import type { Editor } from '../useEditor';
import { usePinLabel } from '../usePinLabel';
import { findWireDragOrigin, startWireDrag } from './wire-drag';

/** Returns what each gesture does to the schematic. `onTap` is called for every tap, and when a wire is dragged. */
export function useEditGestures(
  editor: Editor,
  selection: Selection | null,
  previewStore: PreviewStore,
  canvasRef: RefObject<CircuitCanvasHandle | null>,
  onTap: () => void,
): CanvasGestureHandlers {
  const { t } = useTranslation('circuitEditor');
  const { layout, schematic } = editor;
  const renderPinLabel = usePinLabel(schematic);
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

  const handleTap = useLatestCallback(({ point, radius, isShiftHeld }: CanvasTouch): void => {
    onTap();
    const tapped = findSelection(point, radius);
    if (tapped) playLightHaptic();
    if (isShiftHeld || (selection?.kind === 'group' && selection.isTapToggling)) {
      const component = findDraggedComponent(layout, point, radius);
      return component && editor.setSelection(toggleSelectedPart(selection, component.id));
    }
    if (selection?.kind !== 'pin') return editor.setSelection(tapped);
    const pinId = findNearestPin(layout, point, radius);
    if (pinId && pinId !== selection.pinId) return editor.connectPins(selection.pinId, pinId);
    // A tap on the first pin or on empty canvas cancels the wire. A tap near another pin does not.
    if (pinId || !tapped) editor.setSelection(null);
  });

  function startPartDrag({ point, radius }: CanvasTouch): CanvasInteraction | undefined {
    const component = findDraggedComponent(layout, point, radius);
    if (!component) return undefined;
    const isSelected = listSelectedIds(selection).includes(component.id);
    // Where the view crops the circuit, its boards leave little background to pan by.
    if (!isSelected && isBoardType(component.type) && isLargerThanView()) return undefined;
    const componentIds = isSelected ? listSelectedIds(selection) : [component.id];
    let gridOffset: Point | undefined;
    return {
      update(offset) {
        const nextOffset = snapPointToGrid(offset);
        if (gridOffset && getDistance(gridOffset, nextOffset) === 0) return;
        gridOffset = nextOffset;
        previewPlacement(previewStore, moveComponents(schematic, componentIds, gridOffset), componentIds);
      },
      finish() {
        if (gridOffset && (gridOffset.x !== 0 || gridOffset.y !== 0)) {
          editor.applyEdit(moveComponents(schematic, componentIds, gridOffset));
        }
        cancel();
      },
      cancel,
    };
  }

  const startDrag = useLatestCallback((touch: CanvasTouch): CanvasInteraction | undefined => {
    const origin = findWireDragOrigin(layout, selection, touch);
    if (!origin) return startPartDrag(touch);
    onTap();
    return startWireDrag({ editor, previewStore, renderPinLabel }, origin, touch);
  });

  // The deletion waits for the release, so that holding a part and then dragging it is safe.
  const startLongPress = useLatestCallback(({ point, radius }: CanvasTouch): CanvasInteraction | undefined => {
    const target = findLongPressTarget(layout, point, radius);
    if (!target || selection?.kind === 'pin' || selection?.kind === 'group') return undefined;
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

  const handleHover = useLatestCallback((touch: CanvasTouch | null): void => {
    const target = touch && findTapTarget(layout, touch.point, touch.radius);
    const pinId = target?.kind === 'pin' ? target.pinId : undefined;
    if (pinId === previewStore.getState().hover?.pinIds?.[0]) return;
    if (!pinId) return previewStore.setState({ hover: undefined });
    const { pinIds, links } = getNet(layout.netlist, pinId);
    const wireIds = links.flatMap(({ wireId }) => wireId ?? []);
    const label = renderPinLabel(pinId);
    previewStore.setState({ hover: { tone: 'hint', pinIds: [...new Set([pinId, ...pinIds])], wireIds, label } });
  });

  return { onTap: handleTap, startDrag, startLongPress, onHover: handleHover };
}
