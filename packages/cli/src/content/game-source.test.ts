import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { checkContent } from './content-loader';

const LEVEL_YAML = `id: 0b0e3a52-0d0c-4a55-9d7e-5b1d1c7f0a02
world: loops
title: { en: Road, es: Camino }
body: { en: Use a loop., es: Usa un bucle. }
hints: [{ en: Count., es: Cuenta. }]
blocks: [forward, repeat]
blockLimits: { threeStars: 2, twoStars: 3, oneStar: 4 }
boards:
  - |
    > # # # # G
solution: |
  setup:
    repeat 5:
      forward()
`;

function checkLevel(text) {
  const directory = mkdtempSync(join(tmpdir(), 'blinkbench-games-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  mkdirSync(join(directory, 'games'));
  writeFileSync(join(directory, 'games/01-road.yaml'), text);
  return checkContent([directory]).en.challenges[0];
}

it('builds a Challenge record that holds no block of the solution', () => {
  const level = checkLevel(LEVEL_YAML.replaceAll('\n', '\r\n'));
  expect(level).toMatchObject({ kind: 'game', allowedParts: ['forward', 'repeat'], tests: [{ rows: ['>####G'] }] });
  expect(JSON.stringify(level)).not.toMatch(/solution|"type":"(repeat|forward)"/);
});

it.each([
  ['> # # # # G', '# # # # # G', 'boards[0]: Expected one start'],
  ['repeat 5', 'repeat 4', 'solution fails boards[0]: The program ended before the robot reached the flag.'],
  ['repeat 5', 'repeat 11', 'solution: The editor does not offer 11 for repeat.times'],
  ['threeStars: 2', 'threeStars: 1', 'solution has 2 blocks, but blockLimits.threeStars is 1'],
  ['twoStars: 3', 'twoStars: 9', 'blockLimits: Expected threeStars < twoStars < oneStar'],
  ['[forward, repeat]', '[forward]', 'solution: Uses repeat, which is not listed in blocks'],
  ['oneStar: 4', 'oneStar: 5', 'A sequence of 5 blocks wins with no loop'],
  ['world: loops', 'world: conditions', 'The shortest sequence for boards[0] wins every board'],
  ['solution:', 'starter: "setup:\\n  repeat 5:\\n    forward()"\nsolution:', 'starter wins every board'],
])('names the problem when %j becomes %j', (original, replacement, expectedProblem) => {
  expect(() => checkLevel(LEVEL_YAML.replace(original, replacement))).toThrow(`01-road.yaml: ${expectedProblem}`);
});
