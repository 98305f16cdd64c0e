import { loadContent } from '@blinkbench/cli/content';
import { ENGINE_MESSAGES } from '@blinkbench/engine/messages';
import { expect, it } from 'vitest';

/** No course uses interrupts or registers. */
const INTERRUPT_CODES = ['missing-volatile', 'wait-in-interrupt', 'chip-setup'];

const { courses } = loadContent(['content']).en;

it('has a lesson for every diagnostic that a learner can cause in the editor', () => {
  const taughtCodes = courses.flatMap(({ lessons }) => lessons.flatMap(({ teaches }) => teaches));
  const codes = Object.keys(ENGINE_MESSAGES.en.diagnostics.titles);
  expect(codes.filter((code) => !taughtCodes.includes(code))).toEqual(['invalid-circuit', ...INTERRUPT_CODES]);
});
