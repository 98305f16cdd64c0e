import { createFlickerFilter } from './common/flicker-filter';
import {
  assignToAll,
  createPinRow,
  definePart,
  GRID_SIZE,
  listNumberedNames,
  type PinDefinition,
  type ResistorElement,
} from './definition';

export const SUPPLY_VOLTAGE = 5;
export const PULL_UP_OHMS = 35_000;
export const MAX_PIN_CURRENT_MA = 40;
export const MAX_SUPPLY_CURRENT_MA = 500;
const BUILT_IN_LED_CURRENT_MA = 4;

const DIGITAL_PIN_NAMES = listNumberedNames('', 0, 13);
const ANALOG_PIN_NAMES = listNumberedNames('A', 0, 5);

/** From right to left, with a gap between the two headers. */
const DIGITAL_PINS = Object.fromEntries<PinDefinition>(
  DIGITAL_PIN_NAMES.map((name, index) => [
    name,
    { x: (index < 8 ? 270 : 260) - index * GRID_SIZE, y: 10, role: 'bidirectional' },
  ]),
);

/** Pin names by Arduino pin number: `A0` is 14. */
export const IO_PIN_NAMES: readonly string[] = [...DIGITAL_PIN_NAMES, ...ANALOG_PIN_NAMES];

export const PWM_PIN_NUMBERS: readonly number[] = [3, 5, 6, 9, 10, 11];

/** What the board draws from a battery on VIN, which then is no supply: 50 mA at 9 V. */
export const REGULATOR_LOAD: ResistorElement = { kind: 'resistor', fromPin: 'VIN', toPin: 'GND1', resistanceOhms: 180 };

export const UNO = definePart({
  idPrefix: 'uno',
  category: 'basics',
  searchTerms: ['Arduino', 'ATmega328P', 'R3'],
  geometry: {
    width: 290,
    height: 210,
    pins: {
      ...DIGITAL_PINS,
      GND1: { x: 120, y: 10, role: 'ground' },
      AREF: { x: 110, y: 10, role: 'analogInput' },
      ...createPinRow(90, 10, { SCL: 'i2cClock', SDA: 'i2cData' }),
      ...createPinRow(140, 200, { IOREF: 'supply', RESET: 'digitalInput', '3V3': 'supply', '5V': 'supply' }),
      ...createPinRow(180, 200, { GND2: 'ground', GND3: 'ground', VIN: 'supply' }),
      ...createPinRow(220, 200, assignToAll(ANALOG_PIN_NAMES, 'bidirectional')),
    },
    anchors: { builtInLed: { x: 125, y: 61 } },
  },
  outputs: { builtInLedBrightness: { kind: 'number', unit: 'ratio', isDetail: true } },
  hasLegs: false,
  joinedPins: [
    ['GND1', 'GND2', 'GND3'],
    ['5V', 'IOREF'],
    ['A4', 'SDA'],
    ['A5', 'SCL'],
  ],
  pinMarkings: { GND1: 'GND', GND2: 'GND', GND3: 'GND' },
  supplyVoltages: { GND1: 0, '5V': SUPPLY_VOLTAGE, '3V3': 3.3, VIN: SUPPLY_VOLTAGE },
  elements: [{ kind: 'resistor', fromPin: '5V', toPin: 'RESET', resistanceOhms: 10_000 }],
  createBehavior(part) {
    // An amplifier buffers the LED marked L, so it follows the level of pin 13 without loading the pin.
    const pin = part.getPin('13');
    const filter = createFlickerFilter(part);
    part.watchPins(['13'], () => filter.setCurrent(BUILT_IN_LED_CURRENT_MA * pin.getDutyCycle()));
    return {
      getOutputs: (isInstant) => ({ builtInLedBrightness: filter.getCurrentMa(isInstant) / BUILT_IN_LED_CURRENT_MA }),
    };
  },
});
