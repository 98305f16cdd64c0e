import { isCircuitStep, type ContentLocale, type Course, type Lesson } from '@blinkbench/contracts/content';
import { PART_TYPES, type PartType } from '@blinkbench/engine/circuit';
import type { Task } from '@blinkbench/engine/grading';
import { FUNCTION_DESCRIPTIONS } from '@blinkbench/mobile/src/i18n/function-descriptions';
import { RESOURCES } from '@blinkbench/mobile/src/i18n/resources';
import { listPartSearchTexts } from '@blinkbench/mobile/src/lib/part-search';
import { createWordMatcher, indexWords, listWords } from '@blinkbench/mobile/src/lib/word-search';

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
const VERB_ENDING_PATTERN = /^([a-z]{5,})(ing|ar|er|ir)$/;
const STOP_WORDS = new Set(Object.values(RESOURCES).flatMap(({ search }) => listWords(search.stopWords)));

export type SearchEntry = ({ kind: 'lesson' | 'project' | 'function'; id: string } | { kind: 'part'; id: PartType }) & {
  title: string;
  subtitle: string;
  /** The words of the title, and then of ever more of the entry's text. An earlier tier ranks higher. */
  wordTiers: string[];
  /** The title's keywords, joined. A query with the same ones ranks the entry first. */
  titleKey: string;
};

export interface SearchGroup {
  kind: SearchEntry['kind'];
  entries: SearchEntry[];
}

function createWordTiers(...texts: string[]): string[] {
  return texts.map((_text, index) => indexWords(texts.slice(0, index + 1).join(' ')));
}

function getTitleKey(title: string): string {
  return listKeywords(title).join('');
}

/** Returns the steps' text, and the calls and the parts, with their synonyms, of their solutions. */
function getLessonText({ steps }: Lesson): string {
  const solutions = steps.filter(isCircuitStep).map(({ solution }) => solution);
  const sources = [
    ...solutions.map(({ program }) => program.source ?? program.generatedC),
    ...steps.flatMap((step) => (step.type === 'cExercise' ? step.solution : [])),
  ];
  const partTypes = new Set(solutions.flatMap(({ components }) => components.map(({ type }) => type)));
  return [
    ...steps.map(({ body }) => body),
    ...new Set(sources.join(' ').match(/\w+(?=\()/g)),
    ...[...partTypes].flatMap((type) => listPartSearchTexts(type).slice(-1)),
  ].join(' ');
}

function createFunctionEntry([referenceName, description]: [string, string]): SearchEntry {
  const [globalName, memberName = globalName] = referenceName.split('.');
  const title = memberName === globalName ? globalName : `${OBJECT_NAMES[globalName] ?? globalName}.${memberName}`;
  const alias = LCD_CLASS_PATTERN.test(globalName) ? 'lcd' : '';
  const wordTiers = createWordTiers(memberName, `${title} ${alias}`, description);
  return { kind: 'function', id: referenceName, title, subtitle: description, wordTiers, titleKey: getTitleKey(title) };
}

/** Yields after each entry. A lesson that `lessons` lacks is found by its title and its course. */
export function* createSearchIndex(
  courses: Course[],
  lessons: Partial<Record<string, Lesson>>,
  locale: ContentLocale,
): Task<SearchEntry[]> {
  const entries: SearchEntry[] = [];
  for (const type of PART_TYPES) {
    const { name, description } = RESOURCES[locale].circuit.parts[type];
    const wordTiers = createWordTiers(...listPartSearchTexts(type), description);
    entries.push({
      kind: 'part',
      id: type,
      title: name,
      subtitle: description,
      wordTiers,
      titleKey: getTitleKey(name),
    });
    yield;
  }
  for (const course of courses) {
    for (const { id, title } of course.lessons) {
      const lesson = lessons[id];
      const subtitle = course.kind === 'course' ? course.title : course.summary;
      const outline = [subtitle, lesson?.outcome, ...(lesson?.steps.map((step) => step.title) ?? [])].join(' ');
      const wordTiers = createWordTiers(title, outline, lesson ? getLessonText(lesson) : '');
      entries.push({
        kind: course.kind === 'project' ? 'project' : 'lesson',
        id,
        title,
        subtitle,
        wordTiers,
        titleKey: getTitleKey(title),
      });
      yield;
    }
  }
  for (const description of FUNCTION_DESCRIPTIONS[locale]) {
    entries.push(createFunctionEntry(description));
    yield;
  }
  return entries;
}

/** Returns the words of `text` without verb endings. Stop words are dropped, unless it has no others. */
function listKeywords(text: string): string[] {
  const words = listWords(text);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return (keywords.length > 0 ? keywords : words).map((word) => word.replace(VERB_ENDING_PATTERN, '$1'));
}

/** Returns the entries that have every keyword of `query`. The groups and their entries start with the best match. */
export function searchIndex(index: SearchEntry[], query: string): SearchGroup[] {
  const queryWords = listKeywords(query);
  if (queryWords.length === 0) return [];
  const queryKey = getTitleKey(query);
  const matchers = queryWords.map(createWordMatcher);
  const entries = index
    .flatMap((entry) => {
      const tierIndex = entry.wordTiers.findIndex((words) => matchers.every((isMatch) => isMatch(words)));
      if (tierIndex < 0) return [];
      return { entry, rank: entry.titleKey === queryKey ? -1 : tierIndex };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
  return [...new Set(entries.map(({ kind }) => kind))].map((kind) => ({
    kind,
    entries: entries.filter((entry) => entry.kind === kind),
  }));
}
