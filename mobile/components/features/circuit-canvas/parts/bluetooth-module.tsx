import Body from '@blinkbench/mobile/assets/parts/bluetooth-module.svg';

import { createIndicator } from '../drawings/lights';
import type { DrawingFactory } from '../drawings/part-drawing';

export const drawBluetoothModule: DrawingFactory<'bluetoothModule'> = ({ anchors }) => ({
  body: <Body />,
  sprites: [
    createIndicator(anchors.statusLed, 'red', ({ isPowered, isLinked }) => isPowered && !isLinked),
    createIndicator(anchors.statusLed, 'green', ({ isPowered, isLinked }) => isPowered && isLinked),
  ],
  describeState: ({ isLinked }, words) => (isLinked ? words.linked : words.on),
});
