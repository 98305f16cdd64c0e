import { definePart } from './part-definition';

export const SUPPLY_VOLTAGE = 5;
export const PULL_UP_OHMS = 35_000;
export const MAX_PIN_CURRENT_MA = 40;
export const MAX_SUPPLY_CURRENT_MA = 500;

/** Pin names by Arduino pin number: `A0` is 14. */
export const IO_PIN_NAMES: readonly string[] = [
  ...Array.from({ length: 14 }, (_, index) => String(index)),
  ...Array.from({ length: 6 }, (_, index) => `A${index}`),
];

export const PWM_PIN_NUMBERS: readonly number[] = [3, 5, 6, 9, 10, 11];

export const UNO = definePart({
  idPrefix: 'uno',
  width: 290,
  height: 210,
  pins: {
    '0': { x: 270, y: 10 },
    '1': { x: 260, y: 10 },
    '2': { x: 250, y: 10 },
    '3': { x: 240, y: 10 },
    '4': { x: 230, y: 10 },
    '5': { x: 220, y: 10 },
    '6': { x: 210, y: 10 },
    '7': { x: 200, y: 10 },
    '8': { x: 180, y: 10 },
    '9': { x: 170, y: 10 },
    '10': { x: 160, y: 10 },
    '11': { x: 150, y: 10 },
    '12': { x: 140, y: 10 },
    '13': { x: 130, y: 10 },
    GND1: { x: 120, y: 10 },
    AREF: { x: 110, y: 10 },
    IOREF: { x: 140, y: 200 },
    RESET: { x: 150, y: 200 },
    '3V3': { x: 160, y: 200 },
    '5V': { x: 170, y: 200 },
    GND2: { x: 180, y: 200 },
    GND3: { x: 190, y: 200 },
    VIN: { x: 200, y: 200 },
    A0: { x: 220, y: 200 },
    A1: { x: 230, y: 200 },
    A2: { x: 240, y: 200 },
    A3: { x: 250, y: 200 },
    A4: { x: 260, y: 200 },
    A5: { x: 270, y: 200 },
  },
  anchors: { builtInLed: { x: 125, y: 61 } },
  hasLegs: false,
  joinedPins: [
    ['GND1', 'GND2', 'GND3'],
    ['5V', 'VIN', 'IOREF'],
  ],
  supplyVoltages: { GND1: 0, '5V': SUPPLY_VOLTAGE, '3V3': 3.3 },
  elements: [{ kind: 'resistor', fromPin: '5V', toPin: 'RESET', resistanceOhms: 10_000 }],
});
