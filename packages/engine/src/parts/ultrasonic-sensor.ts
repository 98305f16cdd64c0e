import { watchEdges } from './common/edges';
import { createDigitalOutput, createLoad, createPinRow, definePart } from './definition';

/** From the end of the trigger pulse to the start of the echo, during which an HC-SR04 sends its burst. */
const BURST_DURATION_US = 460;
const ECHO_US_PER_CM = 58;

export const ULTRASONIC_SENSOR = definePart({
  idPrefix: 'distance',
  category: 'sensors',
  searchTerms: ['HC-SR04', 'sonar'],
  geometry: {
    width: 170,
    height: 100,
    body: { x: 0, y: 0, width: 170, height: 80 },
    pins: createPinRow(70, 90, { vcc: 'supply', trig: 'digitalInput', echo: 'digitalOutput', gnd: 'ground' }),
  },
  inputs: { distanceCm: { kind: 'range', unit: 'cm', min: 2, max: 400, step: 1, defaultValue: 100 } },
  elements: [createLoad(2), createDigitalOutput('echo')],
  createBehavior(part) {
    const echoEndTimer = part.createTimer(() => part.setLevels(0));
    const echoStartTimer = part.createTimer((dueUs) => {
      echoEndTimer.schedule(dueUs + Math.round(part.getInputs().distanceCm * ECHO_US_PER_CM));
      part.setLevels(1);
    });
    watchEdges(part, 'trig', (isHigh) => {
      if (isHigh || echoStartTimer.isScheduled() || echoEndTimer.isScheduled()) return;
      echoStartTimer.schedule(part.getTimeUs() + BURST_DURATION_US);
    });
    return {};
  },
});
