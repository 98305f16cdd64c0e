import Body from '@blinkbench/mobile/assets/parts/character-lcd.svg';
import LargeBody from '@blinkbench/mobile/assets/parts/character-lcd-20x4.svg';

import { createLcdDrawing } from '../drawings/lcd-screen';
import type { DrawingFactory } from '../drawings/part-drawing';

export const drawCharacterLcd: DrawingFactory<'characterLcd'> = (definition, { size }) =>
  createLcdDrawing(size === '20x4' ? <LargeBody /> : <Body />, definition);
