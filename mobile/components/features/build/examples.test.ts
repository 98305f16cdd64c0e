import { circuitContentSchema } from '@blinkbench/contracts/records';
import { prepareSimulation } from '@blinkbench/engine/simulation';
import { LANGUAGES } from '@blinkbench/mobile/src/i18n/languages';
import { RESOURCES } from '@blinkbench/mobile/src/i18n/resources';
import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';

import { createExampleContent, EXAMPLE_IDS } from './examples';

/** (5 V - 2 V) / 220 Ω. */
const LIT = { currentMa: expect.closeTo(13.6, 0) };
const DARK = { currentMa: expect.closeTo(0) };

const EXPECTATIONS = {
  blink: { atMs: 10_250, parts: { led1: LIT } },
  trafficLight: { atMs: 9000, parts: { led1: DARK, led2: LIT, led3: DARK } },
  nightLight: { input: { componentId: 'lightSensor1', value: 0.1 }, atMs: 9000, parts: { led1: LIT } },
  doorbell: {
    input: { componentId: 'pushButton1', value: 1 },
    atMs: 8500,
    parts: { buzzer1: { frequencyHz: expect.closeTo(523, -1) } },
  },
  servoKnob: {
    input: { componentId: 'potentiometer1', value: 1 },
    atMs: 9000,
    parts: { servo1: { angleDegrees: 180 } },
  },
  parkingSensor: {
    input: { componentId: 'ultrasonicSensor1', value: 300 },
    atMs: 10_000,
    parts: { buzzer1: { frequencyHz: 0 } },
    lastLine: '300',
  },
  remoteControl: {
    input: { componentId: 'bluetoothModule1', value: 'S1:255' },
    atMs: 9000,
    parts: { servo1: { angleDegrees: 180 } },
  },
};

describe.each(LANGUAGES)('in %s', (language) => {
  it.each(EXAMPLE_IDS)('%s is a valid circuit that runs with no diagnostic', async (exampleId) => {
    const translate = await createInstance().init({ resources: RESOURCES, lng: language });
    const prepared = prepareSimulation(circuitContentSchema.parse(createExampleContent(exampleId, translate)));
    expect(prepared.diagnostics).toEqual([]);

    const { input, atMs, parts, lastLine } = EXPECTATIONS[exampleId];
    const simulation = prepared.start({ events: input ? [{ ...input, atMs: 8000 }] : [] });
    simulation.advanceTo(atMs - 50);
    simulation.getFrame();
    simulation.advanceTo(atMs);
    const frame = simulation.getFrame();
    expect(frame).toMatchObject({ diagnostics: [], parts });
    if (lastLine) expect(frame.serialLines.at(-1).text).toBe(lastLine);
  });
});
