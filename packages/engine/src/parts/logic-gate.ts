import { createLoad, createPinRow, definePart } from './definition';

/** Bit N is the output for the input levels N, with `a` in bit 0. */
const TRUTH_TABLES = { AND: 0b1000, OR: 0b1110, XOR: 0b0110, NAND: 0b0111, NOR: 0b0001, XNOR: 0b1001 };
const INPUT_PINS = ['a', 'b'];
/** The gate keeps its output level, so that a loop of gates has a state. Under PWM, the solver evaluates the gate. */
const Level = { High: 1, Pulsed: 2 };
/** Of the inputs within one instant. Only a loop without a stable state has more. */
const MAX_CHANGE_COUNT = 32;

/** One gate of the 74LVC1G family on an adapter board. With its inputs joined, a NAND gate is an inverter. */
export const LOGIC_GATE = definePart({
  idPrefix: 'gate',
  category: 'modules',
  searchTerms: ['74LVC1G', 'NAND', 'XOR'],
  props: { logic: { kind: 'choice', choices: ['AND', 'OR', 'XOR', 'NAND', 'NOR', 'XNOR'] } },
  geometry: {
    width: 60,
    height: 80,
    body: { x: 2, y: 0, width: 56, height: 62 },
    pins: createPinRow(10, 70, {
      a: 'digitalInput',
      b: 'digitalInput',
      gnd: 'ground',
      out: 'digitalOutput',
      vcc: 'supply',
    }),
  },
  elements: ({ logic }) => [
    createLoad(0.1),
    {
      kind: 'output',
      fromPin: 'vcc',
      toPin: 'out',
      sensePins: INPUT_PINS,
      levelMask: Level.High | Level.Pulsed,
      getVoltage: ({ levels, senseLevels, supplyVoltage }) =>
        (levels & Level.Pulsed ? (TRUTH_TABLES[logic] >> senseLevels) & 1 : levels) * supplyVoltage,
    },
  ],
  createBehavior(part) {
    const pins = INPUT_PINS.map((name) => part.getPin(name));
    const state = part.createState({ timeUs: -1, changeCount: 0 });
    part.watchPins(INPUT_PINS, () => {
      if (part.getTimeUs() > state.timeUs) Object.assign(state, { timeUs: part.getTimeUs(), changeCount: 0 });
      if (++state.changeCount > MAX_CHANGE_COUNT) return part.reportLimit('board-difference', 'oscillation');
      const inputLevels = Number(!pins[0].isLow()) | (Number(!pins[1].isLow()) << 1);
      const isPulsed = pins.some((pin) => pin.getDutyCycle() % 1 > 0);
      part.setLevels(isPulsed ? Level.Pulsed : (TRUTH_TABLES[part.props.logic] >> inputLevels) & 1);
    });
    return {};
  },
});
