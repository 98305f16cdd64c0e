import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { DIRECTION_IDS, PRESETS, type Bindings } from '../layouts/controls';
import { PadInput } from './pad-input';

let bindings: Bindings;
let lines: string[];
let input: PadInput;

beforeEach(() => {
  vi.useFakeTimers();
  bindings = PRESETS.car;
  lines = [];
  input = new PadInput(
    () => bindings,
    (line) => lines.push(line),
  );
});

afterEach(() => void vi.useRealTimers());

it('sends one line for each press of the default D-pad', () => {
  bindings = PRESETS.standard;
  for (const id of DIRECTION_IDS) {
    input.pressButton(id);
    input.pressButton(id);
    input.releaseButton(id);
  }
  expect(lines).toEqual(['F', 'B', 'L', 'R']);
});

it('gives each of the ten controls its own default command', () => {
  expect(new Set(Object.values(PRESETS.standard.bindings)).size).toBe(10);
});

it('resumes the direction that is still held after another is released', () => {
  input.pressButton('up');
  input.pressButton('left');
  input.releaseButton('left');
  input.releaseButton('up');
  expect(lines).toEqual(['F', 'L', 'S', 'F', 'S']);
});

it('stops once when all buttons are released together', () => {
  input.pressButton('up');
  input.pressButton('left');
  input.releaseAllButtons();
  input.releaseButton('up');
  expect(lines).toEqual(['F', 'L', 'S']);
});

it('releases with the command of the layout in which the press began', () => {
  input.pressButton('up');
  bindings = PRESETS.standard;
  input.releaseButton('up');
  expect(lines).toEqual(['F', 'S']);
});

it('sends nothing for an empty or missing command', () => {
  bindings = { bindings: { up: '' }, releaseBindings: {} };
  input.pressButton('up');
  input.pressButton('down');
  input.moveSlider('slider1', 5);
  input.releaseAllButtons();
  expect(lines).toEqual([]);
});

it('coalesces each slider separately, and ends on its final value', () => {
  for (let value = 0; value <= 128; value++) {
    input.moveSlider('slider1', value);
    input.moveSlider('slider2', 255 - value);
    vi.advanceTimersByTime(1);
  }
  vi.runAllTimers();
  expect(lines.length).toBeLessThanOrEqual(8);
  expect(lines.slice(-2)).toEqual(['S1:128', 'S2:127']);
});
