import Body from '@blinkbench/mobile/assets/parts/bipolar-stepper.svg';
import Rotor from '@blinkbench/mobile/assets/parts/bipolar-stepper-rotor.svg';

import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';

export const drawBipolarStepper: DrawingFactory<'bipolarStepper'> = ({ anchors }) => ({
  body: <Body />,
  sprites: [
    { rect: getSquareAround(anchors.rotor, 28), content: <Rotor />, getPose: ({ angleDegrees }) => ({ angleDegrees }) },
  ],
});
