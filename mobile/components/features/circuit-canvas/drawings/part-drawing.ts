import type {
  Anchor,
  BandColor,
  PartDefinition,
  PartProps,
  PartState,
  PartType,
  Point,
  Rect,
} from '@blinkbench/engine/circuit';
import { expandRect } from '@blinkbench/engine/layout';
import type { IconName } from '@blinkbench/mobile/components/ui';
import type { ReactElement, ReactNode } from 'react';

/** A view transform about the centre of a sprite, and its opacity. */
export interface Pose extends Point {
  angleDegrees: number;
  scale: number;
  opacity: number;
}

/** Something that a run moves, lights or redraws. Each has a small `Svg` of its own. */
export interface Sprite<State = PartState> {
  rect: Rect;
  /** Drawn once. */
  content?: ReactElement;
  /** Drawn again whenever the part's state changes. */
  renderContent?: (state: State) => ReactNode;
  getPose?: (state: State, timeMs: number) => Partial<Pose>;
  /** Turns the sprite continuously, in virtual time. */
  getTurnsPerSecond?: (state: State) => number;
  /** Whether a new pose is reached gradually. */
  hasInertia?: boolean;
  /** Whether it is hidden outside a run, as a light is. */
  isLiveOnly?: boolean;
}

/** The region that a finger operates on the canvas. */
export interface PartControl {
  kind: 'button' | 'knob' | 'dial' | 'stick';
  rect: Rect;
}

/** What a tap enlarges during a run. */
export interface CloseUp {
  rect: Rect;
  /** Replaces the part's own drawing. */
  content?: ReactElement;
  /** In the order of the keys of the part's first input. */
  keyRects?: readonly Rect[];
}

/** By key in `circuitCanvas:states`. */
export type StateWords = Record<string, string>;

/** All coordinates are canvas units from the top left corner of the unrotated part. */
export interface PartDrawing<State = PartState> {
  body: ReactElement;
  sprites?: readonly Sprite<State>[];
  /** What a display shows on its icon. */
  sample?: ReactElement;
  /** The colour code of the part's value. */
  bands?: readonly BandColor[];
  control?: PartControl;
  closeUp?: CloseUp;
  /** The ends of the slider for an input without a physical unit. */
  sliderIcons?: [IconName, IconName];
  /** The state for screen readers, where there is no readout. */
  describeState?: (state: State, words: StateWords) => string | undefined;
}

export type DrawingFactory<Type extends PartType> = (
  definition: PartDefinition,
  props: PartProps<Type>,
) => PartDrawing<PartState<Type>>;

export function getSquareAround({ x, y }: Point, radius: number): Rect {
  return expandRect({ x, y, width: 0, height: 0 }, radius);
}

export function getAnchorRect({ x, y, width = 0, height = 0 }: Anchor): Rect {
  return { x, y, width, height };
}

/** Lists the cells of a grid in reading order. */
export function listGridCells(anchor: Anchor): Rect[] {
  const { x, y, pitchX = 0, pitchY = 0, columnCount = 1, rowCount = 1 } = anchor;
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    ...getAnchorRect(anchor),
    x: x + pitchX * (index % columnCount),
    y: y + pitchY * Math.floor(index / columnCount),
  }));
}
