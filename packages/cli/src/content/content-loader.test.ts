import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { challengeSchema, courseSchema, isCircuitStep, lessonSchema } from '@blinkbench/contracts/content';
import { PART_TYPES } from '@blinkbench/engine/circuit';
import { describe, expect, it, onTestFinished } from 'vitest';
import { writeContentBundle } from './content-bundle';
import { checkContent, loadContent } from './content-loader';

/** For imported projects. Each has an example, and no lesson. */
const PART_TYPES_BEYOND_KIT =
  'accelerometer bipolarStepper clockDisplay colorDisplay digitalThermometer loadCell logicGate rfidReader'.split(' ');

const CHALLENGE_YAML = `id: 0b0e3a52-0d0c-4a55-9d7e-5b1d1c7f0a01
title: { en: Lamp, es: Lámpara }
body: { en: Light the LED., es: Enciende el LED. }
task: code
difficulty: easy
allowedParts: [uno, breadboard, led, resistor]
tests:
  - type: behavior
    title: { en: It is on, es: Se enciende }
    expect:
      - { of: led, becomes: on, toMs: 2000 }
starter: { from: led-on-pin-13 }
solution:
  blocks: |
    setup:
      digitalWrite(13, HIGH)
wrong:
  - { remove: ['uno:13 board:j13'] }
`;

function createContentDirectory(...challengeTexts) {
  const directory = mkdtempSync(join(tmpdir(), 'blinkbench-content-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  cpSync('content/circuits', join(directory, 'circuits'), { recursive: true });
  mkdirSync(join(directory, 'challenges'));
  challengeTexts.forEach((text, index) => writeFileSync(join(directory, `challenges/0${index + 1}-lamp.yaml`), text));
  return directory;
}

describe('checkContent', () => {
  it('builds each language from one structure', () => {
    const { en, es } = checkContent([createContentDirectory(CHALLENGE_YAML)]);
    expect([en.challenges[0].title, es.challenges[0].title]).toEqual(['Lamp', 'Lámpara']);
  });

  it('reads a file saved on Windows like a clean one', () => {
    const windowsText = `\uFEFF${CHALLENGE_YAML.replaceAll('\n', '\r\n')}`;
    expect(checkContent([createContentDirectory(windowsText)])).toEqual(
      loadContent([createContentDirectory(CHALLENGE_YAML)]),
    );
  });

  it.each([
    ['{ en: Lamp, es: Lámpara }', 'Lamp', '01-lamp.yaml: title: Expected a text for each of en, es'],
    [
      'en: Light the LED.',
      'en: Quick, light it',
      '01-lamp.yaml: body: Expected the keys en, es, received en, light it, es',
    ],
    ['of: led,', 'of: lamp,', '01-lamp.yaml: tests[0].expect[0].of: Expected'],
    ['toMs: 2000', 'toMs: 2000, withinMs: 5', 'tests[0].expect[0]: Unrecognized key: "withinMs"'],
    ['from: led-on-pin-13', 'from: missing', 'starter.from: The file circuits/missing.yaml does not exist'],
    ['digitalWrite(13, HIGH)', 'digitalWrite(13', '01-lamp.yaml: solution.blocks: '],
    ['(13, HIGH)', '(13, LOW)', '01-lamp.yaml: solution: The LED should be on within 2 s, but it stayed off.'],
    ["{ remove: ['uno:13 board:j13'] }", '{}', '01-lamp.yaml: wrong[0] passes every test, but must fail'],
    ['uno, breadboard, led', 'uno, led', 'solution: The circuit should use only the allowed parts'],
  ])('names the file and field when %j becomes %j', (original, replacement, expectedProblem) => {
    const directory = createContentDirectory(CHALLENGE_YAML.replace(original, replacement));
    expect(() => checkContent([directory])).toThrow(expectedProblem);
  });

  it('rejects an id that two files use', () => {
    expect(() => checkContent([createContentDirectory(CHALLENGE_YAML, CHALLENGE_YAML)])).toThrow(
      /02-lamp.yaml: id: .*01-lamp.yaml also uses/,
    );
  });
});

describe('the curriculum', () => {
  const { courses, lessons } = loadContent(['content']).en;

  function listLessons(kind) {
    return lessons.filter(({ courseId }) => courses.some((course) => course.id === courseId && course.kind === kind));
  }

  it('has 48 course lessons of 5 to 9 steps, at least two of them hands-on', () => {
    expect(listLessons('course')).toHaveLength(48);
    for (const { title, steps } of listLessons('course')) {
      expect(steps.length, title).toBeGreaterThanOrEqual(5);
      expect(steps.length, title).toBeLessThanOrEqual(9);
      expect(steps.filter(isCircuitStep).length, title).toBeGreaterThanOrEqual(2);
    }
  });

  it('has every part of the starter kit in the circuit of a hands-on step', () => {
    const components = lessons.flatMap(({ steps }) =>
      steps.filter(isCircuitStep).flatMap(({ solution }) => solution.components),
    );
    expect(PART_TYPES.filter((partType) => !components.some(({ type }) => type === partType)).sort()).toEqual(
      PART_TYPES_BEYOND_KIT,
    );
  });

  it('gives every project a parts list', () => {
    expect(listLessons('project').length).toBeGreaterThanOrEqual(25);
    for (const { title, steps } of listLessons('project')) {
      const figureKinds = steps.map(({ figure }) => figure?.kind);
      expect(figureKinds, title).toContain('partsList');
    }
  });

  it('links no diagnostic code to two lessons', () => {
    const codes = courses.flatMap((course) => course.lessons).flatMap(({ teaches }) => teaches ?? []);
    expect(codes).toEqual([...new Set(codes)]);
  });

  it('parses the notation of a figure', () => {
    const step = lessons.flatMap(({ steps }) => steps).find(({ id }) => id === 'inside-or-outside');
    expect(step?.figure).toMatchObject({
      kind: 'circuit',
      circuit: { program: { blocks: { roots: [{ type: 'setup', body: [{ type: 'repeat' }, { type: 'print' }] }] } } },
    });
  });
});

describe('the built content', () => {
  it('leaves the solution of a challenge out of the bundle', () => {
    const directory = createContentDirectory(CHALLENGE_YAML);
    writeContentBundle(loadContent([directory]), directory);
    const challengesJson = readFileSync(join(directory, 'challenges.json'), 'utf8');
    expect(challengesJson).toContain('Lámpara');
    expect(challengesJson).not.toContain('digitalWrite');
  });

  it('passes unchanged through the schemas that the app applies to published content', () => {
    for (const { courses, lessons, challenges } of Object.values(loadContent(['content']))) {
      expect(courseSchema.array().parse(courses)).toEqual(courses);
      expect(lessonSchema.array().parse(lessons)).toEqual(lessons);
      expect(challengeSchema.array().parse(challenges)).toEqual(challenges);
    }
  });
});
