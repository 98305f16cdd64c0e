import { getPartDefinition, type PartType } from '@blinkbench/engine/circuit';
import { getEnclosingRect } from '@blinkbench/engine/layout';
import { Rect } from '@blinkbench/mobile/components/ui/graphics/svg-elements';
import type { ReactElement } from 'react';

import { MATERIALS } from './materials';
import { Labels, Legs, Stroke, type Label } from './primitives';

/** A module's row of labelled male pins, whose plastic strip is centred on `y`. */
export function PinHeader({ type, y }: { type: PartType; y: number }): ReactElement {
  const { pins } = getPartDefinition(type);
  const tips = Object.values(pins);
  const row = getEnclosingRect(tips);
  const labels = Object.entries(pins).map(([name, { x }]): Label => [name.toUpperCase(), x, y - 7.5]);
  return (
    <>
      <Legs d={tips.map((tip) => `M${tip.x} ${y}V${tip.y}`).join('')} />
      <Rect x={row.x - 5} y={y - 4} width={row.width + 10} height={8} rx={1} fill={MATERIALS.plasticDark} />
      <Stroke d={tips.map((tip) => `M${tip.x} ${y}h.1`).join('')} stroke={MATERIALS.gold} strokeWidth={3} />
      <Labels labels={labels} fontSize={7} textAnchor="start" isVertical />
    </>
  );
}
