import { definePart, GRID_SIZE, type PinDefinition } from './definition';

const COLUMN_COUNT = 30;
const FIRST_COLUMN_X = 20;
const STRIP_ROW_Y = [
  { a: 50, b: 60, c: 70, d: 80, e: 90 },
  { f: 120, g: 130, h: 140, i: 150, j: 160 },
];
const RAIL_HOLE_COUNT = 25;
const RAIL_GROUP_SIZE = 5;
const FIRST_RAIL_HOLE_X = 30;
const RAIL_Y = { tp: 10, tn: 20, bp: 190, bn: 200 };

type Hole = [name: string, pin: PinDefinition];

const strips = STRIP_ROW_Y.flatMap((rows) =>
  Array.from({ length: COLUMN_COUNT }, (_, index) =>
    Object.entries(rows).map(([row, y]): Hole => [
      `${row}${index + 1}`,
      { x: FIRST_COLUMN_X + GRID_SIZE * index, y, role: 'terminal' },
    ]),
  ),
);

const rails = Object.entries(RAIL_Y).map(([rail, y]) =>
  Array.from({ length: RAIL_HOLE_COUNT }, (_, index): Hole => {
    const x = FIRST_RAIL_HOLE_X + GRID_SIZE * (index + Math.floor(index / RAIL_GROUP_SIZE));
    return [`${rail}${index + 1}`, { x, y, role: 'terminal' }];
  }),
);

const holeGroups = [...strips, ...rails];
const HOLES = Object.fromEntries(holeGroups.flat());

export const BREADBOARD = definePart({
  idPrefix: 'breadboard',
  category: 'basics',
  searchTerms: ['protoboard'],
  geometry: { width: 330, height: 210, pins: HOLES },
  hasLegs: false,
  joinedPins: holeGroups.map((holes) => holes.map(([name]) => name)),
});

/** Returns the printed column number that a hole lines up with. A rail hole's name counts holes instead. */
export function getPrintedColumn(holeName: string): number {
  return (HOLES[holeName].x - FIRST_COLUMN_X) / GRID_SIZE + 1;
}

/** Returns the column of a terminal strip hole, or null for a rail hole. */
export function getHoleColumn(holeName: string): number | null {
  return holeName.slice(0, 2) in RAIL_Y ? null : Number(holeName.slice(1));
}

/** Returns the board pin that the marking of a rail represents. */
export function getRailSupplyPinName(railHoleName: string): string {
  return railHoleName[1] === 'p' ? '5V' : 'GND1';
}
