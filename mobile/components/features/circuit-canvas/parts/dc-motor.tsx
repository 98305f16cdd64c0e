import Body from '@blinkbench/mobile/assets/parts/dc-motor.svg';
import Rotor from '@blinkbench/mobile/assets/parts/dc-motor-rotor.svg';

import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';

/** At its true speed, the fan would seem to stand still or to turn backwards between frames. */
const SLOWDOWN = 25;

export const drawDcMotor: DrawingFactory<'dcMotor'> = ({ anchors }) => ({
  body: <Body />,
  sprites: [
    {
      rect: getSquareAround(anchors.rotor, 40),
      content: <Rotor />,
      getTurnsPerSecond: ({ rpm }) => rpm / 60 / SLOWDOWN,
    },
  ],
  describeState: (_state, words) => words.off,
});
