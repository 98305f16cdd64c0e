import { Path, Rect } from '@blinkbench/mobile/components/ui/graphics/svg-elements';
import type { ReactElement } from 'react';

import { MATERIALS, SHADINGS } from './materials';
import { Labels, Legs, useGradient, type Label } from './primitives';

const MODEL_LABELS: Label[] = [
  ['TMP', 20, 18],
  ['36', 20, 26],
];

export function TemperatureSensorDrawing(): ReactElement {
  const housing = useGradient(SHADINGS.blackPlastic, 'horizontal');
  return (
    <>
      {housing.definition}
      <Legs d="M14 28v7l-4 6v9M20 28V50M26 28v7l4 6v9" />
      <Path d="M7 8c1-8 25-8 26 0z" fill={MATERIALS.plasticEdge} />
      <Rect
        x={7}
        y={7.5}
        width={26}
        height={22.5}
        rx={1.5}
        fill={housing.fill}
        stroke={MATERIALS.plasticEdge}
        strokeWidth={0.7}
      />
      <Labels labels={MODEL_LABELS} fontSize={7.5} />
    </>
  );
}
