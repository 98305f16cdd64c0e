export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** One 0.1 inch hole pitch, in canvas units. */
export const GRID_SIZE = 10;

/** Directions are the part's own: a board pin drives a `digitalInput`. */
export type PinRole =
  | 'supply'
  | 'ground'
  /** A leg without polarity, or a breadboard hole. */
  | 'terminal'
  /** A leg of a switch. */
  | 'contact'
  /** The leg of a polarised part that belongs on the higher voltage. */
  | 'positive'
  | 'negative'
  /** A transistor's base or gate. */
  | 'control'
  | 'digitalInput'
  | 'pwmInput'
  | 'analogInput'
  | 'digitalOutput'
  | 'analogOutput'
  /** An output that is meant for a load, not for a board pin. */
  | 'driverOutput'
  | 'bidirectional'
  | 'i2cData'
  | 'i2cClock'
  | 'serialInput'
  | 'serialOutput';

export interface PinDefinition extends Point {
  role: PinRole;
  /** The key in `circuit:pins` that names the pin. Defaults to the pin's name. */
  textKey?: string;
}

/** The position of an animated detail. With a pitch, it is the first cell of a grid. */
export interface Anchor extends Point, Partial<Size> {
  radius?: number;
  pitchX?: number;
  pitchY?: number;
  columnCount?: number;
  rowCount?: number;
}

/** The unrotated drawing. */
export interface PartGeometry extends Size {
  /** The solid region, without the legs. */
  body: Rect;
  pins: Record<string, PinDefinition>;
  anchors: Record<string, Anchor>;
}

/** Places pins one hole pitch apart, from `x`, `y` to the right. */
export function createPinRow(x: number, y: number, roles: Record<string, PinRole>): Record<string, PinDefinition> {
  return Object.fromEntries(
    Object.entries(roles).map(([name, role], index) => [name, { x: x + index * GRID_SIZE, y, role }]),
  );
}

/** Places pins one hole pitch apart, from `x`, `y` downwards. */
export function createPinColumn(x: number, y: number, roles: Record<string, PinRole>): Record<string, PinDefinition> {
  return Object.fromEntries(
    Object.entries(roles).map(([name, role], index) => [name, { x, y: y + index * GRID_SIZE, role }]),
  );
}

/** Lists names such as `d0` to `d7`. */
export function listNumberedNames(prefix: string, first: number, last: number): string[] {
  return Array.from({ length: last - first + 1 }, (_, index) => `${prefix}${first + index}`);
}

/** Maps each of `names` to `value`. */
export function assignToAll<const Value>(names: readonly string[], value: Value): Record<string, Value> {
  return Object.fromEntries(names.map((name) => [name, value]));
}

export function createAnchors(names: readonly string[], getAnchor: (index: number) => Anchor): Record<string, Anchor> {
  return Object.fromEntries(names.map((name, index) => [name, getAnchor(index)]));
}
