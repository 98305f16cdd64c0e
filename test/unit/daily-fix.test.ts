import { loadContent, loadDailyFixTemplates } from '@blinkbench/cli/content';
import { addWire, buildNetlist, getConnectivityKey, moveWireEnd, type WiringFault } from '@blinkbench/engine/circuit';
import { gradeGoal, runTask } from '@blinkbench/engine/grading';
import { describe, expect, it } from 'vitest';
import {
  createFaultInjector,
  listPartTypes,
  selectDailyFixSeed,
} from '../../mobile/components/features/daily-fix/daily-fix';
import { reversePart } from '../../packages/engine/src/circuit/fixes/part-edits';

const DATES = Array.from({ length: 366 }, (_, index) =>
  new Date(Date.UTC(2028, 0, 1 + index)).toISOString().slice(0, 10),
);

const templates = loadDailyFixTemplates(['content'], 'en');
const { lessons } = loadContent(['content']).en;
const content = { templates, lessons: Object.fromEntries(lessons.map((lesson) => [lesson.id, lesson])) };

const createProgress = (lessonCount: number) =>
  lessons
    .slice(0, lessonCount)
    .map(({ id }) => ({ lessonId: id, stepIndex: 0, status: 'done' as const, updatedAt: '' }));

/** Makes the one edit that the last hint recommends. */
function applyRepair({ kind, schematic, location: { componentIds, wireIds, pinIds } }: WiringFault) {
  if (kind === 'removedWire') return addWire(schematic, pinIds[0], pinIds[1]);
  if (kind === 'reversedPart') {
    return reversePart(
      schematic,
      schematic.components.find(({ id }) => id === componentIds[0]),
    );
  }
  const wire = schematic.wires.find(({ id }) => id === wireIds[0]);
  return moveWireEnd(schematic, wire.id, wire.fromPin === pinIds[2] ? 'fromPin' : 'toPin', pinIds[1]);
}

const injectors = new Map(templates.map((template) => [template.id, createFaultInjector(template)]));
const verifiedNames = new Set<string>();
const verdictsByKey = new Map<string, boolean>();

/** Grades each distinct wiring of a template once. */
function passesGoal(templateId: string, circuit) {
  const { goal } = templates.find(({ id }) => id === templateId);
  const key = `${templateId} ${getConnectivityKey(buildNetlist(circuit))}`;
  if (!verdictsByKey.has(key)) verdictsByKey.set(key, runTask(gradeGoal(goal, circuit, { isFailFast: true })).isPassed);
  return verdictsByKey.get(key);
}

/** Returns the name of the template and its fault. */
function verifyFix(seed) {
  const { fault, starter } = runTask(injectors.get(seed.templateId)(seed));
  const name = `${seed.templateId} ${fault.kind} ${Object.values(fault.location).flat().join(' ')}`;
  if (verifiedNames.has(name)) return name;
  verifiedNames.add(name);
  const circuits = [starter, { ...starter, ...applyRepair(fault).schematic }];
  expect
    .soft(
      circuits.map((circuit) => passesGoal(seed.templateId, circuit)),
      name,
    )
    .toEqual([false, true]);
  return name;
}

describe.each([
  [1, 1, 12],
  [1, 7, 25],
  [2, 19, 100],
  [3, 20, 100],
  [3, lessons.length, 100],
])('level %i, after %i lessons', (level, lessonCount, minDistinctCount) => {
  const progress = createProgress(lessonCount);
  const seeds = DATES.map((date) => selectDailyFixSeed(date, progress, content));

  it('fails as given on each date of a year, and passes after the repair that its hint names', () => {
    expect(new Set(seeds.map((seed) => seed.level))).toEqual(new Set([level]));
    const names = seeds.map(verifyFix);
    expect(names.filter((name, index) => name === names[index - 1])).toEqual([]);
    expect(new Set(names).size).toBeGreaterThanOrEqual(minDistinctCount);
  });
});

it.each(templates)('$id has a fix at each level', ({ id }) => {
  for (const level of [1, 2, 3]) expect(verifyFix({ templateId: id, level, date: DATES[level] })).toContain(id);
});

it('uses only the parts of passed steps', () => {
  const [firstLesson] = createProgress(1);
  expect(
    selectDailyFixSeed(DATES[0], [{ ...firstLesson, status: 'inProgress', stepIndex: 1 }], content),
  ).toBeUndefined();
  const templateIds = DATES.map((date) => selectDailyFixSeed(date, [firstLesson], content).templateId);
  const partTypes = templates
    .filter(({ id }) => templateIds.includes(id))
    .flatMap(({ circuit }) => listPartTypes(circuit));
  expect(new Set(partTypes)).toEqual(new Set(['uno', 'led', 'resistor']));
});
