import type { Schematic, Size } from '@blinkbench/engine/circuit';
import {
  convertToCanvasPoint,
  convertToCanvasRect,
  findTapTarget,
  getDistanceToRect,
  type CanvasTarget,
} from '@blinkbench/engine/layout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useImperativeHandle, useLayoutEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { createStore, useStore } from 'zustand';

import { CanvasLayers } from './CanvasLayers';
import { Bubbles } from './controls/Bubbles';
import { Magnifier } from './controls/Magnifier';
import { FocusGroup } from './focus/FocusGroup';
import { MeasuredView } from './MeasuredView';
import type {
  CanvasGestureHandlers,
  CanvasHighlight,
  CanvasPreviewStore,
  CircuitCanvasHandle,
  LiveCircuit,
} from './types';
import { useSchematicLayout } from './useSchematicLayout';
import { CanvasGestures } from './viewport/canvas-gestures';
import { getVisibleArea } from './viewport/framing';
import { GestureSurface } from './viewport/GestureSurface';
import { PanButton } from './viewport/PanButton';
import { useAnimatedViewport } from './viewport/useAnimatedViewport';
import { useViewportController } from './viewport/useViewportController';
import { ViewButtons } from './viewport/ViewButtons';

const NO_PREVIEW_STORE: CanvasPreviewStore = createStore(() => ({}));

export interface CircuitCanvasProps {
  schematic: Schematic;
  live?: LiveCircuit;
  highlight?: CanvasHighlight;
  /** Pixels at the bottom that a panel covers. The circuit is framed above them. */
  bottomInset?: number;
  /** Pixels at the right that a side panel covers. */
  rightInset?: number;
  /** Ignores gestures, so that the page scrolls through it. Buttons and knobs still work. */
  isFigure?: boolean;
  /** Icon buttons that join the view buttons at the left edge. Any value but `undefined` reserves their width. */
  tools?: ReactNode;
  onTapTarget?: (target: CanvasTarget | null) => void;
  /** Called when a keyboard or a screen reader activates a part. Its identity should be stable. */
  onActivatePart?: (componentId: string) => void;
  /** The editor's gestures, which replace `onTapTarget`. */
  editGestures?: CanvasGestureHandlers;
  previewStore?: CanvasPreviewStore;
  ref?: Ref<CircuitCanvasHandle>;
}

function CanvasContent({
  size,
  schematic,
  live,
  highlight,
  bottomInset = 0,
  rightInset = 0,
  isFigure = false,
  tools,
  onTapTarget,
  onActivatePart,
  editGestures,
  previewStore = NO_PREVIEW_STORE,
  ref,
}: CircuitCanvasProps & { size: Size }): ReactElement {
  const layout = useSchematicLayout(schematic);
  const isLive = live !== undefined;
  const isEditable = editGestures !== undefined;
  const hasTools = tools !== undefined;
  const framing = { layout, size, bottomInset, rightInset, highlight, isLive, isEditable, isFigure, hasTools };
  const controller = useViewportController(framing);
  const animatedViewport = useAnimatedViewport(controller);
  const bubbleHighlight = useStore(previewStore, ({ preview, hover }) => {
    if (!preview) return hover ?? highlight;
    return preview.highlight.label ? preview.highlight : undefined;
  });

  const gestures = new CanvasGestures(controller);
  useLayoutEffect(() => {
    gestures.setHandlers(
      editGestures ?? { onTap: ({ point, radius }) => onTapTarget?.(findTapTarget(layout, point, radius)) },
    );
  });

  const visibleArea = getVisibleArea(framing);
  useImperativeHandle(ref, () => ({
    fitView: () => controller.fitView(framing),
    getVisibleRect: () => convertToCanvasRect(controller.target, visibleArea),
    findCanvasPoint: (viewPoint) =>
      getDistanceToRect(viewPoint, visibleArea) > 0
        ? null
        : convertToCanvasPoint(controller.store.getState(), viewPoint),
  }));

  return (
    <>
      <FocusGroup className="absolute inset-0" hintClassName="right-3 top-3">
        <GestureSurface gestures={gestures} isEnabled={!isFigure}>
          <CanvasLayers
            {...{ layout, live, highlight, previewStore, controller, animatedViewport, size, onActivatePart }}
          />
        </GestureSurface>
      </FocusGroup>
      <Bubbles
        layout={layout}
        highlight={bubbleHighlight}
        live={live}
        animatedViewport={animatedViewport}
        viewWidth={size.width}
      />
      <ViewButtons controller={controller} framing={framing} tools={tools} />
      <PanButton controller={controller} framing={framing} />
      {isEditable && <Magnifier {...{ layout, previewStore, controller }} viewWidth={size.width} />}
    </>
  );
}

/** Draws a circuit, at rest or live, with pan and zoom. It fills its parent. */
export function CircuitCanvas(props: CircuitCanvasProps): ReactElement {
  const { t } = useTranslation('circuitCanvas');
  return (
    // A browser scrolls an `overflow: hidden` element to show a focused child, which would shift the drawing.
    <MeasuredView role="group" aria-label={t('canvas')} className="flex-1 overflow-hidden bg-canvas web:overflow-clip">
      {(size) => <CanvasContent {...props} size={size} />}
    </MeasuredView>
  );
}
