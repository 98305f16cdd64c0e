const ROW_PITCH = 124;
const BEND_RADIUS = ROW_PITCH / 2;
const MAX_HALF_WIDTH = 260;
const SIDE_MARGIN = 72;
/** Leaves space for the mascot above a level on the top row. */
const TOP_MARGIN = 124;
const BOTTOM_MARGIN = 64;

export interface MapPoint {
  x: number;
  y: number;
}

export interface MapNode extends MapPoint {
  /** The SVG path commands that lead here from the previous node. */
  pathSegment: string;
}

export interface MapLayout {
  width: number;
  height: number;
  nodes: MapNode[];
  /** The free point opposite each bend. */
  decorationPoints: MapPoint[];
}

/** Lays levels out on a track that winds upwards: after the first, they alternate between a row's middle and a bend. */
export function createMapLayout(levelCount: number, width: number): MapLayout {
  const centerX = width / 2;
  const halfWidth = Math.min(centerX - SIDE_MARGIN, MAX_HALF_WIDTH);
  const bottomY = TOP_MARGIN + Math.max(0, levelCount - 2) * BEND_RADIUS;
  const decorationPoints: MapPoint[] = [];

  const nodes = Array.from({ length: levelCount }, (_, index): MapNode => {
    if (index === 0) return { x: centerX - halfWidth, y: bottomY, pathSegment: `M0 ${bottomY}H${centerX - halfWidth}` };
    if (index === 1) return { x: centerX, y: bottomY, pathSegment: `H${centerX}` };
    const y = bottomY - (index - 1) * BEND_RADIUS;
    // 1 on and after a right bend, -1 on and after a left bend.
    const side = index % 4 >= 2 ? 1 : -1;
    const arc = `A${BEND_RADIUS} ${BEND_RADIUS} 0 0 ${side > 0 ? 0 : 1}`;
    const bendStartX = centerX + side * (halfWidth - BEND_RADIUS);
    if (index % 2 === 1) return { x: centerX, y, pathSegment: `${arc} ${bendStartX} ${y}H${centerX}` };
    const x = centerX + side * halfWidth;
    // The mascot on the first level would cover the point opposite the first bend.
    if (index > 2) decorationPoints.push({ x: centerX - side * halfWidth * 0.75, y });
    return { x, y, pathSegment: `H${bendStartX}${arc} ${x} ${y}` };
  });
  return { width, height: bottomY + BOTTOM_MARGIN, nodes, decorationPoints };
}
