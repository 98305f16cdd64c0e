import { expandRect } from '@blinkbench/engine/layout';
import Body from '@blinkbench/mobile/assets/parts/tilt-switch.svg';
import Can from '@blinkbench/mobile/assets/parts/tilt-switch-can.svg';

import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';

const TILT_DEGREES = 65;

export const drawTiltSwitch: DrawingFactory<'tiltSwitch'> = ({ anchors, body }) => ({
  body: <Body />,
  sprites: [
    {
      rect: getSquareAround(anchors.pivot, 45),
      content: <Can />,
      hasInertia: true,
      getPose: ({ tilted }) => ({ angleDegrees: tilted * TILT_DEGREES }),
    },
  ],
  control: { kind: 'button', rect: expandRect(body, 14) },
  describeState: ({ tilted }, words) => (tilted ? words.tilted : words.upright),
});
