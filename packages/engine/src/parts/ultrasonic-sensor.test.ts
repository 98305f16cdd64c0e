import { describe, expect, it } from 'vitest';
import { buildSchematic } from '../circuit/testing';
import { createPulseCode, runProgram, writeBlocks, writeSketch } from '../simulation/testing/run-sketch';

describe('ultrasonic sensor', () => {
  const schematic = buildSchematic(
    { u1: 'ultrasonicSensor' },
    'uno:5V-u1:vcc uno:GND1-u1:gnd uno:7-u1:trig uno:2-u1:echo',
  );
  const trigger = `Serial.begin(9600); pinMode(7, OUTPUT); ${createPulseCode(7, 10, 0)}`;

  it.each([
    ['the distance block', writeBlocks('setup:', '  print(distance(7, 2))')],
    ['pulseIn', writeSketch(`${trigger} Serial.println(pulseIn(2, HIGH) / 58);`)],
    [
      'a polling loop',
      writeSketch(`${trigger} while (!digitalRead(2)); long start = micros(); while (digitalRead(2));
        long end = micros(); Serial.println((end - start + 29) / 58);`),
    ],
    [
      'an interrupt',
      writeSketch(
        `attachInterrupt(0, onEdge, CHANGE); ${trigger} delay(50); Serial.println((width + 29) / 58);`,
        '',
        'volatile long width; void onEdge() { width = micros() - width; }',
      ),
    ],
  ])('is measured by %s', (_name, program) => {
    for (const value of [2, 123, 400]) {
      const { lines, codes } = runProgram(program, { schematic, events: [{ atMs: 0, componentId: 'u1', value }] });
      expect([lines, codes]).toEqual([[String(value)], []]);
    }
  });
});
