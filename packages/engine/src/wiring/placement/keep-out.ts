import {
  createPinId,
  getComponentDefinition,
  getPinPosition,
  GRID_SIZE,
  isBoardType,
  snapToGrid,
  type Component,
  type Point,
  type Rect,
} from '../../circuit';
import { getEnclosingRect, getOutlineBounds } from '../../layout';
import { getPinDirection, getPinExitPoint } from '../../layout/part-shapes';
import type { CircuitPlan, PlannedNet } from '../planning/circuit-plan';

/** Two facing parts each contribute half of the track that a wire between them needs. */
const MARGIN_PER_WIRE = GRID_SIZE / 2;
/** Wires pass every side of a board, and more are added later. */
const MIN_BOARD_WIRE_COUNT = 4;

export interface MemberPin {
  component: Component;
  name: string;
  net: PlannedNet;
  position: Point;
  /** Whether the net leads to a part other than the members. */
  isExternal: boolean;
}

export function listMemberPins(plan: CircuitPlan, members: readonly Component[]): MemberPin[] {
  const memberIds = members.map(({ id }) => id);
  return members
    .filter(({ type }) => type !== 'breadboard')
    .flatMap((component) =>
      Object.keys(getComponentDefinition(component).pins).map((name) => {
        const net = plan.getNet(createPinId(component.id, name));
        const isExternal = net.some((pin) => !memberIds.includes(pin.component.id));
        return { component, name, net, position: getPinPosition(component, name), isExternal };
      }),
    );
}

/** Returns the outline of `members` with space on each side for the wires that leave there, on the grid. */
export function getKeepOut(plan: CircuitPlan, members: readonly Component[]): Rect {
  const pins = listMemberPins(plan, members).filter(({ isExternal }) => isExternal);
  const directions = pins.map(({ component, name }) => getPinDirection(component, name));
  const isBoard = isBoardType(members[0].type);
  const countWires = (axis: keyof Point, sign: number): number =>
    new Set(pins.filter((_, index) => directions[index][axis] === sign).map(({ net }) => net)).size;
  // Most parts lie above the board, so wires from their top and from its bottom also pass a side.
  const wrappingCount = countWires('y', isBoard ? 1 : -1);
  const getMargin = (axis: keyof Point, sign: number): number => {
    const wireCount =
      countWires(axis, sign) + (axis === 'x' ? wrappingCount : countWires('x', -1) + countWires('x', 1));
    return GRID_SIZE + MARGIN_PER_WIRE * Math.max(wireCount, isBoard ? MIN_BOARD_WIRE_COUNT : 0);
  };
  const { x, y, width, height } = getEnclosingRect([
    ...members.map(getOutlineBounds),
    ...pins.map(({ component, name }) => getPinExitPoint(component, name)),
  ]);
  return getEnclosingRect([
    { x: snapToGrid(x - getMargin('x', -1)), y: snapToGrid(y - getMargin('y', -1)) },
    { x: snapToGrid(x + width + getMargin('x', 1)), y: snapToGrid(y + height + getMargin('y', 1)) },
  ]);
}
