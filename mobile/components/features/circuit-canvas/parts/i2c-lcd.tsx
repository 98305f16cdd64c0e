import Body from '@blinkbench/mobile/assets/parts/i2c-lcd.svg';
import LargeBody from '@blinkbench/mobile/assets/parts/i2c-lcd-20x4.svg';

import { createLcdDrawing } from '../drawings/lcd-screen';
import type { DrawingFactory } from '../drawings/part-drawing';

export const drawI2cLcd: DrawingFactory<'i2cLcd'> = (definition, { size }) =>
  createLcdDrawing(size === '20x4' ? <LargeBody /> : <Body />, definition);
