import type { PartState } from '@blinkbench/engine/circuit';
import Body from '@blinkbench/mobile/assets/parts/stepper-motor.svg';
import Rotor from '@blinkbench/mobile/assets/parts/stepper-motor-rotor.svg';

import { createIndicator } from '../drawings/lights';
import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';

export const drawStepperMotor: DrawingFactory<'stepperMotor'> = ({ anchors }) => ({
  body: <Body />,
  sprites: [
    { rect: getSquareAround(anchors.rotor, 28), content: <Rotor />, getPose: ({ angleDegrees }) => ({ angleDegrees }) },
    ...[0, 1, 2, 3].map((coil) =>
      createIndicator<PartState<'stepperMotor'>>(
        anchors[`coilLed${coil + 1}`],
        'red',
        ({ coilMask }) => (coilMask >> coil) & 1,
      ),
    ),
  ],
});
