import { getLedColor } from '@blinkbench/engine/circuit';
import { Path, Rect } from '@blinkbench/mobile/components/ui/graphics/svg-elements';
import type { ReactElement } from 'react';

import { LED_MATERIALS, MATERIALS } from './materials';
import { Legs, Stroke, useGradient, type DrawingProps } from './primitives';

const LENS_PATH = 'M5 28V12a10 10 0 0 1 20 0V28h1q1 0 1 1v3q0 1-1 1H5.5q-1 0-1-1v-3z';

export function LedDrawing({ component }: DrawingProps): ReactElement {
  const lens = useGradient(LED_MATERIALS[getLedColor(component)].lens, 'horizontal');
  return (
    <>
      {lens.definition}
      <Legs d="M10 32V50M20 32v3l5 4v2l-5 4v5" />
      <Path d={LENS_PATH} fill={lens.fill} />
      <Path d="M9 28V18h9l-3 5h-3.5v5zM19 28v-5h-2l3-5h1v10z" fill={MATERIALS.white} fillOpacity={0.25} />
      <Rect x={4.5} y={28} width={22.5} height={5} rx={1.2} fill={MATERIALS.shadow} fillOpacity={0.16} />
      <Stroke d="M8.2 14v-2a7 7 0 0 1 4.5-6.5" stroke={MATERIALS.white} strokeWidth={1.8} strokeOpacity={0.7} />
    </>
  );
}
