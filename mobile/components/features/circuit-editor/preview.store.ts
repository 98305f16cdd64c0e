import type { EditResult, PartType, Point } from '@blinkbench/engine/circuit';
import type { CanvasPreviewState } from '@blinkbench/mobile/components/features/circuit-canvas';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface PreviewState extends CanvasPreviewState {
  /** A part that is dragged out of the palette and has not reached the canvas. `point` is in the editor's pixels. */
  paletteDrag?: { type: PartType; point: Point };
}

/** The state of the gesture in progress. It is outside React, so that each step renders only its subscribers. */
export type PreviewStore = StoreApi<PreviewState>;

export function createPreviewStore(): PreviewStore {
  return createStore<PreviewState>(() => ({}));
}

/** Shows the outcome of `result` with the moved or added parts outlined, unless they are already shown there. */
export function previewPlacement(store: PreviewStore, result: EditResult, movedIds?: readonly string[]): void {
  if (!result.ok) return;
  const componentIds = movedIds ?? [result.createdId ?? ''];
  const [shown, placed] = [store.getState().preview?.schematic, result.schematic].map((schematic) =>
    schematic?.components.find((component) => component.id === componentIds[0]),
  );
  if (shown && shown.x === placed?.x && shown.y === placed.y) return;
  store.setState({ preview: { schematic: result.schematic, highlight: { tone: 'selection', componentIds } } }, true);
}

export function clearPreview(store: PreviewStore): void {
  store.setState({}, true);
}
