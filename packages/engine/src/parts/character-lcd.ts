import { clampNumber } from '../utilities';
import { watchEdges } from './common/edges';
import { createFlickerFilter } from './common/flicker-filter';
import { Hd44780 } from './common/hd44780';
import { getLcdAnchors, LCD_OUTPUTS, LCD_PANELS, LCD_SIZE_PROP, type LcdSize } from './common/lcd-panel';
import {
  assignToAll,
  createLoad,
  createPinRow,
  definePart,
  LED_FORWARD_VOLTAGE,
  LED_ON_CURRENT_MA,
  listNumberedNames,
  type OutputElement,
  type OutputValues,
  type PartBehavior,
  type PartContext,
} from './definition';

const DATA_PINS = listNumberedNames('d', 0, 7);
/** Set in the levels while the controller drives the data pins with the low byte. */
const READ_LEVEL = 0x100;

/** The range of VDD minus V0 over which the dots go from invisible to full contrast. */
const MIN_DRIVE_VOLTAGE = 1.75;
const FULL_DRIVE_VOLTAGE = 4;
const BACKLIGHT_ELEMENT_INDEX = 1;

function createParallelInterface(part: PartContext<{ size: LcdSize }>): PartBehavior<OutputValues<typeof LCD_OUTPUTS>> {
  const controller = new Hd44780(part);
  const [vdd, v0, rs, rw, ...dataPins] = ['vdd', 'v0', 'rs', 'rw', ...DATA_PINS].map((name) => part.getPin(name));
  const backlight = createFlickerFilter(part);
  part.watchLed(BACKLIGHT_ELEMENT_INDEX, backlight.setCurrent);
  part.watchPins(['vdd', 'v0'], () => part.publishOutputs());
  watchEdges(part, 'e', (isHigh) => {
    // The controller has pull-ups on RS, RW and the data pins, so an open one is high.
    const isData = !rs.isLow();
    const isRead = !rw.isLow();
    part.setLevels(isHigh && isRead ? READ_LEVEL | controller.readBus(isData) : 0);
    if (isHigh) return;
    let busValue = 0;
    for (let bit = 0; bit < dataPins.length; bit++) if (!dataPins[bit].isLow()) busValue |= 1 << bit;
    controller.strobeBus(isData, isRead, busValue);
  });
  return {
    getOutputs(isInstant) {
      const driveVoltage = (part.isPowered() && vdd.getVoltage() - v0.getVoltage()) || 0;
      return {
        ...controller.getOutputs(),
        isBacklightOn: backlight.getCurrentMa(isInstant) >= LED_ON_CURRENT_MA,
        contrast: clampNumber((driveVoltage - MIN_DRIVE_VOLTAGE) / (FULL_DRIVE_VOLTAGE - MIN_DRIVE_VOLTAGE), 0, 1),
      };
    },
  };
}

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
  enablePins: { v0: { level: 0, cause: 'lcdContrast' }, rw: { level: 0, cause: 'lcdReadMode' } },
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
  createBehavior: createParallelInterface,
});
