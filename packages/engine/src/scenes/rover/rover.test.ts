import { describe, expect, it } from 'vitest';
import { buildSchematic } from '../../circuit/testing';
import { runProgram, startProgram, writeSketch } from '../../simulation/testing/run-sketch';
import type { Arena, SceneState } from '..';

const WIRING = `uno:5-ic:enable1 uno:4-ic:in1 uno:3-ic:in2 uno:6-ic:enable2 uno:7-ic:in3 uno:8-ic:in4 uno:5V-ic:vcc
  uno:GND1-ic:gnd1 b:positive-ic:motorSupply b:negative-uno:GND1 ic:out1-m1:1 ic:out2-m1:2
  uno:5V-us:vcc uno:GND1-us:gnd uno:12-us:trig uno:11-us:echo uno:2-sw:1a uno:GND1-sw:2a
  uno:5V-sv:vcc uno:GND2-sv:gnd uno:9-sv:signal`;

const HELPERS = `#include <Servo.h>
Servo servo;
void drive(int left, int right) {
  digitalWrite(4, left > 0); digitalWrite(3, left < 0); digitalWrite(7, right > 0); digitalWrite(8, right < 0);
  analogWrite(5, abs(left)); analogWrite(6, abs(right));
}
long measure(int angle) {
  servo.write(angle); delay(300);
  digitalWrite(12, HIGH); delayMicroseconds(10); digitalWrite(12, LOW);
  return (pulseIn(11, HIGH) + 29) / 58;
}`;
const SETUP =
  'for (int pin = 3; pin <= 8; pin++) pinMode(pin, OUTPUT); pinMode(12, OUTPUT); pinMode(2, INPUT_PULLUP); servo.attach(9); Serial.begin(9600);';
const OPEN_ARENA: Arena = { widthCm: 300, start: [100, 120, 0], pad: [100, 60] };

function createRun(code: string, arena = OPEN_ARENA, rightLeads = 'ic:out3-m2:1 ic:out4-m2:2') {
  const schematic = buildSchematic(
    {
      ic: 'motorDriver',
      b: ['battery', { voltageVolts: 6 }],
      m1: 'dcMotor',
      m2: 'dcMotor',
      us: 'ultrasonicSensor',
      sw: 'pushButton',
      sv: 'servo',
    },
    `${WIRING} ${rightLeads}`,
  );
  return [writeSketch(SETUP + code, '', HELPERS), { schematic, scene: { type: 'rover', arena } }] as const;
}

function runRover(durationMs: number, ...parameters: Parameters<typeof createRun>) {
  const [program, setup] = createRun(...parameters);
  const { frame, lines } = runProgram(program, { ...setup, durationMs });
  return { ...(frame.scene as SceneState<'rover'>), lines };
}

describe('the rover', () => {
  it.each([
    [255, 255],
    [255, 153],
    [102, 204],
    [255, 0],
    [-255, 255],
    [-255, -102],
  ])('follows the closed-form differential drive at duties %i and %i', (leftDuty, rightDuty) => {
    const seconds = 2.513;
    // 6 V less the driver's 2.4 V, at 1,000 rpm/V, through 60:1 to a wheel of 20 cm.
    const [left, right] = [leftDuty, rightDuty].map((duty) => (((3.6 * duty) / 255) * 1000 * 20) / 60 / 60);
    const speed = (left + right) / 2;
    const turnRate = (left - right) / (40 / Math.PI);
    const angle = turnRate * seconds;
    const [sidewaysCm, forwardCm] =
      turnRate === 0
        ? [0, speed * seconds]
        : [1 - Math.cos(angle), Math.sin(angle)].map((factor) => (factor * speed) / turnRate);

    const rover = runRover(3000, `drive(${leftDuty}, ${rightDuty}); delay(2513); drive(0, 0);`);

    expect(Math.hypot(rover.xCm - (100 + sidewaysCm), rover.yCm - (120 - forwardCm))).toBeLessThan(0.05);
    expect(rover.headingDegrees).toBeCloseTo((angle * 180) / Math.PI, 1);
  });

  it('spins on the spot when the leads of one motor are swapped', () => {
    const rover = runRover(1000, 'drive(255, 255);', OPEN_ARENA, 'ic:out3-m2:2 ic:out4-m2:1');
    expect(rover.travelledCm).toBeLessThan(0.01);
    expect(rover.headingDegrees).toBeCloseTo(180, 0);
  });

  it('measures to the wall or obstacle at which its servo points', () => {
    const arena: Arena = { ...OPEN_ARENA, walls: [[150.5, 0, 150.5, 200]], obstacles: { plant: [59.5, 120] } };
    const code = 'for (int angle = 0; angle <= 180; angle += 90) Serial.println(measure(angle));';
    expect(runRover(1500, code, arena).lines).toEqual(['40', '111', '25']);
  });

  it('stops at a wall, which presses its bumper only from the front', () => {
    const arena: Arena = { ...OPEN_ARENA, start: [100, 29, 0], pad: [200, 200] };
    const code = 'while (digitalRead(2)) delay(1); Serial.println((millis() + 50) / 100);';
    const forward = runRover(3000, `drive(255, 255); ${code}`, arena);
    const backward = runRover(3000, `drive(-255, -255); ${code}`, { ...arena, start: [100, 29, 180] });
    expect(forward).toMatchObject({ yCm: expect.closeTo(9), hasCrashed: true, lines: ['10'] });
    expect(backward).toMatchObject({ yCm: expect.closeTo(9), hasCrashed: true, lines: [] });
  });

  it('counts the pad only after every battery', () => {
    const code = 'drive(255, 255); delay(3000); drive(0, 0);';
    expect(runRover(3500, code, { ...OPEN_ARENA, batteries: [[100, 90]] }).isParked).toBe(true);
    expect(runRover(3500, code, { ...OPEN_ARENA, batteries: [[150, 90]] }).isParked).toBe(false);
  });

  it('detects an obstacle that is moved during the run', () => {
    const simulation = startProgram(...createRun('', { ...OPEN_ARENA, obstacles: { crate: [200, 74.75] } }));
    simulation.advanceTo(100);
    simulation.setInput({ sceneInput: 'crateX', value: 100 });
    expect(simulation.getFrame().parts.us).toMatchObject({ distanceCm: 30 });
  });

  it('steps back with the program, and does not depend on when frames are read', () => {
    const code = 'drive(255, 128); delay(700); drive(-255, 255); delay(300); drive(0, 0);';
    const [program, setup] = createRun(code);
    const simulation = startProgram(program, { ...setup, isReversible: true });
    const states = [];
    while (simulation.timeMs < 1000) {
      simulation.step();
      states.push(simulation.getFrame().scene);
    }
    for (const state of states.slice(-25, -1).reverse()) {
      simulation.stepBack();
      expect(simulation.getFrame().scene).toEqual(state);
    }
    for (let timeMs = 7; timeMs < 1500; timeMs += 7) {
      simulation.advanceTo(timeMs);
      simulation.getFrame();
    }
    expect({ ...simulation.getFrame().scene, lines: [] }).toEqual(runRover(1500, code));
  });
});
