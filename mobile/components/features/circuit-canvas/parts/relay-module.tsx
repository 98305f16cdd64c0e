import Body from '@blinkbench/mobile/assets/parts/relay-module.svg';

import { createIndicator } from '../drawings/lights';
import type { DrawingFactory } from '../drawings/part-drawing';

export const drawRelayModule: DrawingFactory<'relayModule'> = ({ anchors }) => ({
  body: <Body />,
  sprites: [
    createIndicator(anchors.powerLed, 'red', ({ isPowered }) => isPowered),
    createIndicator(anchors.statusLed, 'green', ({ isEnergized }) => isEnergized),
  ],
  describeState: ({ isEnergized }, words) => (isEnergized ? words.on : words.off),
});
