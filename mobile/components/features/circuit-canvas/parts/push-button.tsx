import { expandRect } from '@blinkbench/engine/layout';
import Body from '@blinkbench/mobile/assets/parts/push-button.svg';
import Cap from '@blinkbench/mobile/assets/parts/push-button-cap.svg';
import { Circle } from 'react-native-svg';

import { MATERIALS } from '../drawings/materials';
import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';

export const drawPushButton: DrawingFactory<'pushButton'> = ({ anchors: { cap }, body }) => ({
  body: (
    <>
      <Body />
      <Cap />
    </>
  ),
  sprites: [
    {
      isLiveOnly: true,
      rect: getSquareAround(cap, 9),
      content: (
        <Circle
          cx={cap.x}
          cy={cap.y}
          r={7.2}
          fill={MATERIALS.cavity}
          stroke={MATERIALS.plasticRidge}
          strokeWidth={2.4}
        />
      ),
      getPose: ({ pressed }) => ({ opacity: pressed }),
    },
  ],
  control: { kind: 'button', rect: expandRect(body, 14) },
  describeState: ({ pressed }, words) => (pressed ? words.pressed : words.released),
});
