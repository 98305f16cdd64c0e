import { expandRect } from '@blinkbench/engine/layout';
import Body from '@blinkbench/mobile/assets/parts/slide-switch.svg';
import Lever from '@blinkbench/mobile/assets/parts/slide-switch-lever.svg';

import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';

export const drawSlideSwitch: DrawingFactory<'slideSwitch'> = ({ anchors, body }) => ({
  body: <Body />,
  sprites: [
    {
      rect: getSquareAround(anchors.lever, 7),
      content: <Lever />,
      hasInertia: true,
      getPose: ({ position }) => ({ x: position * (anchors.lever.pitchX ?? 0) }),
    },
  ],
  control: { kind: 'button', rect: expandRect(body, 11) },
  describeState: ({ position }, words) => (position ? words.right : words.left),
});
