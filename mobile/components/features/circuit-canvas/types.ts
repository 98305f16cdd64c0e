import type { InputValue, Point, Rect, Schematic } from '@blinkbench/engine/circuit';
import type { ElementIds } from '@blinkbench/engine/layout';
import type { PartState } from '@blinkbench/engine/simulation';
import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';

/** A run, as the canvas sees it. Its identity must not change from frame to frame. */
export interface LiveCircuit {
  /** Calls `listener` after each frame, until the returned function is called. */
  subscribe: (listener: () => void) => () => void;
  /** Must return the same object while the part's state is unchanged. */
  getPartState: (componentId: string) => PartState | undefined;
  getTimeMs: () => number;
  /** Without `inputName`, it sets the part's first input. */
  setInput: (componentId: string, value: InputValue, inputName?: string) => void;
  /** Positive from `fromPin` to `toPin`. With it, the canvas shows current moving along the wires. */
  getWireCurrentMa?: (wireId: string) => number;
}

export type HighlightTone = 'error' | 'warning' | 'hint' | 'probe' | 'selection';

/** The view moves to reveal a highlight whenever its identity changes. */
export interface CanvasHighlight extends ElementIds {
  tone: HighlightTone;
  /** Shown in a bubble at the first component, or else the first pin, or else the first wire. */
  label?: ReactNode;
}

export interface CanvasTouch {
  /** In canvas units. */
  point: Point;
  /** The reach of a fingertip or a mouse pointer at the current scale, in canvas units. */
  radius: number;
}

/** A gesture in progress, which ends with exactly one call to `finish` or `cancel`. */
export interface CanvasInteraction {
  /** `offset` is the distance from the touch-down point, in canvas units. */
  update?: (offset: Point) => void;
  finish: () => void;
  cancel: () => void;
}

export interface CanvasGestureHandlers {
  onTap: (touch: CanvasTouch) => void;
  /** Returns undefined to let the drag pan the view. */
  startDrag?: (touch: CanvasTouch) => CanvasInteraction | undefined;
  startLongPress?: (touch: CanvasTouch) => CanvasInteraction | undefined;
}

export interface CircuitCanvasHandle {
  fitView: () => void;
  /** Returns the region above the bottom panel, in canvas units. */
  getVisibleRect: () => Rect;
  /** Converts from pixels relative to the canvas's top left corner. Returns null outside the visible region. */
  findCanvasPoint: (viewPoint: Point) => Point | null;
}

/** The state of a gesture in progress. It is drawn, but never moves the view. */
export interface CanvasPreview {
  /** The schematic as it would be if the dragged part were dropped now. */
  schematic?: Schematic;
  highlight: CanvasHighlight;
}

export type CanvasPreviewStore = Omit<StoreApi<{ preview?: CanvasPreview }>, 'setState'>;
