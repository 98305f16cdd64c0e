import Body from '@blinkbench/mobile/assets/parts/four-digit-display.svg';

import type { DrawingFactory } from '../drawings/part-drawing';
import { createSegmentDrawing } from '../drawings/segment-digits';

export const drawFourDigitDisplay: DrawingFactory<'fourDigitDisplay'> = (definition) =>
  createSegmentDrawing(<Body />, definition, '1234');
