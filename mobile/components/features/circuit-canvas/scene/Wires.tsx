import type { Point, Rect, Wire } from '@blinkbench/engine/circuit';
import {
  findLongestSegment,
  getRectCenter,
  type Polarity,
  type SchematicLayout,
  type WireColor,
  type WireRoute,
} from '@blinkbench/engine/layout';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIALS, WIRE_MATERIALS } from '../drawings/materials';

const MIN_SLEEVE_SEGMENT_LENGTH = 30;
const DASH_PATTERN = [7, 8];

function listEnds({ points }: WireRoute): Point[] {
  return [points[0], points[points.length - 1]];
}

/** A sleeve printed with + or −, which distinguishes power wires without their colour. */
function PolaritySleeve({
  segment,
  polarity,
  color,
}: {
  segment: Rect;
  polarity: Polarity;
  color: WireColor;
}): ReactElement | null {
  if (segment.width + segment.height < MIN_SLEEVE_SEGMENT_LENGTH) return null;
  const { x, y } = getRectCenter(segment);
  const sleevePathData = segment.width > 0 ? `M${x - 4} ${y}h8` : `M${x} ${y - 4}v8`;
  const signPathData = `M${x - 1.6} ${y}h3.2${polarity === 'supply' ? 'm-1.6-1.6v3.2' : ''}`;
  return (
    <>
      <Path d={sleevePathData} stroke={WIRE_MATERIALS[color].edge} strokeWidth={6} strokeLinecap="butt" />
      <Path d={signPathData} stroke={MATERIALS.white} strokeWidth={1.1} />
    </>
  );
}

interface WireShapeProps {
  route: WireRoute;
  color: WireColor;
  polarity?: Polarity;
}

function WireShape({ route, color, polarity }: WireShapeProps): ReactElement {
  // A small ring at each end widens the stroke into a plug, with no node of its own.
  const rings = listEnds(route).map(({ x, y }) => `M${x - 1} ${y}a1 1 0 0 0 2 0a1 1 0 0 0-2 0`);
  const pathData = route.pathData + rings.join('');
  const segment = polarity && findLongestSegment(route.points);
  return (
    <>
      <Path d={pathData} stroke={WIRE_MATERIALS[color].edge} strokeWidth={4.8} />
      <Path d={pathData} stroke={WIRE_MATERIALS[color].fill} strokeWidth={3.2} />
      {segment && <PolaritySleeve segment={segment} polarity={polarity} color={color} />}
    </>
  );
}

interface WiresProps {
  layout: SchematicLayout;
  wires: readonly Wire[];
  isDashed?: boolean;
}

export function Wires({ layout, wires, isDashed = false }: WiresProps): ReactElement {
  const shapes: ReactElement[] = [];
  let contactsPathData = '';
  for (const { id } of wires) {
    const route = layout.routes.get(id);
    const color = layout.wireColors.get(id);
    if (!route || !color) continue;
    const polarity = isDashed ? undefined : layout.wirePolarities.get(id);
    shapes.push(<WireShape key={id} route={route} color={color} polarity={polarity} />);
    for (const { x, y } of listEnds(route)) contactsPathData += `M${x} ${y}h.01`;
  }
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeDasharray={isDashed ? DASH_PATTERN : undefined}>
      {shapes}
      {shapes.length > 0 && <Path d={contactsPathData} stroke={MATERIALS.metalLight} strokeWidth={2.4} />}
    </G>
  );
}
