import { areRectsOverlapping, type Point, type Rect } from '../circuit';
import { getOutlineBounds } from './part-shapes';
import { listSegmentRects } from './polyline';
import { getEnclosingRect, getRectCenter } from './rects';
import type { RoutedSchematic } from './routing/route-wires';

export const LABEL_FONT_SIZE = 13;
const LABEL_HEIGHT = 20;
const LABEL_PADDING = 7;
const LABEL_GAP = 4;
/** Clears the outline of a selected part. */
const PART_GAP = 8;
const MAX_TIER_COUNT = 8;

export interface PartLabel {
  componentId: string;
  text: string;
  rect: Rect;
  /** The point of the part that the label's leader line starts from. */
  anchor: Point;
}

/** The engine has no fonts, so characters are classed as wide, normal or narrow. */
function estimateTextWidth(text: string): number {
  const getEmWidth = (character: string): number => {
    if (character > '\u024f' || /[MWmw@%]/.test(character)) return 1;
    if (/[A-Z]/.test(character)) return 0.72;
    return /[ fijlrt.,:;'!]/.test(character) ? 0.36 : 0.62;
  };
  return LABEL_FONT_SIZE * Array.from(text).reduce((sum, character) => sum + getEmWidth(character), 0);
}

/** Lists positions above, right of, left of and below `outline`, and then ever further above and below it. */
function listCandidates(outline: Rect, width: number): Pick<PartLabel, 'rect' | 'anchor'>[] {
  const center = getRectCenter(outline);
  const createCandidate = (xSign: number, ySign: number, tier = 0): Pick<PartLabel, 'rect' | 'anchor'> => {
    const anchor = { x: center.x + (xSign * outline.width) / 2, y: center.y + (ySign * outline.height) / 2 };
    const x = anchor.x + xSign * (PART_GAP + width / 2);
    const y = anchor.y + ySign * (PART_GAP + LABEL_HEIGHT / 2 + tier * (LABEL_HEIGHT + LABEL_GAP));
    return { anchor, rect: { x: x - width / 2, y: y - LABEL_HEIGHT / 2, width, height: LABEL_HEIGHT } };
  };
  return Array.from({ length: MAX_TIER_COUNT }, (_, tier) => [
    createCandidate(0, -1, tier),
    ...(tier === 0 ? [createCandidate(1, 0), createCandidate(-1, 0)] : []),
    createCandidate(0, 1, tier),
  ]).flat();
}

/** Puts each part's label where it hides no part, label or wire end, and next to the part no wire either. */
export function placeLabels({ schematic, routes }: RoutedSchematic): PartLabel[] {
  if (schematic.components.every(({ label }) => !label)) return [];
  const polylines = Array.from(routes.values(), ({ points }) => points);
  const segments = polylines.flatMap(listSegmentRects);
  const obstacles = [
    ...schematic.components.filter(({ type }) => type !== 'breadboard').map(getOutlineBounds),
    ...polylines.flatMap((points) => [points[0], points[points.length - 1]].map((end) => getEnclosingRect([end]))),
  ];
  const isClear = (rect: Rect, others: Rect[]): boolean =>
    !others.some((other) => areRectsOverlapping(rect, other, LABEL_GAP - 1));
  return schematic.components.flatMap((component) => {
    const { id: componentId, label: text } = component;
    if (!text) return [];
    const candidates = listCandidates(getOutlineBounds(component), estimateTextWidth(text) + 2 * LABEL_PADDING);
    const placement =
      candidates.slice(0, 4).find(({ rect }) => isClear(rect, obstacles) && isClear(rect, segments)) ??
      candidates.find(({ rect }) => isClear(rect, obstacles)) ??
      candidates[0];
    obstacles.push(placement.rect);
    return { componentId, text, ...placement };
  });
}
