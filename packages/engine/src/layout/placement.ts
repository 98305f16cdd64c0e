import {
  areRectsOverlapping,
  findBoard,
  findFreePosition,
  getComponentBounds,
  getDistance,
  getPartDefinition,
  getPinPosition,
  GRID_SIZE,
  snapPointToGrid,
  snapToGrid,
  type Component,
  type PartType,
  type Point,
  type Rect,
  type Schematic,
} from '../circuit';
import { containsRect, getEnclosingRect, getRectCenter } from './rects';

/** Room beside a part for a fingertip, and above or below it for four wires. */
const HORIZONTAL_GAP = 3 * GRID_SIZE;
const VERTICAL_GAP = 5 * GRID_SIZE;
/** A phone fits a circuit to its width, so each unit of extra width makes every pin smaller. */
const WIDENING_PENALTY = 4;
const PHONE_ASPECT_RATIO = 0.7;
const OFF_SCREEN_PENALTY = 120;

/** Returns a point on the digital header, or on the analog one if every other part is nearer to that. */
function findAnchor({ components }: Schematic, board: Component): Point {
  const [digitalPoint, analogPoint] = ['11', 'A0'].map((pinName) => getPinPosition(board, pinName));
  const centers = components.filter((part) => part !== board).map((part) => getRectCenter(getComponentBounds(part)));
  const isAnalogNearer = (center: Point): boolean =>
    getDistance(center, analogPoint) < getDistance(center, digitalPoint);
  return centers.length > 0 && centers.every(isAnalogNearer) ? analogPoint : digitalPoint;
}

/** Returns the centre of a visible breadboard that a part of `type` could be plugged into. */
function findBreadboardCenter({ components }: Schematic, type: PartType, visibleRect: Rect): Point | undefined {
  if (!getPartDefinition(type).hasLegs) return undefined;
  const breadboardRects = components.filter((component) => component.type === 'breadboard').map(getComponentBounds);
  const visibleBreadboardRect = breadboardRects.find((rect) => areRectsOverlapping(rect, visibleRect));
  return visibleBreadboardRect && getRectCenter(visibleBreadboardRect);
}

/**
 * Returns the position for a part that is added with a tap: clear of the other parts, near the breadboard or else one of
 * the board's headers, and inside `visibleRect` where that has room.
 */
export function findPlacement(schematic: Schematic, type: PartType, visibleRect: Rect): Point {
  const { width, height } = getPartDefinition(type);
  const viewCenter = getRectCenter(visibleRect);
  const centeredPosition = { x: viewCenter.x - width / 2, y: viewCenter.y - height / 2 };
  const obstacles = schematic.components.map(getComponentBounds);
  if (obstacles.length === 0) return snapPointToGrid(centeredPosition);

  const bounds = getEnclosingRect(obstacles);
  const board = findBoard(schematic);
  const alignedX = getRectCenter(bounds).x - width / 2;
  if (!board && type === 'uno') return snapPointToGrid({ x: alignedX, y: bounds.y + bounds.height + VERTICAL_GAP });

  const isBoardVisible = board && areRectsOverlapping(getComponentBounds(board), visibleRect);
  const anchor =
    findBreadboardCenter(schematic, type, visibleRect) ?? (isBoardVisible ? findAnchor(schematic, board) : viewCenter);
  const freeWidth = Math.max(bounds.width, bounds.height * PHONE_ASPECT_RATIO, getPartDefinition('breadboard').width);
  const getScore = (rect: Rect): number => {
    const extraWidth = isBoardVisible ? Math.max(getEnclosingRect([bounds, rect]).width - freeWidth, 0) : 0;
    const visibilityPenalty = containsRect(visibleRect, rect) ? 0 : OFF_SCREEN_PENALTY;
    return getDistance(getRectCenter(rect), anchor) + WIDENING_PENALTY * extraWidth + visibilityPenalty;
  };

  const adjacentPositions = obstacles.flatMap((obstacle) => [
    { x: obstacle.x + obstacle.width + HORIZONTAL_GAP, y: obstacle.y + obstacle.height - height },
    { x: obstacle.x - HORIZONTAL_GAP - width, y: obstacle.y + obstacle.height - height },
    { x: anchor.x - width / 2, y: obstacle.y - VERTICAL_GAP - height },
    { x: anchor.x - width / 2, y: obstacle.y + obstacle.height + VERTICAL_GAP },
  ]);
  const best = [...adjacentPositions, centeredPosition]
    .map((position) => {
      const rect = { x: snapToGrid(position.x), y: snapToGrid(position.y), width, height };
      return { rect, score: getScore(rect) };
    })
    .sort((first, second) => first.score - second.score)
    .find(({ rect }) => !obstacles.some((obstacle) => areRectsOverlapping(rect, obstacle, HORIZONTAL_GAP)))?.rect;
  return best ? { x: best.x, y: best.y } : findFreePosition(schematic, { width, height }, centeredPosition);
}
