import Body from '@blinkbench/mobile/assets/parts/motion-sensor.svg';

import { createIndicator } from '../drawings/lights';
import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';

export const drawMotionSensor: DrawingFactory<'motionSensor'> = ({ anchors: { dome } }) => ({
  body: <Body />,
  sprites: [createIndicator(dome, 'orange', ({ isTriggered }) => isTriggered)],
  control: { kind: 'button', rect: getSquareAround(dome, 40) },
  describeState: ({ isTriggered }, words) => (isTriggered ? words.motion : words.still),
});
