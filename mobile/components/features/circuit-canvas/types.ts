import type { InputValue, PinId, Point, Rect, Schematic } from '@blinkbench/engine/circuit';
import type { ElementIds, ProposalLayout, WireColor } from '@blinkbench/engine/layout';
import type { PartState } from '@blinkbench/engine/simulation';
import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';

/** A run, as the canvas sees it. Its identity must not change from frame to frame. */
export interface LiveCircuit {
  /** Calls `listener` after each frame, until the returned function is called. */
  subscribe: (listener: () => void) => () => void;
  /** Must return the same object while the part's state is unchanged. */
  getPartState: (componentId: string) => PartState | undefined;
  /** A throttled copy of that state, for text and accessible names. */
  getPartReadout: (componentId: string) => PartState | undefined;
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
  /** A proposed edit. It is drawn over the circuit, and kept in view. */
  proposal?: ProposalLayout;
}

export interface CanvasTouch {
  /** In canvas units. */
  point: Point;
  /** The reach of a fingertip or a mouse pointer at the current scale, in canvas units. */
  radius: number;
  isShiftHeld?: boolean;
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
  /** Follows a mouse with no button down. Null means that it has left or been pressed. */
  onHover?: (touch: CanvasTouch | null) => void;
}

export interface CircuitCanvasHandle {
  fitView: () => void;
  /** Returns the region that no panel covers, in canvas units. */
  getVisibleRect: () => Rect;
  /** Converts from pixels relative to the canvas's top left corner. Returns null outside the visible region. */
  findCanvasPoint: (viewPoint: Point) => Point | null;
}

/** The state of a gesture in progress. It is drawn, but never moves the view. */
interface CanvasPreview {
  /** The schematic as it would be if the dragged part were dropped now. */
  schematic?: Schematic;
  highlight: CanvasHighlight;
}

/** A wire whose free end follows the pointer. Points are in canvas units. */
export interface WireDrag {
  fixedPinId: PinId;
  start: Point;
  end: Point;
  color: WireColor;
  /** The pin that `end` has snapped to, and its name. */
  pinId?: PinId;
  label?: ReactNode;
  /** Set if the drag moves an end of this wire. */
  wireId?: string;
}

export interface CanvasPreviewState {
  preview?: CanvasPreview;
  wireDrag?: WireDrag;
  /** Drawn together with the canvas's highlight. */
  hover?: CanvasHighlight;
}

export type CanvasPreviewStore = Omit<StoreApi<CanvasPreviewState>, 'setState'>;
