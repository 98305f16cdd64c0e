import Body from '@blinkbench/mobile/assets/parts/gas-sensor.svg';

import { createIndicator } from '../drawings/lights';
import type { DrawingFactory } from '../drawings/part-drawing';

export const drawGasSensor: DrawingFactory<'gasSensor'> = ({ anchors }) => ({
  body: <Body />,
  sprites: [
    createIndicator(anchors.powerLed, 'red', ({ isPowered }) => isPowered),
    createIndicator(anchors.outputLed, 'green', ({ isTriggered }) => isTriggered),
  ],
  sliderIcons: ['wind', 'cloud'],
});
