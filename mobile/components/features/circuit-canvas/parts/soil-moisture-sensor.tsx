import Body from '@blinkbench/mobile/assets/parts/soil-moisture-sensor.svg';

import type { DrawingFactory } from '../drawings/part-drawing';

export const drawSoilMoistureSensor: DrawingFactory<'soilMoistureSensor'> = () => ({
  body: <Body />,
  sliderIcons: ['sun', 'droplet'],
});
