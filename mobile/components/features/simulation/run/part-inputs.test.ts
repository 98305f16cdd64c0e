import { buildSchematic } from '@blinkbench/engine/circuit/testing';
import { expect, it, vi } from 'vitest';

import { installFakeFrames } from '../testing/fake-frames';
import { playPartSounds } from './part-sounds';
import { SimulationController } from './simulation-controller';

installFakeFrames();

function createCircuit(parts: Parameters<typeof buildSchematic>[0], wiring = '', loopBody = 'delay(10);') {
  const source = `void setup() { pinMode(2, OUTPUT); }\nvoid loop() { ${loopBody} }`;
  return { ...buildSchematic(parts, wiring), program: { blocks: null, generatedC: '', source } };
}

it('carries held inputs over to the next run, but not events or the inputs of a removed part', () => {
  const circuit = createCircuit({ h: 'humiditySensor', e: 'rotaryEncoder', l: 'lightSensor' });
  const controller = new SimulationController();
  controller.run(circuit);
  controller.setInput('h', 30, 'temperatureC');
  controller.setInput('h', 80, 'humidityPercent');
  controller.setInput('e', 3, 'turn');
  controller.setInput('l', 1);
  controller.stop();
  controller.runCache.pruneInputs(createCircuit({ h: 'humiditySensor', e: 'rotaryEncoder' }));
  controller.run(circuit);
  vi.advanceTimersByTime(200);
  expect(controller.store.getState().frame.parts).toMatchObject({
    h: { temperatureC: 30, humidityPercent: 80 },
    e: { angleDegrees: 0 },
    l: { level: 0.5 },
  });
});

it('holds a tapped key long enough for a scan, and the next key for its own duration', () => {
  const controller = new SimulationController();
  controller.run(createCircuit({ k: 'keypad' }));
  const heldKeys = [['5', ''], ['#', ''], []].map((values) => {
    for (const value of values) controller.setInput('k', value);
    vi.advanceTimersByTime(100);
    return controller.getPartState('k').key;
  });
  expect(heldKeys).toEqual(['5', '#', '']);
});

it('clicks each time that a relay switches', () => {
  const controller = new SimulationController();
  const player = { setTones: vi.fn(), playClick: vi.fn() };
  playPartSounds(controller.store, player);
  controller.run(
    createCircuit(
      { k: 'relayModule' },
      'uno:5V-k:vcc uno:GND1-k:gnd uno:2-k:in',
      'delay(200); digitalWrite(2, !digitalRead(2));',
    ),
  );
  vi.advanceTimersByTime(700);
  expect(player.playClick).toHaveBeenCalledTimes(3);
  expect(player.setTones).not.toHaveBeenCalled();
});
