import { describe, expect, it } from 'vitest';
import { createOutputCode, PartRun } from './testing/run-part';

const startRun = (logic) =>
  new PartRun({
    part: ['logicGate', { logic }],
    pins: { vcc: 'VCC', gnd: 'GND', a: 4, b: 5, out: 2 },
    setup: `Serial.begin(9600); ${createOutputCode(4, 5)}
      for (int i = 0; i < 4; i++) { digitalWrite(4, i & 1); digitalWrite(5, i & 2); Serial.println(digitalRead(2)); }`,
  });

describe('logic gate', () => {
  it.each([
    ['AND', '0001'],
    ['OR', '0111'],
    ['XOR', '0110'],
    ['NAND', '1110'],
    ['NOR', '1000'],
    ['XNOR', '1001'],
  ])('as %s has the truth table %s', (logic, expected) => {
    expect(startRun(logic).readSerialLines(50).join('')).toBe(expected);
  });

  it('gives no voltage without power', () => {
    const run = startRun('AND');
    expect(run.readVoltage(50, 'out')).toBeCloseTo(5);
    run.setPowered(false);
    expect(run.readVoltage(51, 'out')).toBe(0);
  });

  it('holds a level as one of two cross-coupled gates', () => {
    const pulse = (pin) => `digitalWrite(${pin}, HIGH); digitalWrite(${pin}, LOW); Serial.println(digitalRead(2));`;
    const run = new PartRun({
      part: ['logicGate', { logic: 'NOR' }],
      otherParts: { other: ['logicGate', { logic: 'NOR' }] },
      pins: {
        vcc: 'VCC',
        gnd: 'GND',
        a: 4,
        b: 'other:out',
        out: 2,
        'other:vcc': 'VCC',
        'other:gnd': 'GND',
        'other:a': 5,
        'other:b': 2,
      },
      setup: `Serial.begin(9600); ${createOutputCode(4, 5)} ${[5, 4, 5, 4].map(pulse).join(' ')}`,
    });
    expect(run.readSerialLines(50).join('')).toBe('1010');
  });

  it('reports that it oscillates while it drives its own inverting inputs', () => {
    const pins = { vcc: 'VCC', gnd: 'GND', a: 'part:out', b: 'part:out' };
    const run = new PartRun({
      part: ['logicGate', { logic: 'NAND' }],
      pins,
      setup: 'Serial.begin(9600); delay(5); Serial.println(1);',
    });
    expect(run.readSerialLines(20)).toEqual(['1']);
    expect(run.listDiagnosticCodes()).toContain('board-difference');
  });

  it('inverts PWM', () => {
    const pins = { vcc: 'VCC', gnd: 'GND', a: 5, b: 5, out: 2 };
    const run = new PartRun({ part: ['logicGate', { logic: 'NAND' }], pins, setup: 'analogWrite(5, 51);' });
    expect(run.readVoltage(20, 'out')).toBeCloseTo(4, 1);
  });

  it('restores its output on step back', () => {
    startRun('XOR').expectReversibleSteps(20);
  });
});
