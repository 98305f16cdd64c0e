import Body from '@blinkbench/mobile/assets/parts/clock-display.svg';

import type { DrawingFactory } from '../drawings/part-drawing';
import { createSegmentDrawing } from '../drawings/segment-digits';

export const drawClockDisplay: DrawingFactory<'clockDisplay'> = (definition) =>
  createSegmentDrawing(<Body />, definition, '0930');
