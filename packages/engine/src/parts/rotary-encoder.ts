import { BUTTON_INPUT, createPinRow, createPullUp, definePart } from './definition';

const PULL_UP_OHMS = 10_000;
const CLK_CLOSED = 1;
const DT_CLOSED = 2;
const CLOCKWISE_LEVELS = [0, CLK_CLOSED, CLK_CLOSED | DT_CLOSED, DT_CLOSED];
const DETENT_US = 20_000;
const DETENT_DEGREES = 18;

export const ROTARY_ENCODER = definePart({
  idPrefix: 'encoder',
  category: 'inputs',
  searchTerms: ['KY-040', 'EC11', 'encoder'],
  geometry: {
    width: 80,
    height: 110,
    body: { x: 2, y: 0, width: 76, height: 92 },
    pins: createPinRow(20, 100, {
      clk: 'digitalOutput',
      dt: 'digitalOutput',
      sw: 'contact',
      vcc: 'supply',
      gnd: 'ground',
    }),
    anchors: { knob: { x: 40, y: 35 } },
  },
  optionalPins: ['sw'],
  inputs: { turn: { kind: 'steps', min: -1000, max: 1000 }, pressed: BUTTON_INPUT },
  outputs: { angleDegrees: { kind: 'number', unit: '°', isDetail: true } },
  elements: [
    createPullUp('clk', PULL_UP_OHMS),
    createPullUp('dt', PULL_UP_OHMS),
    { kind: 'switch', fromPin: 'clk', toPin: 'gnd', levelMask: CLK_CLOSED, closedValue: CLK_CLOSED },
    { kind: 'switch', fromPin: 'dt', toPin: 'gnd', levelMask: DT_CLOSED, closedValue: DT_CLOSED },
    { kind: 'switch', fromPin: 'sw', toPin: 'gnd', input: 'pressed', closedValue: 1 },
  ],
  connections: { clk: { to: 'interrupt' }, sw: { to: 'inputPullup' } },
  createBehavior(part) {
    // Both count quarters of a detent.
    const state = part.createState({ position: 0, target: 0 });
    const timer = part.createTimer(turnQuarter);

    function turnQuarter(timeUs: number): void {
      if (state.position === state.target) return;
      state.position += Math.sign(state.target - state.position);
      timer.schedule(timeUs + DETENT_US / CLOCKWISE_LEVELS.length);
      part.setLevels(CLOCKWISE_LEVELS[state.position & 3]);
      part.publishOutputs();
    }

    return {
      handleEvent(detentCount) {
        state.target += Number(detentCount) * CLOCKWISE_LEVELS.length;
        if (!timer.isScheduled()) turnQuarter(part.getTimeUs());
      },
      getOutputs: () => ({ angleDegrees: (state.position / CLOCKWISE_LEVELS.length) * DETENT_DEGREES }),
    };
  },
});
