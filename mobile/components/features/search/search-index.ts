import { isCircuitStep, type ContentLocale, type Course, type Lesson } from '@blinkbench/contracts/content';
import { PART_TYPES, type PartType } from '@blinkbench/engine/circuit';
import { FUNCTION_DESCRIPTIONS } from '@blinkbench/mobile/src/i18n/function-descriptions';
import { RESOURCES } from '@blinkbench/mobile/src/i18n/resources';
import { listPartSearchTexts } from '@blinkbench/mobile/src/lib/part-search';
import { countMatches, indexWords, listWords } from '@blinkbench/mobile/src/lib/word-search';

/** The name by which a sketch calls the members of a class, where that differs from the class's. */
const OBJECT_NAMES: Partial<Record<string, string>> = {
  HardwareSerial: 'Serial',
  Print: 'Serial',
  Stream: 'Serial',
  EEPROMClass: 'EEPROM',
  TwoWire: 'Wire',
  SPIClass: 'SPI',
  TimerOne: 'Timer1',
};
const LCD_CLASS_PATTERN = /^(LiquidCrystal|Print\b)/;

export type SearchEntry = ({ kind: 'lesson' | 'project' | 'function'; id: string } | { kind: 'part'; id: PartType }) & {
  title: string;
  subtitle: string;
  /** The words of the title, and then of ever more of the entry's text. An earlier tier ranks higher. */
  wordTiers: string[][];
};

export interface SearchGroup {
  kind: SearchEntry['kind'];
  entries: SearchEntry[];
}

function createWordTiers(...texts: string[]): string[][] {
  return texts.map((_text, index) => indexWords(texts.slice(0, index + 1).join(' ')));
}

/** Returns the steps' text, and the parts and calls of their solutions. */
function getLessonText({ steps }: Lesson, locale: ContentLocale): string {
  const solutions = steps.filter(isCircuitStep).map(({ solution }) => solution);
  const sources = [
    ...solutions.map(({ program }) => program.source ?? program.generatedC),
    ...steps.flatMap((step) => (step.type === 'cExercise' ? step.solution : [])),
  ];
  const partTypes = new Set(solutions.flatMap(({ components }) => components.map(({ type }) => type)));
  return [
    ...steps.map(({ body }) => body),
    ...new Set(sources.join(' ').match(/\w+(?=\()/g)),
    ...[...partTypes].map((type) => RESOURCES[locale].circuit.parts[type].name),
  ].join(' ');
}

function createFunctionEntry([referenceName, description]: [string, string]): SearchEntry {
  const [globalName, memberName = globalName] = referenceName.split('.');
  const title = memberName === globalName ? globalName : `${OBJECT_NAMES[globalName] ?? globalName}.${memberName}`;
  const alias = LCD_CLASS_PATTERN.test(globalName) ? 'lcd' : '';
  const wordTiers = createWordTiers(memberName, `${title} ${alias}`, description);
  return { kind: 'function', id: referenceName, title, subtitle: description, wordTiers };
}

/** A lesson that `lessons` lacks is found by its title and its course. */
export function createSearchIndex(
  courses: Course[],
  lessons: Partial<Record<string, Lesson>>,
  locale: ContentLocale,
): SearchEntry[] {
  const lessonEntries = courses.flatMap((course) =>
    course.lessons.map(({ id, title }): SearchEntry => {
      const lesson = lessons[id];
      const subtitle = course.kind === 'course' ? course.title : course.summary;
      const outline = [subtitle, lesson?.outcome, ...(lesson?.steps.map((step) => step.title) ?? [])].join(' ');
      const wordTiers = createWordTiers(title, outline, lesson ? getLessonText(lesson, locale) : '');
      return { kind: course.kind === 'project' ? 'project' : 'lesson', id, title, subtitle, wordTiers };
    }),
  );
  const partEntries = PART_TYPES.map((type): SearchEntry => {
    const { name, description } = RESOURCES[locale].circuit.parts[type];
    const wordTiers = createWordTiers(...listPartSearchTexts(type), description);
    return { kind: 'part', id: type, title: name, subtitle: description, wordTiers };
  });
  return [...partEntries, ...lessonEntries, ...[...FUNCTION_DESCRIPTIONS[locale]].map(createFunctionEntry)];
}

/** Returns the entries that have every word of `query`. The groups and their entries start with the best match. */
export function searchIndex(index: SearchEntry[], query: string): SearchGroup[] {
  const queryWords = listWords(query);
  if (queryWords.length === 0) return [];
  const entries = index
    .flatMap((entry) => {
      const tierIndex = entry.wordTiers.findIndex((words) => countMatches(words, queryWords) === queryWords.length);
      if (tierIndex < 0) return [];
      const isWholeTitle = listWords(entry.title).join('') === queryWords.join('');
      return { entry, rank: isWholeTitle ? -1 : tierIndex };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
  return [...new Set(entries.map(({ kind }) => kind))].map((kind) => ({
    kind,
    entries: entries.filter((entry) => entry.kind === kind),
  }));
}
