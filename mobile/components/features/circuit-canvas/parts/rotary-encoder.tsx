import Body from '@blinkbench/mobile/assets/parts/rotary-encoder.svg';
import Knob from '@blinkbench/mobile/assets/parts/rotary-encoder-knob.svg';

import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';

export const drawRotaryEncoder: DrawingFactory<'rotaryEncoder'> = ({ anchors }) => ({
  body: <Body />,
  sprites: [
    {
      rect: getSquareAround(anchors.knob, 21),
      content: <Knob />,
      getPose: ({ angleDegrees, pressed }) => ({ angleDegrees, scale: pressed ? 0.88 : 1 }),
    },
  ],
  control: { kind: 'dial', rect: getSquareAround(anchors.knob, 36) },
});
