import { describe, expect, it } from 'vitest';
import { buildSchematic } from '../circuit/testing';
import { createPulseCode, runProgram, writeSketch } from '../simulation/testing/run-sketch';

describe('buzzer', () => {
  const schematic = buildSchematic({ z1: 'buzzer' }, 'uno:9-z1:positive z1:negative-uno:GND1');

  it.each([
    ['a tone', 'tone(9, 440);', '', 440],
    ['a tone that has ended', 'tone(9, 440, 100);', '', 0],
    ['PWM', 'analogWrite(9, 100);', '', 490],
    ['steady HIGH', 'pinMode(9, OUTPUT); digitalWrite(9, HIGH);', '', 2300],
    ['a toggled pin', 'pinMode(9, OUTPUT);', createPulseCode(9, 1995, 1995), 250],
    ['a pin that is no longer toggled', `pinMode(9, OUTPUT); ${createPulseCode(9, 500, 500).repeat(3)}`, '', 0],
  ])('sounds %s', (_name, setup, loop, frequencyHz) => {
    expect(runProgram(writeSketch(setup, loop), { schematic }).frame.parts.z1).toMatchObject({ frequencyHz });
  });

  it.each([
    ['steady HIGH', 'pinMode(9, OUTPUT); digitalWrite(9, HIGH);', '', ['part-reversed']],
    ['a tone', 'tone(9, 440);', '', []],
    ['a toggled pin', 'pinMode(9, OUTPUT);', createPulseCode(9, 1995, 1995), []],
  ])('is reported as reversed only if that silences it: %s', (_name, setup, loop, expectedCodes) => {
    const reversed = buildSchematic({ z1: 'buzzer' }, 'uno:9-z1:negative z1:positive-uno:GND1');
    expect(runProgram(writeSketch(setup, loop), { schematic: reversed }).codes).toEqual(expectedCodes);
  });

  it('plays a melody with no other pitch between its notes', () => {
    const program = writeSketch(
      'tone(9, 500, 100); delay(200); tone(9, 1000); delay(99); tone(9, 250, 99); noTone(9);',
    );
    const states = runProgram(program, { schematic }).trace.partStates.get('z1')!;
    expect(states.map(([, state]) => state)).toMatchObject(
      [0, 500, 0, 1000, 250, 0].map((frequencyHz) => ({ frequencyHz })),
    );
  });

  it('sounds a tone through a button only while it is pressed', () => {
    const { simulation, frame } = runProgram(writeSketch('tone(9, 500);'), {
      schematic: buildSchematic(
        { z1: 'buzzer', s1: 'pushButton' },
        'uno:9-s1:1a s1:2a-z1:positive z1:negative-uno:GND1',
      ),
    });
    expect(frame.parts.z1).toMatchObject({ frequencyHz: 0 });
    simulation.setInput({ componentId: 's1', value: 1 });
    expect(simulation.getFrame().parts.z1).toMatchObject({ frequencyHz: 500 });
  });
});
