import { I2C_ELEMENTS } from './common/i2c-target';
import { createLoad, createPinRow, definePart } from './definition';

/** A DS1307 module with its backup battery. */
export const REAL_TIME_CLOCK = definePart({
  idPrefix: 'clock',
  category: 'modules',
  searchTerms: ['DS1307', 'DS3231', 'RTClib', 'I2C'],
  geometry: {
    width: 110,
    height: 110,
    body: { x: 0, y: 0, width: 110, height: 92 },
    pins: createPinRow(40, 100, { gnd: 'ground', vcc: 'supply', sda: 'i2cData', scl: 'i2cClock' }),
  },
  elements: [createLoad(1.5, { minVoltage: 4 }), ...I2C_ELEMENTS],
});
