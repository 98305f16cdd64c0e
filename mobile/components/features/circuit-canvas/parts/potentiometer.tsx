import Body from '@blinkbench/mobile/assets/parts/potentiometer.svg';
import Knob from '@blinkbench/mobile/assets/parts/potentiometer-knob.svg';

import { getKnobAngleDegrees } from '../controls/knob';
import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';

export const drawPotentiometer: DrawingFactory<'potentiometer'> = ({ anchors }) => ({
  body: <Body />,
  sprites: [
    {
      rect: getSquareAround(anchors.knob, 21),
      content: <Knob />,
      getPose: ({ position }) => ({ angleDegrees: getKnobAngleDegrees(position) }),
    },
  ],
  control: { kind: 'knob', rect: getSquareAround(anchors.knob, 36) },
  sliderIcons: ['rotate-ccw', 'rotate-cw'],
  describeState: ({ position }) => `${Math.round(position * 100)}%`,
});
