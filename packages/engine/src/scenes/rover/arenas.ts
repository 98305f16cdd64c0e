import type { Shape } from './shapes';

/** In cm from the top left corner of the floor. */
type Position = [x: number, y: number];

export const OBSTACLE_SIZES = {
  crate: { halfWidth: 6.25, halfHeight: 6.25, radius: 0 },
  blueBrick: { halfWidth: 4.25, halfHeight: 8.5, radius: 0 },
  redBrick: { halfWidth: 8.5, halfHeight: 4.25, radius: 0 },
  ball: { halfWidth: 0, halfHeight: 0, radius: 4.75 },
  plant: { halfWidth: 0, halfHeight: 0, radius: 6.5 },
};

export type ObstacleName = keyof typeof OBSTACLE_SIZES;

export const OBSTACLE_NAMES = Object.keys(OBSTACLE_SIZES) as [ObstacleName, ...ObstacleName[]];

export interface Arena {
  /** The height follows from `FLOOR_ASPECT_RATIO`. */
  widthCm: number;
  /** The heading is in degrees, clockwise from up. */
  start: [x: number, y: number, heading: number];
  pad: Position;
  /** Horizontal or vertical. */
  walls?: [x1: number, y1: number, x2: number, y2: number][];
  obstacles?: Partial<Record<ObstacleName, Position>>;
  /** The pad counts only after the rover has driven over each of these. */
  batteries?: Position[];
}

export const MAX_ARENA_WIDTH_CM = 300;
const FLOOR_ASPECT_RATIO = 332 / 272;
const WALL_HALF_THICKNESS_CM = 1.5;

const ARENAS = {
  playroom: {
    widthCm: 110,
    start: [15, 75, 0],
    pad: [94, 16],
    obstacles: { crate: [62, 13], blueBrick: [44, 76], redBrick: [93, 79], ball: [84, 62], plant: [17, 17] },
  },
  runway: { widthCm: 120, start: [20, 49, 90], pad: [100, 49], obstacles: { crate: [45, 14], ball: [80, 84] } },
  corner: {
    widthCm: 120,
    start: [20, 80, 0],
    pad: [100, 20],
    walls: [
      [42, 42, 42, 98],
      [42, 42, 120, 42],
    ],
    obstacles: { plant: [82, 72] },
  },
  hall: {
    widthCm: 200,
    start: [25, 140, 0],
    pad: [175, 25],
    obstacles: { crate: [25, 50], blueBrick: [100, 125], redBrick: [110, 35], ball: [160, 95], plant: [85, 80] },
  },
  maze: {
    widthCm: 200,
    start: [20, 143, 0],
    pad: [180, 20],
    walls: [
      [40, 82, 40, 164],
      [0, 41, 120, 41],
      [80, 41, 80, 123],
      [120, 82, 120, 164],
      [160, 41, 160, 123],
      [160, 41, 200, 41],
    ],
  },
} satisfies Record<string, Arena>;

export type ArenaName = keyof typeof ARENAS;

export const ARENA_NAMES = Object.keys(ARENAS) as [ArenaName, ...ArenaName[]];

export function resolveArena(arena: ArenaName | Arena = ARENA_NAMES[0]): Arena {
  return typeof arena === 'string' ? ARENAS[arena] : arena;
}

export function getArenaHeightCm({ widthCm }: Arena): number {
  return widthCm / FLOOR_ASPECT_RATIO;
}

export function createWallShape([x1, y1, x2, y2]: readonly number[]): Shape {
  return {
    x: (x1 + x2) / 2,
    y: (y1 + y2) / 2,
    halfWidth: Math.abs(x2 - x1) / 2 + WALL_HALF_THICKNESS_CM,
    halfHeight: Math.abs(y2 - y1) / 2 + WALL_HALF_THICKNESS_CM,
    radius: 0,
  };
}

/** Lists the arena's own walls, and the four around its floor. */
export function listWallShapes(arena: Arena): Shape[] {
  const start = -WALL_HALF_THICKNESS_CM;
  const [right, bottom] = [arena.widthCm - start, getArenaHeightCm(arena) - start];
  const outerWalls = [
    [start, start, right, start],
    [start, bottom, right, bottom],
    [start, start, start, bottom],
    [right, start, right, bottom],
  ];
  return [...(arena.walls ?? []), ...outerWalls].map(createWallShape);
}
