import { CONTENT_LOCALES, type Challenge, type ContentByLocale, type ContentSet } from '@blinkbench/contracts/content';
import type { BuildContext, Verification } from './build-context';
import { readCircuitChallenge } from './challenge-source';
import { ContentError, FieldLocation } from './content-error';
import { ContentReader, isProseField } from './content-reader';
import { readCourseDirectory, readSingleLessonCourse, type BuiltCourse } from './course-source';
import { readGameLevel } from './game-source';
import { addGoalTranslations } from './goal-translations';
import { readMission } from './mission-source';
import type { MutationTask } from './mutation/mutation-task';
import { mapCollectingProblems } from './problem-collection';

type EntryReader = (path: string, context: BuildContext) => BuiltCourse | Challenge;

/** By subdirectory of a content directory. */
const ENTRY_READERS: Record<string, EntryReader> = {
  courses: readCourseDirectory,
  projects: (path, context) => readSingleLessonCourse(path, 'project', context),
  'c-lessons': (path, context) => readSingleLessonCourse(path, 'cLesson', context),
  games: readGameLevel,
  missions: readMission,
  challenges: (path, context) => readCircuitChallenge(path, false, context),
  competition: (path, context) => readCircuitChallenge(path, true, context),
};

function buildContentSet(context: BuildContext): ContentSet {
  const pathsById = new Map<string, string>();
  const sources = Object.entries(ENTRY_READERS).flatMap(([sectionName, readEntry]) =>
    context.reader.listSection(sectionName).map((path) => ({ path, readEntry })),
  );
  const entries = mapCollectingProblems(sources, ({ path, readEntry }) => {
    const entry = readEntry(path, context);
    for (const { id } of 'course' in entry ? [entry.course, ...entry.lessons] : [entry]) {
      if (pathsById.has(id)) throw new FieldLocation(path, ['id']).createError(`${pathsById.get(id)} also uses ${id}`);
      pathsById.set(id, path);
    }
    return entry;
  });
  return {
    courses: entries.flatMap((entry) => ('course' in entry ? entry.course : [])),
    lessons: entries.flatMap((entry) => ('course' in entry ? entry.lessons : [])),
    challenges: entries.flatMap((entry) => ('course' in entry ? [] : entry)),
  };
}

const NO_CHECKS = { addVerification: () => undefined, addMutationTask: () => undefined };

function buildContent(reader: ContentReader, addVerification: BuildContext['addVerification']): ContentByLocale {
  const [en, es] = mapCollectingProblems(CONTENT_LOCALES, (locale) =>
    buildContentSet({ ...NO_CHECKS, reader, locale, addVerification }),
  );
  addGoalTranslations([en, es]);
  return { en, es };
}

/** Reads and validates the content in `directories`. Throws a `ContentError`. */
export function loadContent(directories: string[]): ContentByLocale {
  return buildContent(new ContentReader(directories), NO_CHECKS.addVerification);
}

/** Lists the English solutions with their tests. Those of another language differ only in their texts. */
export function listMutationTasks(directories: string[], pathFilters?: string[]): MutationTask[] {
  const tasks: MutationTask[] = [];
  const reader = new ContentReader(directories, pathFilters);
  buildContentSet({ ...NO_CHECKS, reader, locale: 'en', addMutationTask: (task) => tasks.push(task) });
  return tasks;
}

/** Loads the content, and proves with the engine that solutions pass and wrong answers fail. Throws a `ContentError`. */
export function checkContent(directories: string[], pathFilters?: string[]): ContentByLocale {
  const verificationsByInputs = new Map<string, Verification>();
  const content = buildContent(new ContentReader(directories, pathFilters), (inputs, verification) => {
    const inputsKey = JSON.stringify(inputs, (name, value: unknown) => (isProseField(name) ? undefined : value));
    verificationsByInputs.set(inputsKey, verification);
  });
  const problems = [...verificationsByInputs.values()].flatMap((runVerification) => runVerification());
  if (problems.length > 0) throw new ContentError(problems);
  return content;
}
