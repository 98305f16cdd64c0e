import { describe, expect, it } from 'vitest';
import { buildSchematic } from '../../circuit/testing';
import { runProgram, writeSketch } from '../testing/run-sketch';

describe('RESET', () => {
  it('restarts the program and its clock while RESET is low', () => {
    const program = writeSketch(
      'Serial.begin(9600); Serial.println(millis() + ++bootCount); pinMode(7, OUTPUT); digitalWrite(7, HIGH);',
      '',
      'int bootCount;',
    );
    const { frame, simulation } = runProgram(program, {
      schematic: buildSchematic(
        { s1: 'pushButton', s2: 'pushButton' },
        'uno:RESET-s1:1a s1:2a-uno:GND1 uno:7-s2:1a s2:2a-uno:5V',
      ),
      events: [1, 0, 1].map((value, index) => ({ atMs: 500 + 6000 * index, componentId: 's1', value })),
      durationMs: 13_000,
    });
    expect(frame.serialLines.map(({ atMs, text }) => [Math.round(atMs), text])).toEqual([
      [0, '1'],
      [6500, '1'],
    ]);
    expect(simulation.probe({ kind: 'pin', pinId: 'uno:7' }).voltage).toBeNull();
    expect(frame.diagnostics).toEqual([]);
  });

  it('can be pulled low by a pin of the board', () => {
    const program = writeSketch('Serial.begin(9600); Serial.println("boot"); delay(600); pinMode(4, OUTPUT);');
    expect(runProgram(program, { schematic: buildSchematic({}, 'uno:4-uno:RESET') }).lines).toHaveLength(4);
  });
});

describe('analog reference', () => {
  it('is the AREF pin only after analogReference(EXTERNAL)', () => {
    const schematic = buildSchematic(
      { r1: 3000, r2: 1000 },
      'uno:3V3-uno:AREF uno:5V-r1:1 r1:2-r2:1 r2:1-uno:A0 r2:2-uno:GND1',
    );
    const print = 'Serial.println(analogRead(A0));';
    const program = writeSketch(`Serial.begin(9600); ${print} analogReference(EXTERNAL); ${print}`);
    // 1.25 V against 5 V, then against 3.3 V.
    expect(runProgram(program, { schematic }).lines).toEqual(['256', '387']);
  });
});

describe('a waveform wired to an input', () => {
  const globals = '#include <Servo.h>\nServo arm; volatile int edgeCount; void countEdge() { edgeCount++; }';

  it.each([
    ['analogWrite(9, 51); Serial.print(pulseIn(2, HIGH));', '408'],
    ['arm.attach(9); arm.writeMicroseconds(1200); Serial.print(pulseIn(2, LOW));', '18800'],
    ['tone(9, 500); attachInterrupt(0, countEdge, RISING); delay(1000); Serial.print(edgeCount);', '500'],
    ['tone(9, 125); while (digitalRead(2)); while (!digitalRead(2)); Serial.print(micros() / 100);', '80'],
  ])('has its edges: %s', (setup, expectedLine) => {
    const program = writeSketch(`Serial.begin(9600); ${setup}`, '', globals);
    expect(runProgram(program, { schematic: buildSchematic({}, 'uno:9-uno:2') })).toMatchObject({
      lines: [expectedLine],
      codes: [],
    });
  });
});
