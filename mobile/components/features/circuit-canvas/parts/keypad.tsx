import Body from '@blinkbench/mobile/assets/parts/keypad.svg';

import { listGridCells, type DrawingFactory } from '../drawings/part-drawing';

export const drawKeypad: DrawingFactory<'keypad'> = ({ anchors, body }) => ({
  body: <Body />,
  closeUp: { rect: body, keyRects: listGridCells(anchors.keys) },
});
