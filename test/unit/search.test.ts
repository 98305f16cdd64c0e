import { loadContent } from '@blinkbench/cli/content';
import { findLibraryFunction, listParameterLabels } from '@blinkbench/engine/code-assist';
import { runTask } from '@blinkbench/engine/grading';
import { expect, it } from 'vitest';
import { createSearchIndex, searchIndex } from '../../mobile/components/features/search/search-index';

const indexes = Object.fromEntries(
  Object.entries(loadContent(['content'])).map(([locale, { courses, lessons }]) => [
    locale,
    runTask(createSearchIndex(courses, Object.fromEntries(lessons.map((lesson) => [lesson.id, lesson])), locale)),
  ]),
);

it.each([
  ['en', 'make it BLINK', 'lesson', 'Make it blink'],
  ['en', ' traffic lights ', 'project', 'Traffic light'],
  ['en', 'led', 'part', 'LED'],
  ['en', 'digital write', 'function', 'digitalWrite'],
  ['en', 'millis()', 'function', 'millis'],
  ['en', 'Serial.println', 'function', 'Serial.println'],
  ['en', 'lcd.setCursor', 'function', 'LiquidCrystal.setCursor'],
  ['en', 'how do I blink an LED?', 'lesson', 'Make it blink'],
  ['en', 'what’s a breadboard', 'part', 'Breadboard'],
  ['en', 'What is a circuit?', 'lesson', 'What is a circuit?'],
  ['es', '¿qué es una resistencia?', 'part', 'Resistencia'],
  ['en', 'blinking', 'lesson', 'Make it blink'],
  ['es', '¿cómo hago parpadear un LED?', 'lesson', 'Haz que parpadee'],
  ['es', 'SEMAFORO', 'project', 'Semáforo'],
  ['es', 'sema\u0301foro', 'project', 'Semáforo'],
  ['es', 'potenciometro', 'part', 'Potenciómetro'],
  ['es', 'breadboard', 'part', 'Protoboard'],
  ['es', 'raiz cuadrada', 'function', 'sqrt'],
])('in %s, ranks first for "%s" the %s %s', (locale, query, kind, title) => {
  expect(searchIndex(indexes[locale], query)[0].entries[0]).toMatchObject({ kind, title });
});

it('finds a part with the lessons, projects and functions that use it', () => {
  const kinds = searchIndex(indexes.en, 'servo').map(({ kind }) => kind);
  expect(kinds.sort()).toEqual(['function', 'lesson', 'part', 'project']);
});

it.each([
  ['en', 'neopixel', 'A ring of pixels'],
  ['es', 'botón', 'Usa un pulsador'],
  ['es', 'LDR', 'Detecta la luz'],
])('in %s, finds by the synonym "%s" the lesson %s', (locale, query, title) => {
  const lessonGroup = searchIndex(indexes[locale], query).find(({ kind }) => kind === 'lesson');
  expect(lessonGroup.entries.slice(0, 3).map((entry) => entry.title)).toContain(title);
});

it.each(['', ' ', '(*', 'led xyzzy'])('finds nothing for "%s"', (query) => {
  expect(searchIndex(indexes.en, query)).toEqual([]);
});

it('has a signature for each function, and the header that it needs', () => {
  const { header, signatures } = runTask(findLibraryFunction('Stepper.step'));
  expect([header, signatures.map((signature) => listParameterLabels(signature).length)]).toEqual(['Stepper.h', [1]]);
  const names = indexes.en.filter(({ kind }) => kind === 'function').map(({ id }) => id);
  expect(names.filter((name) => runTask(findLibraryFunction(name)).signatures.length === 0)).toEqual([]);
});
