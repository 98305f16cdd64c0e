import type { WireColor, WireRoute } from '@blinkbench/engine/layout';
import { memo, type ReactElement } from 'react';

import { MATERIALS, WIRE_MATERIALS } from '../drawings/materials';
import { Stroke } from '../drawings/primitives';

export const WireShape = memo(function WireShape({
  route,
  color,
}: {
  route: WireRoute;
  color: WireColor;
}): ReactElement {
  const ends = [route.points[0], route.points[route.points.length - 1]];
  // A small ring at each end widens the stroke into a plug, with no node of its own.
  const pathData = route.pathData + ends.map(({ x, y }) => `M${x - 1} ${y}a1 1 0 0 0 2 0a1 1 0 0 0-2 0`).join('');
  return (
    <>
      <Stroke d={pathData} stroke={WIRE_MATERIALS[color].edge} strokeWidth={4.8} />
      <Stroke d={pathData} stroke={WIRE_MATERIALS[color].fill} strokeWidth={3.2} />
      <Stroke d={ends.map(({ x, y }) => `M${x} ${y}h.01`).join('')} stroke={MATERIALS.metalLight} strokeWidth={2.4} />
    </>
  );
});
