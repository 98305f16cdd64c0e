import { describe, expect, it } from 'vitest';
import { createTraceRecorder, type Simulation } from '.';
import { startProgram, writeBlocks, writeSketch } from './testing/run-sketch';

const DURATION_MS = 400;
const EVENTS = [70.3, 150, 233.33, 300.01].map((atMs, index) => ({ atMs, pin: '2', voltage: (index % 2) * 5 }));
const SETUP = 'pinMode(2, INPUT_PULLUP); pinMode(13, OUTPUT);';
const START_TIMER = 'TCCR1A = 0; TCCR1B = _BV(WGM12) | _BV(CS12); OCR1A = 5600; TIFR1 = 0xff;';

const PROGRAMS = {
  'wait until blocks': writeBlocks(
    'loop:',
    '  waitUntil(not digitalReadPullup(2))',
    '  digitalWrite(13, HIGH)',
    '  waitUntil(digitalReadPullup(2))',
    '  digitalWrite(13, LOW)',
  ),
  'a poll with a delay': writeSketch(SETUP, 'digitalWrite(13, !digitalRead(2)); delayMicroseconds(170);'),
  'a deadline with a delay': writeSketch(
    SETUP,
    'if (millis() - lastMs >= 85) { lastMs = millis(); digitalWrite(13, isOn = !isOn); } delayMicroseconds(90);',
    'unsigned long lastMs; bool isOn;',
  ),
  'an interrupt during a delay': writeSketch(
    `${SETUP} attachInterrupt(0, toggleLed, CHANGE);`,
    'digitalWrite(13, isOn); delay(3);',
    'volatile bool isOn; void toggleLed() { isOn = !isOn; }',
  ),
  'a timer interrupt': writeSketch(
    `${SETUP} ${START_TIMER} TIMSK1 = _BV(OCIE1A);`,
    'digitalWrite(13, isOn);',
    'volatile bool isOn; ISR(TIMER1_COMPA_vect) { isOn = !isOn; }',
  ),
  'a poll of a timer flag': writeSketch(
    `${SETUP} ${START_TIMER}`,
    'loop_until_bit_is_set(TIFR1, OCF1A); TIFR1 = _BV(OCF1A); PINB = _BV(PB5);',
  ),
};

describe.each(Object.entries(PROGRAMS))('fast-forward of %s', (_name, program) => {
  function recordEdges(advanceSimulation: (simulation: Simulation) => unknown) {
    const { trace, observer } = createTraceRecorder();
    const simulation = startProgram(program, { events: EVENTS, observer });
    let callCount = 0;
    for (; simulation.timeMs < DURATION_MS; callCount++) advanceSimulation(simulation);
    return { edges: trace.pinLevels.get('13')?.listChanges(), callCount };
  }

  it('gives the edges of a run in steps too short to skip an iteration, in a few slices', () => {
    const sliced = recordEdges((simulation) => simulation.advanceSlice(DURATION_MS));
    expect(sliced.edges).toHaveLength(4);
    expect(sliced.edges).toEqual(recordEdges((simulation) => simulation.advanceTo(simulation.timeMs + 0.05)).edges);
    expect(sliced.callCount).toBeLessThan(4);
  });
});
