import { Path, Rect } from 'react-native-svg';
import type { ReactElement } from 'react';

import { describeBrightness, getLightOpacity, LED_GLOW_RADIUS, LedLight } from '../drawings/lights';
import { LED_MATERIALS, MATERIALS } from '../drawings/materials';
import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';
import { Legs, Stroke, useGradient } from '../drawings/primitives';

const LENS_PATH = 'M5 28V12a10 10 0 0 1 20 0V28h1q1 0 1 1v3q0 1-1 1H5.5q-1 0-1-1v-3z';

function Led({ color }: { color: keyof typeof LED_MATERIALS }): ReactElement {
  const lens = useGradient(LED_MATERIALS[color].lens, 'horizontal');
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

export const drawLed: DrawingFactory<'led'> = ({ anchors }, { color }) => ({
  body: <Led color={color} />,
  sprites: [
    {
      isLiveOnly: true,
      rect: getSquareAround(anchors.glow, LED_GLOW_RADIUS),
      content: (
        <LedLight {...anchors.glow} color={LED_MATERIALS[color].light} rayColor={LED_MATERIALS[color].lens[1]} />
      ),
      getPose: ({ brightness }) => ({ opacity: getLightOpacity(brightness) }),
    },
  ],
  describeState: ({ brightness }, words) => words[describeBrightness(brightness)],
});
