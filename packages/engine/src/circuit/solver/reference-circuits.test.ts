import { describe, expect, it } from 'vitest';
import { startProgram, writeSketch } from '../../simulation/testing/run-sketch';
import { buildSchematic } from '../testing';

/** By the letter of a SPICE element: its pins, and its part for a value in Ω, µF or V. */
const ELEMENTS = {
  R: [['1', '2'], (resistanceOhms) => resistanceOhms],
  C: [['positive', 'negative'], (capacitanceMicrofarads) => ['capacitor', { capacitanceMicrofarads }]],
  V: [['positive', 'negative'], (voltageVolts) => ['battery', { voltageVolts }]],
  D: [['anode', 'cathode'], () => 'diode'],
  Q: [['collector', 'base', 'emitter'], () => 'npnTransistor'],
  M: [['drain', 'gate', 'source'], () => 'nmosTransistor'],
};

const HIGH = writeSketch('pinMode(9, OUTPUT); digitalWrite(9, HIGH);');
const PULSE = writeSketch('pinMode(9, OUTPUT); digitalWrite(9, HIGH); delay(100); digitalWrite(9, LOW);');
const SQUARE_WAVE = writeSketch('pinMode(9, OUTPUT);', 'digitalWrite(9, 1); delay(10); digitalWrite(9, 0); delay(10);');

/** An element of `netlist` is a letter, its nets and its value. The net `0` is ground, `v` is 5 V and `p` is pin 9. */
function startNetlist(netlist, program = HIGH) {
  const parts = {};
  const wires = [];
  const lastPinIds = { 0: 'uno:GND1', v: 'uno:5V', p: 'uno:9' };
  netlist.split(', ').forEach((line, index) => {
    const [letter, ...fields] = line.split(' ');
    const [pinNames, createPart] = ELEMENTS[letter];
    parts[`e${index}`] = createPart(Number(fields.at(-1)));
    pinNames.forEach((pinName, order) => {
      const pinId = `e${index}:${pinName}`;
      if (lastPinIds[fields[order]]) wires.push(`${lastPinIds[fields[order]]}-${pinId}`);
      lastPinIds[fields[order]] = pinId;
    });
  });
  const simulation = startProgram(program, { schematic: buildSchematic(parts, wires.join(' ')), isReversible: true });
  function readOutput(timeMs) {
    if (timeMs) simulation.advanceTo(timeMs);
    return simulation.probe({ kind: 'pin', pinId: lastPinIds.out }).voltage;
  }
  return { simulation, readOutput };
}

// The expected voltages are from ngspice, with the parts' piecewise linear models as behavioural sources.
describe('the solver beside ngspice', () => {
  it.each([
    ['an emitter follower', 'R p b 10000, Q v b out, R out 0 220', 2.9654],
    ['a biased amplifier', 'R v b 47000, R b 0 22000, Q out b e, R v out 2200, R e 0 1000', 3.3039],
    ['collector feedback', 'R out b 100000, Q out b 0, R v out 1000', 2.8393],
    ['a Darlington pair', 'R p b 1000000, Q out b m, Q out m 0, R v out 47', 3.2742],
    ['a current limiter', 'R p b 10000, Q out b e, R e 0 47, Q b e 0, R v out 100', 3.5252],
    ['a current limiter in reverse order', 'Q b e 0, R p b 10000, Q out b e, R e 0 47, R v out 100', 3.5252],
    ['a source follower', 'R p g 220, M v g out, R out 0 100', 2.501],
    ['two supplies behind diodes', 'V h 0 6, D h out, D v out, R out 0 1000', 5.2999],
    ['a bridge rectifier', 'V a b 9, D a out, D b out, D 0 a, D 0 b, R out 0 1000', 7.5998],
  ])('finds the operating point of %s', (_name, netlist, voltage) => {
    expect(startNetlist(netlist).readOutput(5)).toBeCloseTo(voltage, 3);
  });

  it.each([
    ['a high-pass filter', 'C p out 10, R out 0 10000', PULSE, { 10: 4.5242, 110: -2.8599, 300: -0.4277 }],
    ['an RC ladder', 'R p a 10000, C a 0 10, R a out 10000, C out 0 1', PULSE, { 10: 0.1727, 150: 2.0578 }],
    ['a PWM filter', 'R p out 10000, C out 0 47', writeSketch('analogWrite(9, 64);'), { 100: 0.2404, 2000: 1.2384 }],
    ['a peak detector', 'R p a 1000, D a out, C out 0 10, R out 0 47000', PULSE, { 10: 2.6942, 300: 2.7511 }],
    ['a charge pump', 'R p q 220, C a q 10, D v a, D a out, C out 0 10, R out 0 100000', SQUARE_WAVE, { 45: 7.315 }],
  ])('follows the transient of %s', (_name, netlist, program, voltagesByTimeMs) => {
    const { readOutput } = startNetlist(netlist, program);
    for (const [timeMs, voltage] of Object.entries(voltagesByTimeMs)) {
      expect(readOutput(Number(timeMs))).toBeCloseTo(voltage, 2);
    }
  });
});

describe.each(['Q out a 0, Q other b 0', 'Q other b 0, Q out a 0'])('the cross-coupled pair %s', (pair) => {
  const loadedPair = `${pair}, R v out 1000, R v other 1000`;

  it('holds either state of a latch, also after a step back', () => {
    const createWriteCode = (level) => `digitalWrite(9, ${level}); pinMode(9, OUTPUT); pinMode(9, INPUT); delay(10);`;
    const { simulation, readOutput } = startNetlist(
      `${loadedPair}, R other a 10000, R out b 10000, R p a 470`,
      writeSketch('', createWriteCode('LOW') + createWriteCode('HIGH')),
    );
    expect([5, 15, 25, 35].map((timeMs) => readOutput(timeMs) > 2.5)).toEqual([true, false, true, false]);
    while (simulation.timeMs > 25) simulation.stepBack();
    expect(readOutput()).toBeCloseTo(4.609, 3);
    while (simulation.timeMs > 15) simulation.stepBack();
    expect(readOutput()).toBeCloseTo(0.2, 3);
  });

  it('oscillates as a multivibrator with half periods of RC × ln(9.1 V / 4.3 V)', () => {
    const { readOutput } = startNetlist(`${loadedPair}, R v a 47000, R v b 33000, C other a 10, C out b 10`);
    const levels = Array.from({ length: 1000 }, (_, index) => readOutput(index + 1) > 0.3);
    const edgesMs = levels.flatMap((level, index) => (level === levels[index - 1] ? [] : index)).slice(-3);
    const halfPeriodsMs = [edgesMs[1] - edgesMs[0], edgesMs[2] - edgesMs[1]].sort();
    expect(halfPeriodsMs).toEqual([expect.closeTo(247, -0.6), expect.closeTo(352, -0.6)]);
  });
});
