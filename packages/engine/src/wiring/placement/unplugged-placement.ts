import {
  areRectsOverlapping,
  findBoard,
  GRID_SIZE,
  isBoardType,
  snapPointToGrid,
  type Point,
  type Rect,
} from '../../circuit';
import { getRectCenter, translateRect } from '../../layout';
import { isAxialPart } from '../../layout/part-shapes';
import type { Footprint } from './footprint';
import { getKeepOut } from './keep-out';
import type { Occupancy } from './occupancy';
import { PositionSearch, type Placement } from './position-search';

const AXIAL_PART_GAP = 7;
/** Where a leg of an axial part can lie on each axis, relative to a pin that it is connected to. */
const AXIAL_OFFSETS = [-3, -1, 0, 1, 3].map((cellCount) => cellCount * GRID_SIZE);

/** Returns the offset that puts the middle signal pin on its target, or else the footprint's centre on `anchor`. */
function findAlignedOffset({ pins, bounds }: Footprint, anchor: Point): Point {
  const connectedPins = pins.filter(({ targets }) => targets.length > 0);
  const signalPins = connectedPins.filter(({ isPower }) => !isPower);
  const pin = signalPins.at(signalPins.length >> 1) ?? connectedPins.at(0);
  const [from, to] = pin ? [pin.exitPoint, getRectCenter(pin.targets[0].bounds)] : [getRectCenter(bounds), anchor];
  return snapPointToGrid({ x: to.x - from.x, y: to.y - from.y });
}

/** Lists the offsets at which `rect` touches a side of `other`: at either end of that side, at `aligned` and at `rowY`. */
function listAdjacentOffsets(rect: Rect, other: Rect, aligned: Point, rowY: number): Point[] {
  const left = other.x - rect.x;
  const top = other.y - rect.y;
  const offsets: Point[] = [];
  for (const x of [aligned.x, left, left + other.width - rect.width]) {
    offsets.push({ x, y: top - rect.height }, { x, y: top + other.height });
  }
  for (const y of [aligned.y, rowY, top, top + other.height - rect.height]) {
    offsets.push({ x: left - rect.width, y }, { x: left + other.width, y });
  }
  return offsets;
}

function listOffsetsNearTargets({ pins }: Footprint): Point[] {
  return pins
    .filter(({ isPower }) => !isPower)
    .flatMap(({ position, targets }) =>
      targets.flatMap(({ bounds }) =>
        AXIAL_OFFSETS.flatMap((x) =>
          AXIAL_OFFSETS.map((y) => snapPointToGrid({ x: bounds.x + x - position.x, y: bounds.y + y - position.y })),
        ),
      ),
    );
}

/** An axial part may lie among the wires of another part, but not among those of a board. */
export function canPlaceAxialPart({ obstacles }: Occupancy, rect: Rect): boolean {
  return !obstacles.some(({ component, outline, keepOut }) =>
    isBoardType(component.type)
      ? areRectsOverlapping(rect, keepOut)
      : areRectsOverlapping(rect, outline, 2 * GRID_SIZE) &&
        (!isAxialPart(component) || areRectsOverlapping(rect, outline, AXIAL_PART_GAP)),
  );
}

/** Finds a position beside the placed parts for one of `footprints`. */
export function findUnpluggedPlacement(occupancy: Occupancy, footprints: readonly Footprint[]): Placement {
  const { obstacles, plan } = occupancy;
  const search = new PositionSearch(occupancy);
  const isAxial = isAxialPart(footprints[0].members[0]);
  const boardTop = occupancy.findObstacle(findBoard(plan)?.id)?.keepOut.y ?? 0;
  const keepOuts = footprints.map(({ members }) => getKeepOut(plan, members));
  footprints.forEach((footprint, index) => {
    const aligned = findAlignedOffset(footprint, search.anchor);
    const rect = keepOuts[index];
    const rowY = boardTop - rect.y - rect.height;
    const offsets = obstacles.flatMap(({ keepOut }) => listAdjacentOffsets(rect, keepOut, aligned, rowY));
    if (isAxial) offsets.push(...listOffsetsNearTargets(footprint));
    for (const offset of offsets) search.addCandidate(footprint, offset);
  });
  const placement = search.findBest((footprint, offset) => {
    const isConnected = footprint.pins.some(({ targets }) => targets.length > 0);
    if (isAxial && isConnected) return canPlaceAxialPart(occupancy, translateRect(footprint.bounds, offset));
    const rect = translateRect(keepOuts[footprints.indexOf(footprint)], offset);
    return !obstacles.some(({ keepOut }) => areRectsOverlapping(rect, keepOut));
  });
  // The outer side of the outermost obstacle is always free, so only the first part has no candidate.
  return placement ?? { footprint: footprints[0], offset: { x: 0, y: 0 }, airwires: [] };
}
