import { loadContent } from '@blinkbench/cli/content';
import { listDiagnosticTopics } from '@blinkbench/engine/diagnostics';
import { ENGINE_MESSAGES } from '@blinkbench/engine/messages';
import { expect, it } from 'vitest';
import { runProgram, writeSketch } from '../../packages/engine/src/simulation/testing/run-sketch';

const lessons = loadContent(['content']).en.courses.flatMap((course) => course.lessons);

it('has a lesson for every diagnostic that a learner can cause in the editor', () => {
  const taughtCodes = lessons.flatMap(({ teaches }) => teaches.map((topic) => topic.split('/')[0]));
  const codes = Object.keys(ENGINE_MESSAGES.en.diagnostics.titles).filter((key) => !key.includes('_'));
  expect(codes.filter((code) => !taughtCodes.includes(code))).toEqual(['invalid-circuit']);
});

it.each([
  ['int divisor = 0; Serial.println(6 / divisor);', 'Do the math'],
  ['int values[2]; int index = 2; values[index] = 1;', 'Arrays'],
])('links the runtime error of `%s` to the lesson on its cause', (statements, expectedTitle) => {
  const { frame } = runProgram(writeSketch(`Serial.begin(9600); ${statements}`));
  const topics = listDiagnosticTopics(frame.diagnostics.find(({ code }) => code === 'runtime-error'));
  const linkedLessons = lessons.filter(({ teaches }) => teaches.some((topic) => topics.includes(topic)));
  expect(linkedLessons.map(({ title }) => title)).toEqual([expectedTitle]);
});

it.each(['openPin', 'joinedPins', 'tiedPin'])("links the cause %s to the lesson on the pin's part", (cause) => {
  const diagnostic = { code: 'pin-not-connected', severity: 'info', messageKey: `circuit:${cause}` } as const;
  for (const partType of ['keypad', 'sevenSegment']) {
    const topics = listDiagnosticTopics(diagnostic, partType);
    const linkedTopic = topics.find((topic) => lessons.some(({ teaches }) => teaches.includes(topic)));
    expect(linkedTopic).toBe(`pin-not-connected/${partType}`);
  }
});
