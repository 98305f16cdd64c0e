import { I2C_ELEMENTS } from './common/i2c-target';
import { createLoad, createPinRow, definePart } from './definition';

const COLUMN_COUNT = 128;
const ROW_COUNT = 64;

/** An SSD1306 module with its I2C interface. */
export const OLED_DISPLAY = definePart({
  idPrefix: 'oled',
  category: 'displays',
  searchTerms: ['SSD1306', '128x64', 'I2C'],
  props: { address: { kind: 'choice', format: 'hex', choices: [0x3c, 0x3d] } },
  geometry: {
    width: 110,
    height: 120,
    body: { x: 0, y: 18, width: 110, height: 102 },
    pins: createPinRow(40, 10, { gnd: 'ground', vcc: 'supply', scl: 'i2cClock', sda: 'i2cData' }),
    anchors: {
      screen: {
        x: 7,
        y: 46,
        width: 96,
        height: 48,
        pitchX: 0.75,
        pitchY: 0.75,
        columnCount: COLUMN_COUNT,
        rowCount: ROW_COUNT,
      },
    },
  },
  outputs: { rows: { kind: 'bitmap' }, brightness: { kind: 'number', unit: 'ratio', isDetail: true } },
  elements: [createLoad(10), ...I2C_ELEMENTS],
});
