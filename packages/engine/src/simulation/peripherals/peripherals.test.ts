import { describe, expect, it } from 'vitest';
import { buildLedMatrix, buildSchematic } from '../../circuit/testing';
import { buildLedCircuit, runProgram, writeBlocks, writeSketch } from '../testing/run-sketch';
import { STEADY_PITCH_HZ } from './buzzer';

/** (5 V − 2 V) / 220 Ω. */
const FULL_CURRENT_MA = 13.636;

const createPulseCode = (pin: number, highUs: number, lowUs: number) =>
  `digitalWrite(${pin}, HIGH); delayMicroseconds(${highUs}); digitalWrite(${pin}, LOW); delayMicroseconds(${lowUs});`;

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

describe('buzzer', () => {
  const schematic = buildSchematic({ z1: 'buzzer' }, 'uno:9-z1:positive z1:negative-uno:GND1');

  it.each([
    ['a tone', 'tone(9, 440);', '', 440],
    ['a tone that has ended', 'tone(9, 440, 100);', '', 0],
    ['PWM', 'analogWrite(9, 100);', '', 490],
    ['steady HIGH', 'pinMode(9, OUTPUT); digitalWrite(9, HIGH);', '', STEADY_PITCH_HZ],
    ['a toggled pin', 'pinMode(9, OUTPUT);', createPulseCode(9, 1995, 1995), 250],
    ['a pin that is no longer toggled', `pinMode(9, OUTPUT); ${createPulseCode(9, 500, 500).repeat(3)}`, '', 0],
  ])('sounds %s', (_name, setup, loop, frequencyHz) => {
    expect(runProgram(writeSketch(setup, loop), { schematic }).frame.parts.z1).toMatchObject({ frequencyHz });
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

describe('Bluetooth module', () => {
  const buildModuleCircuit = (wiring: string) =>
    buildSchematic({ bt: 'bluetoothModule', r1: 1000, r2: 2000 }, `uno:5V-bt:vcc uno:GND1-bt:gnd ${wiring}`);
  const createEchoCode = (port: string) =>
    `if (${port}.available()) ${port}.println("got " + ${port}.readStringUntil('\\n'));`;
  const hardwareSketch = writeSketch('Serial.begin(9600);', createEchoCode('Serial'));
  const softwareSketch = writeSketch(
    'Serial.begin(9600); link.begin(9600); link.print("");',
    createEchoCode('link'),
    '#include <SoftwareSerial.h>\nSoftwareSerial link(10, 11);',
  );
  const events = [{ atMs: 100, componentId: 'bt', value: 'S1:128' }];

  it.each([
    ['Serial', hardwareSketch, 'uno:0-bt:tx uno:1-bt:rx'],
    ['SoftwareSerial', softwareSketch, 'uno:10-bt:tx uno:11-bt:rx'],
    ['a voltage divider', softwareSketch, 'uno:10-bt:tx uno:11-r1:1 r1:2-bt:rx r1:2-r2:1 r2:2-uno:GND2'],
  ])('exchanges lines through %s', (_name, program, wiring) => {
    const { frame, codes } = runProgram(program, { schematic: buildModuleCircuit(wiring), events });
    expect(frame.bluetoothLines).toMatchObject([{ text: 'got S1:128', isComplete: true }]);
    expect(frame.parts.bt).toMatchObject({ isLinked: true });
    expect(codes).toEqual([]);
  });

  it.each([
    ['swapped', hardwareSketch, 'uno:1-bt:tx uno:0-bt:rx', 0],
    ['swapped', softwareSketch, 'uno:11-bt:tx uno:10-bt:rx', 10],
    ['otherPins', softwareSketch, 'uno:4-bt:tx uno:5-bt:rx', 10],
  ])('explains wires that are %s (%#)', (cause, program, wiring, receivePin) => {
    const { frame } = runProgram(program, { schematic: buildModuleCircuit(wiring), events });
    expect(frame.diagnostics).toMatchObject([
      { messageKey: `simulation:serialWiring.${cause}`, params: { receivePin } },
    ]);
    expect(frame).toMatchObject({ bluetoothLines: [], parts: { bt: { isLinked: false } } });
  });
});
