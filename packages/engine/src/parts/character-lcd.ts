import { getLcdAnchors, LCD_OUTPUTS, LCD_PANELS, LCD_SIZE_PROP } from './common/lcd-panel';
import {
  assignToAll,
  createLoad,
  createPinRow,
  definePart,
  LED_FORWARD_VOLTAGE,
  listNumberedNames,
  type OutputElement,
} from './definition';

const DATA_PINS = listNumberedNames('d', 0, 7);
/** Set in the levels while the controller drives the data pins with the low byte. */
const READ_LEVEL = 0x100;

/** An HD44780 module with its parallel interface. */
export const CHARACTER_LCD = definePart({
  idPrefix: 'lcd',
  category: 'displays',
  searchTerms: ['LCD1602', 'LCD2004', 'HD44780', 'LiquidCrystal', '16x2', '20x4'],
  props: { size: LCD_SIZE_PROP },
  geometry: ({ size }) => {
    const { width, height } = LCD_PANELS[size];
    return {
      width,
      height: height + 20,
      body: { x: 0, y: 18, width, height: height + 2 },
      pins: createPinRow(30, 10, {
        vss: 'ground',
        vdd: 'supply',
        v0: 'analogInput',
        ...assignToAll(['rs', 'rw', 'e', ...DATA_PINS], 'digitalInput'),
        a: 'positive',
        k: 'negative',
      }),
      anchors: getLcdAnchors(size, 0, 24),
    };
  },
  optionalPins: [...DATA_PINS.slice(0, 4), 'a', 'k'],
  outputs: LCD_OUTPUTS,
  elements: [
    createLoad(1, { fromPin: 'vdd', toPin: 'vss' }),
    // The backlight has its own resistor.
    { kind: 'diode', fromPin: 'a', toPin: 'k', forwardVoltage: LED_FORWARD_VOLTAGE, resistanceOhms: 100 },
    ...DATA_PINS.map((toPin, bit): OutputElement<unknown> => ({
      kind: 'output',
      fromPin: 'vdd',
      toPin,
      levelMask: READ_LEVEL | (1 << bit),
      resistanceOhms: 500,
      getVoltage: ({ levels, supplyVoltage }) => (levels & READ_LEVEL ? ((levels >> bit) & 1) * supplyVoltage : null),
    })),
  ],
  connections: {
    ...assignToAll(DATA_PINS.slice(0, 4), null),
    v0: { to: 'ground', seriesOhms: 1000 },
    rw: { to: 'ground' },
    a: { to: 'supply' },
    k: { to: 'ground' },
  },
});
