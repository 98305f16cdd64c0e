import Body from '@blinkbench/mobile/assets/parts/seven-segment.svg';

import type { DrawingFactory } from '../drawings/part-drawing';
import { createSegmentDrawing } from '../drawings/segment-digits';

export const drawSevenSegment: DrawingFactory<'sevenSegment'> = (definition) =>
  createSegmentDrawing(<Body />, definition, '5');
