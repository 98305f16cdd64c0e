import { watchEdges } from './common/edges';
import {
  assignToAll,
  createDigitalOutput,
  createLoad,
  createPinRow,
  definePart,
  listNumberedNames,
  type OutputElement,
  type PartBehavior,
  type PartContext,
} from './definition';

const OUTPUT_PINS = listNumberedNames('q', 0, 7);
/** The bit of the levels above the latched byte. */
const SERIAL_OUT_LEVEL = 0x100;

function createRegisters(part: PartContext): PartBehavior<{ value: number }> {
  const [data, clear] = [part.getPin('data'), part.getPin('clear')];
  const state = part.createState({ shifted: 0, latched: 0 });
  const updateLevels = (): void => part.setLevels(state.latched | (state.shifted & 0x80 ? SERIAL_OUT_LEVEL : 0));

  function setShifted(value: number): void {
    state.shifted = clear.isHigh() ? value & 0xff : 0;
    updateLevels();
  }

  // With both clocks on one net, the latch is one pulse behind, so it handles the edge first.
  watchEdges(part, 'latch', (isHigh) => {
    if (!isHigh) return;
    state.latched = state.shifted;
    updateLevels();
    part.publishOutputs();
  });
  watchEdges(part, 'clock', (isHigh) => {
    if (isHigh) setShifted((state.shifted << 1) | (data.isHigh() ? 1 : 0));
  });
  part.watchPins(['clear'], () => setShifted(state.shifted));
  part.connectBus({
    kind: 'shift',
    dataPin: 'data',
    clockPin: 'clock',
    outputPin: 'serialOut',
    peekByte: () => state.shifted,
    shiftByte: setShifted,
  });
  return { getOutputs: () => ({ value: state.latched }) };
}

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
  enablePins: { outputEnable: { level: 0, cause: 'outputsDisabled' }, clear: { level: 1, cause: 'registerCleared' } },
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
  createBehavior: createRegisters,
});
