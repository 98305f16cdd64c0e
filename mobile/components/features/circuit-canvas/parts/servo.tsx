import Body from '@blinkbench/mobile/assets/parts/servo.svg';
import Horn from '@blinkbench/mobile/assets/parts/servo-horn.svg';

import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';

/** The horn points right at 0°, up at 90° and left at 180°, as on a protractor. */
const UPRIGHT_DEGREES = 90;

export const drawServo: DrawingFactory<'servo'> = ({ anchors }) => ({
  body: <Body />,
  sprites: [
    {
      rect: getSquareAround(anchors.horn, 58),
      content: <Horn />,
      hasInertia: true,
      getPose: ({ angleDegrees }) => ({ angleDegrees: UPRIGHT_DEGREES - angleDegrees }),
    },
  ],
});
