import Body from '@blinkbench/mobile/assets/parts/ir-receiver.svg';
import Remote from '@blinkbench/mobile/assets/parts/ir-remote.svg';

import { createIndicator } from '../drawings/lights';
import { listGridCells, type DrawingFactory } from '../drawings/part-drawing';

const REMOTE_KEY_RECTS = listGridCells({
  x: 11.5,
  y: 17.5,
  width: 25,
  height: 23,
  pitchX: 31,
  pitchY: 27,
  columnCount: 3,
  rowCount: 7,
});

export const drawIrReceiver: DrawingFactory<'irReceiver'> = ({ anchors }) => ({
  body: <Body />,
  sprites: [createIndicator(anchors.lens, 'red', ({ isReceiving }) => isReceiving)],
  closeUp: { rect: { x: 0, y: 0, width: 110, height: 220 }, content: <Remote />, keyRects: REMOTE_KEY_RECTS },
});
