import { parseBlockNotation } from '@blinkbench/engine/blocks';
import { createProgram, type Program } from '@blinkbench/engine/simulation';
import { expect, it, vi } from 'vitest';

import { EXAMPLE_SCHEMATIC, EXAMPLE_SKETCH } from '../../control/help/example';
import { ACTION_IDS, DIRECTION_IDS, PRESETS } from '../../control/layouts/controls';
import { PadInput } from '../../control/pad/pad-input';
import { createModuleChannel } from './module-channel';
import { SimulationController } from '../run/simulation-controller';
import { installFakeFrames } from '../testing/fake-frames';

installFakeFrames();

const ECHO_PROGRAM = createProgram(
  parseBlockNotation('loop:\n  readCommand()\n  print(join(join(command(), "="), commandValue()))'),
);

function startRun(program: Program, wires = EXAMPLE_SCHEMATIC.wires) {
  const controller = new SimulationController();
  const channel = createModuleChannel(controller);
  const receivedLines: string[] = [];
  channel.onLine((line) => receivedLines.push(line));
  controller.run({ ...EXAMPLE_SCHEMATIC, wires, program });
  vi.advanceTimersByTime(100);
  return { controller, channel, receivedLines };
}

it('delivers every command of the default layout to the blocks, and each reply once', () => {
  const { channel, receivedLines } = startRun(ECHO_PROGRAM);
  const input = new PadInput(() => PRESETS.standard, channel.send);
  for (const id of [...DIRECTION_IDS, ...ACTION_IDS]) input.pressButton(id);
  input.moveSlider('slider1', 128);
  input.moveSlider('slider2', 255);
  vi.advanceTimersByTime(500);
  expect(receivedLines.join(' ')).toBe('F=0 B=0 L=0 R=0 a=0 b=0 c=0 d=0 S1=128 S2=255');
});

it("runs the help sheet's wiring and sketch without a diagnostic", async () => {
  const { controller, channel, receivedLines } = startRun({ blocks: null, generatedC: '', source: EXAMPLE_SKETCH });
  await channel.send('a');
  vi.advanceTimersByTime(2000);
  expect(receivedLines).toEqual(['OK a']);
  expect(controller.getPartState('uno')).toMatchObject({ builtInLedBrightness: 1 });
  expect(controller.store.getState().diagnostics).toEqual([]);
});

it('explains swapped TX and RX, and sends nothing', async () => {
  const swappedPins: Record<string, string> = { 'uno:0': 'uno:1', 'uno:1': 'uno:0' };
  const wires = EXAMPLE_SCHEMATIC.wires.map((wire) => ({ ...wire, toPin: swappedPins[wire.toPin] ?? wire.toPin }));
  const { controller, channel } = startRun(ECHO_PROGRAM, wires);
  expect(await channel.send('F')).toBe(false);
  expect(controller.store.getState().diagnostics).toMatchObject([{ messageKey: 'simulation:serialWiring.swapped' }]);
});
