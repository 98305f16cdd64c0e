import Body from '@blinkbench/mobile/assets/parts/light-sensor.svg';

import type { DrawingFactory } from '../drawings/part-drawing';

export const drawLightSensor: DrawingFactory<'lightSensor'> = () => ({
  body: <Body />,
  sliderIcons: ['moon', 'sun'],
});
