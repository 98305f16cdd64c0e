import { EXAMPLE_SKETCH } from '@blinkbench/mobile/components/features/control/help/example';
import { PRESETS } from '@blinkbench/mobile/components/features/control/layouts/controls';
import { beforeAll, expect, it } from 'vitest';

import { buildFirmware, type Firmware } from './support/avr-gcc';
import { runFirmware } from './support/emulated-uno';

const LINE_INTERVAL_MS = 20;
const { up, down, left, right, buttonA, buttonB, buttonC, buttonD, slider1, slider2 } = PRESETS.standard.bindings;

let firmware: Firmware;
beforeAll(async () => {
  firmware = await buildFirmware(EXAMPLE_SKETCH);
});

function sendLines(lines: string[]) {
  const events = lines.map((line, index) => ({ atMs: (index + 1) * LINE_INTERVAL_MS, serial: `${line}\n` }));
  return runFirmware(firmware, { events, durationMs: (lines.length + 3) * LINE_INTERVAL_MS });
}

it.each([
  [[up], ['2']],
  [[up, down], ['3']],
  [[left], ['4']],
  [[right], ['5']],
  [[up, PRESETS.car.releaseBindings.up], []],
  [
    [up, buttonA, buttonC],
    ['2', '12', '13'],
  ],
  [[buttonA, buttonC, buttonB], ['12']],
  [[buttonA, buttonC, buttonD], ['13']],
])("the help sheet's sketch answers %j with pins %j high", (lines, expectedPins) => {
  const { pinChanges = {}, serial } = sendLines(lines);
  expect(Object.keys(pinChanges).filter((pin) => pinChanges[pin].at(-1)?.[1] === 1)).toEqual(expectedPins);
  expect(serial?.trim().split(/\r?\n/)).toEqual(lines.map((line) => `OK ${line}`));
});

it("the help sheet's sketch sets each slider's value as a PWM duty", () => {
  expect(sendLines([`${slider1}:128`, `${slider2}:200`]).finalPwmDuty).toEqual({ 9: 128, 10: 200 });
});
