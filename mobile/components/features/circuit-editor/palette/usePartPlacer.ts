import {
  addComponent,
  findBoard,
  getPartDefinition,
  type EditResult,
  type PartType,
  type Point,
} from '@blinkbench/engine/circuit';
import { addPlacedPart } from '@blinkbench/engine/wiring';
import type { CircuitCanvasHandle } from '@blinkbench/mobile/components/features/circuit-canvas';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useRef, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { clearPreview, previewPlacement, type PreviewStore } from '../preview.store';
import type { Editor } from '../useEditor';

/** Adds parts from the palette. Its identity is stable, and points are in window coordinates. */
export interface PartPlacer {
  addPart: (type: PartType) => void;
  prepareDrag: () => void;
  updateDrag: (type: PartType, windowPoint: Point) => void;
  /** Adds the part if `windowPoint` is on the canvas. */
  finishDrag: (type: PartType, windowPoint: Point) => void;
  cancelDrag: () => void;
}

export function usePartPlacer(
  { schematic, applyEdit }: Editor,
  previewStore: PreviewStore,
  editorViewRef: RefObject<View | null>,
  canvasRef: RefObject<CircuitCanvasHandle | null>,
): PartPlacer {
  const { t } = useTranslation('circuitEditor');
  const originRef = useRef<Point>({ x: 0, y: 0 });
  const convertToViewPoint = ({ x, y }: Point): Point => ({ x: x - originRef.current.x, y: y - originRef.current.y });

  function addPartAt(type: PartType, windowPoint: Point): EditResult | undefined {
    const center = canvasRef.current?.findCanvasPoint(convertToViewPoint(windowPoint));
    const { width, height } = getPartDefinition(type);
    return center ? addComponent(schematic, type, { x: center.x - width / 2, y: center.y - height / 2 }) : undefined;
  }

  function commitPart(type: PartType, result: EditResult | undefined): void {
    if (!result || !applyEdit(result)) return;
    AccessibilityInfo.announceForAccessibility(t('partAdded', { name: t(`circuit:parts.${type}.name`) }));
    if (type === 'uno' && findBoard(schematic)) showToast({ message: t('circuit:board.multiple') });
  }

  const addPart = useLatestCallback((type: PartType) => commitPart(type, addPlacedPart(schematic, type)));
  const prepareDrag = useLatestCallback(() => {
    editorViewRef.current?.measureInWindow((x, y) => {
      originRef.current = { x, y };
    });
  });
  const updateDrag = useLatestCallback((type: PartType, windowPoint: Point) => {
    const result = addPartAt(type, windowPoint);
    if (result?.ok) previewPlacement(previewStore, result);
    else previewStore.setState({ paletteDrag: { type, point: convertToViewPoint(windowPoint) } }, true);
  });
  const finishDrag = useLatestCallback((type: PartType, windowPoint: Point) =>
    commitPart(type, addPartAt(type, windowPoint)),
  );

  return { addPart, prepareDrag, updateDrag, finishDrag, cancelDrag: () => clearPreview(previewStore) };
}
