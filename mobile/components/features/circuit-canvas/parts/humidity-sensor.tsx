import Body from '@blinkbench/mobile/assets/parts/humidity-sensor.svg';
import Dht11 from '@blinkbench/mobile/assets/parts/humidity-sensor-dht11.svg';

import { createIndicator } from '../drawings/lights';
import type { DrawingFactory } from '../drawings/part-drawing';

export const drawHumiditySensor: DrawingFactory<'humiditySensor'> = ({ anchors }, { model }) => ({
  body: model === 'DHT11' ? <Dht11 /> : <Body />,
  sprites: [createIndicator(anchors.powerLed, 'red', ({ isPowered }) => isPowered)],
});
