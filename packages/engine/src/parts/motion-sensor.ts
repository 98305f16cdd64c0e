import { BUTTON_INPUT, createDigitalOutput, createLoad, createPinRow, definePart } from './definition';

const OUTPUT_VOLTAGE = 3.3;
const HOLD_US = 2_000_000;

export const MOTION_SENSOR = definePart({
  idPrefix: 'motion',
  category: 'sensors',
  searchTerms: ['PIR', 'HC-SR501'],
  geometry: {
    width: 120,
    height: 120,
    body: { x: 0, y: 0, width: 120, height: 102 },
    pins: createPinRow(50, 110, { vcc: 'supply', out: 'digitalOutput', gnd: 'ground' }),
    anchors: { dome: { x: 60, y: 41, radius: 35 } },
  },
  inputs: { motion: BUTTON_INPUT },
  outputs: { isTriggered: { kind: 'boolean', isDetail: true } },
  elements: [
    createLoad(0.05, { maxVoltage: 20 }),
    { ...createDigitalOutput('out'), getVoltage: ({ levels }) => levels * OUTPUT_VOLTAGE },
  ],
  createBehavior(part) {
    const state = part.createState({ isTriggered: false });
    const holdTimer = part.createTimer(() => setTriggered(false));

    function setTriggered(isTriggered: boolean): void {
      state.isTriggered = isTriggered;
      part.setLevels(Number(isTriggered));
      part.publishOutputs();
    }

    return {
      handleInputs() {
        if (part.getInputs().motion) {
          holdTimer.cancel();
          setTriggered(true);
        } else if (state.isTriggered && !holdTimer.isScheduled()) {
          holdTimer.schedule(part.getTimeUs() + HOLD_US);
        }
      },
      getOutputs: () => ({ ...state }),
    };
  },
});
