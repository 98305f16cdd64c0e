import Body from '@blinkbench/mobile/assets/parts/joystick.svg';
import Stick from '@blinkbench/mobile/assets/parts/joystick-stick.svg';

import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';

export const drawJoystick: DrawingFactory<'joystick'> = ({ anchors: { stick } }) => ({
  body: <Body />,
  sprites: [
    {
      rect: getSquareAround(stick, 29),
      content: <Stick />,
      getPose: ({ x, y, pressed }) => ({
        x: (2 * x - 1) * (stick.radius ?? 0),
        y: (2 * y - 1) * (stick.radius ?? 0),
        scale: pressed ? 0.88 : 1,
      }),
    },
  ],
  control: { kind: 'stick', rect: getSquareAround(stick, 40) },
});
