import { isCircuitStep, type DailyFixTemplate, type Lesson } from '@blinkbench/contracts/content';
import type { CircuitContent, Progress } from '@blinkbench/contracts/records';
import {
  buildNetlist,
  getConnectivityKey,
  listWiringFaults,
  type PartType,
  type Schematic,
  type WiringFault,
} from '@blinkbench/engine/circuit';
import { gradeGoal, type Task } from '@blinkbench/engine/grading';
import { getDayNumber } from '@blinkbench/mobile/src/lib/streak';
import isEqual from 'fast-deep-equal';

/** From level 1 up. A missing wire is the easiest fault to see, and a wire that is one pin off the hardest. */
const LEVELS: { minLessonCount: number; faultKinds: WiringFault['kind'][] }[] = [
  { minLessonCount: 0, faultKinds: ['removedWire', 'reversedPart'] },
  { minLessonCount: 8, faultKinds: ['removedWire', 'reversedPart', 'movedWireEnd'] },
  { minLessonCount: 20, faultKinds: ['reversedPart', 'movedWireEnd'] },
];
/** The days rotate through the most advanced templates whose parts occur in passed lesson steps. */
const MAX_TEMPLATE_COUNT = 9;
const MAX_CHANGED_WIRE_COUNT = 2;
/** The fractions of its multiples spread evenly over 0 to 1, at any stride. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Determines one daily fix. */
export interface DailyFixSeed {
  date: string;
  level: number;
  templateId: string;
}

export interface DailyFix {
  fault: WiringFault;
  starter: CircuitContent;
}

type LessonsById = Partial<Record<string, Lesson>>;

export function listPartTypes({ components }: Schematic): PartType[] {
  return [...new Set(components.map(({ type }) => type))];
}

/** Lists the parts of the build and blocks steps that `progress` has passed. */
function listIntroducedPartTypes(progress: Progress[], lessons: LessonsById): PartType[] {
  return progress
    .flatMap(
      ({ lessonId, status, stepIndex }) =>
        lessons[lessonId]?.steps.slice(0, status === 'done' ? undefined : stepIndex) ?? [],
    )
    .filter(isCircuitStep)
    .flatMap(({ solution }) => listPartTypes(solution));
}

/** Returns undefined until passed lesson steps cover all parts of some template. */
export function selectDailyFixSeed(
  date: string,
  progress: Progress[],
  content: { templates: DailyFixTemplate[]; lessons: LessonsById },
): DailyFixSeed | undefined {
  const introducedTypes = new Set(listIntroducedPartTypes(progress, content.lessons));
  const templates = content.templates
    .filter(({ circuit }) => listPartTypes(circuit).every((type) => introducedTypes.has(type)))
    .slice(-MAX_TEMPLATE_COUNT);
  if (templates.length === 0) return undefined;
  const lessonCount = progress.filter(({ status }) => status === 'done').length;
  const level = LEVELS.filter(({ minLessonCount }) => lessonCount >= minLessonCount).length;
  return { date, level, templateId: templates[Math.abs(getDayNumber(date)) % templates.length].id };
}

function countChangedWires(original: Schematic, { wires }: Schematic): number {
  return wires.filter((wire) => !original.wires.some((originalWire) => isEqual(originalWire, wire))).length;
}

/**
 * Returns a function that injects the first fault, from an index that `date` sets, that makes the circuit fail its
 * first test. Faults that connect the same pins are graded once.
 */
export function createFaultInjector({ id, circuit, goal }: DailyFixTemplate): (seed: DailyFixSeed) => Task<DailyFix> {
  const allFaults = listWiringFaults(circuit).filter(
    ({ schematic }) => countChangedWires(circuit, schematic) <= MAX_CHANGED_WIRE_COUNT,
  );
  const verdictsByKey = new Map<string, boolean>();
  return function* injectFault({ level, date }) {
    const faults = allFaults.filter(({ kind }) => LEVELS[level - 1].faultKinds.includes(kind));
    const startIndex = Math.floor(((getDayNumber(date) * GOLDEN_RATIO) % 1) * faults.length);
    for (const fault of [...faults.slice(startIndex), ...faults.slice(0, startIndex)]) {
      const starter = { ...circuit, ...fault.schematic };
      const key = getConnectivityKey(buildNetlist(starter));
      const isPassed =
        verdictsByKey.get(key) ?? (yield* gradeGoal(goal.slice(0, 1), starter, { isFailFast: true })).isPassed;
      verdictsByKey.set(key, isPassed);
      if (!isPassed) return { fault, starter };
    }
    throw new Error(`No fault of level ${level} fails the goal of template ${id}`);
  };
}
