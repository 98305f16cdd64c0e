import { describe, expect, it } from 'vitest';
import { buildSchematic } from '../circuit/testing';
import { createPulseCode, runProgram, writeBlocks, writeSketch } from '../simulation/testing/run-sketch';

describe('servo', () => {
  const wiring = 'uno:7-m1:signal uno:GND1-m1:gnd';
  const schematic = buildSchematic({ m1: 'servo' }, `${wiring} uno:5V-m1:vcc`);
  const createServoSketch = (setup: string) => writeSketch(setup, '', '#include <Servo.h>\nServo arm;');

  it.each([
    ['an angle', createServoSketch('arm.attach(7); arm.write(10);'), 10],
    ['an angle written before attach', createServoSketch('arm.write(170); arm.attach(7);'), 170],
    ['a pulse width', createServoSketch('arm.attach(7); arm.writeMicroseconds(1472);'), 90],
    ['a custom range', createServoSketch('arm.attach(7, 1008, 1936); arm.write(0);'), 45],
    [
      'its last angle once detached',
      createServoSketch('arm.attach(7); arm.write(20); arm.detach(); arm.write(99);'),
      20,
    ],
    [
      'a copy of its object',
      createServoSketch('arm.attach(7); arm.write(5); Servo copy = arm; copy.write(99); arm.write(5);'),
      5,
    ],
    ['hand-made pulses', writeSketch('pinMode(7, OUTPUT);', createPulseCode(7, 1930, 16_000)), 135],
    ['a clamped block value', writeBlocks('setup:', '  servoWrite(7, 999)'), 180],
  ])('follows %s', (_name, program, angleDegrees) => {
    const { frame, codes } = runProgram(program, { schematic });
    expect(frame.parts.m1).toEqual({ type: 'servo', angleDegrees, isPowered: true });
    expect(codes).toEqual([]);
  });

  it('reads back every angle that was written', () => {
    const setup = 'Serial.begin(9600); arm.attach(7); int n = 0; while (arm.write(n), arm.read() == n && n < 180) n++;';
    expect(runProgram(createServoSketch(`${setup} Serial.print(n);`), { schematic }).lines).toEqual(['180']);
  });

  it('does not move without power', () => {
    const unpowered = buildSchematic({ m1: 'servo' }, wiring);
    const { parts } = runProgram(createServoSketch('arm.attach(7); arm.write(10);'), { schematic: unpowered }).frame;
    expect(parts.m1).toMatchObject({ angleDegrees: 90, isPowered: false });
  });
});
