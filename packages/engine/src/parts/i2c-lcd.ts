import { I2C_ELEMENTS } from './common/i2c-target';
import { getLcdAnchors, LCD_OUTPUTS, LCD_PANELS, LCD_SIZE_PROP } from './common/lcd-panel';
import { createLoad, createPinColumn, definePart } from './definition';

/** An HD44780 module behind a PCF8574 port expander. */
export const I2C_LCD = definePart({
  idPrefix: 'lcd',
  category: 'displays',
  searchTerms: ['LCD1602', 'LCD2004', 'PCF8574', 'HD44780', 'LiquidCrystal_I2C', '16x2', '20x4'],
  props: { size: LCD_SIZE_PROP, address: { kind: 'choice', format: 'hex', choices: [0x27, 0x3f, 0x20] } },
  geometry: ({ size }) => {
    const { width, height } = LCD_PANELS[size];
    return {
      width: width + 40,
      height,
      body: { x: 18, y: 0, width: width + 22, height },
      pins: createPinColumn(10, 30, { gnd: 'ground', vcc: 'supply', sda: 'i2cData', scl: 'i2cClock' }),
      anchors: getLcdAnchors(size, 40, 0),
    };
  },
  hasLegs: false,
  outputs: LCD_OUTPUTS,
  elements: [createLoad(25), ...I2C_ELEMENTS],
});
