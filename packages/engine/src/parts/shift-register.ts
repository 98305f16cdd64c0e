import {
  assignToAll,
  createDigitalOutput,
  createLoad,
  createPinRow,
  definePart,
  listNumberedNames,
  type OutputElement,
} from './definition';

const OUTPUT_PINS = listNumberedNames('q', 0, 7);
/** The bit of the levels above the latched byte. */
const SERIAL_OUT_LEVEL = 0x100;

/** A 74HC595. */
export const SHIFT_REGISTER = definePart({
  idPrefix: 'register',
  category: 'modules',
  searchTerms: ['SN74HC595', 'shiftOut', 'SPI'],
  geometry: {
    width: 90,
    height: 50,
    body: { x: 2, y: 14, width: 86, height: 22 },
    pins: {
      ...createPinRow(10, 40, { ...assignToAll(OUTPUT_PINS.slice(1), 'driverOutput'), gnd: 'ground' }),
      ...createPinRow(10, 10, {
        vcc: 'supply',
        q0: 'driverOutput',
        ...assignToAll(['data', 'outputEnable', 'latch', 'clock', 'clear'], 'digitalInput'),
        serialOut: 'digitalOutput',
      }),
    },
  },
  optionalPins: [...OUTPUT_PINS, 'serialOut'],
  pinMarkings: { outputEnable: 'OE', serialOut: 'Q7S' },
  outputs: { value: { kind: 'number' } },
  elements: [
    createLoad(0.08),
    ...OUTPUT_PINS.map((pin, bit): OutputElement<unknown> => ({
      ...createDigitalOutput(pin, 1 << bit),
      sensePins: ['outputEnable'],
      getVoltage: ({ levels, senseLevels, supplyVoltage }) => (senseLevels ? null : (levels >> bit) * supplyVoltage),
    })),
    createDigitalOutput('serialOut', SERIAL_OUT_LEVEL),
  ],
  connections: { outputEnable: { to: 'ground' }, clear: { to: 'supply' }, serialOut: null },
});
