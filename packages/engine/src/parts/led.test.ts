import { describe, expect, it } from 'vitest';
import { buildLedMatrix } from '../circuit/testing';
import { buildLedCircuit, createPulseCode, runProgram, writeSketch } from '../simulation/testing/run-sketch';

/** (5 V − 2 V) / 220 Ω. */
const FULL_CURRENT_MA = 13.636;

describe('LED', () => {
  it.each([
    ['PWM', writeSketch('analogWrite(9, 51);'), 0.2],
    ['software PWM', writeSketch('pinMode(9, OUTPUT);', createPulseCode(9, 3000, 9000)), 0.25],
    [
      'a level that follows fast switching',
      writeSketch(`pinMode(9, 1); ${createPulseCode(9, 9, 9).repeat(3)} digitalWrite(9, 1);`),
      1,
    ],
  ])('shows the mean current of %s', (_name, program, dutyCycle) => {
    const { parts } = runProgram(program, { schematic: buildLedCircuit(9) }).frame;
    expect(parts.d1).toMatchObject({ currentMa: expect.closeTo(FULL_CURRENT_MA * dutyCycle, 1) });
  });

  it('glows steadily in a multiplexed matrix', () => {
    const program = writeSketch(
      'for (int i = 0; i < 6; i++) { pinMode(i, OUTPUT); digitalWrite(i, i >= 3); }',
      `for (int i = 0; i < 3; i++) {
        digitalWrite(i, HIGH); digitalWrite(3 + i, LOW); delay(3); digitalWrite(3 + i, HIGH); digitalWrite(i, LOW);
      }`,
    );
    const { trace, frame, codes } = runProgram(program, { schematic: buildLedMatrix(3), durationMs: 500 });
    const settledStates = [...trace.partStates.get('d1_1')!.filter(([atMs]) => atMs > 20), [500, frame.parts.d1_1]];
    for (const [, state] of settledStates) {
      expect(state).toMatchObject({ currentMa: expect.closeTo(FULL_CURRENT_MA / 3, 1) });
    }
    expect(frame.parts.d0_1).toMatchObject({ brightness: 0 });
    expect(codes).toEqual([]);
  });
});
