import { behaviorTestSchema, missionSchema, type Mission } from '@blinkbench/contracts/content';
import { arenaSchema, MAX_STAR_COUNT } from '@blinkbench/contracts/records';
import { gradeMission, runTask } from '@blinkbench/engine/grading';
import { z } from 'zod';
import type { BuildContext } from './build-context';
import { createEmptyCircuit } from './circuit-source';
import { verifyGradedTask } from './circuit-verification';
import { FieldLocation } from './content-error';
import { getFileOrder } from './content-reader';
import { buildGradedCircuits, gradedCircuitsSourceSchema } from './graded-circuits';

/** A rover that only pauses on the pad has not parked. */
const PARKING_DURATION_MS = 1000;

const missionSourceSchema = z.strictObject({
  ...missionSchema.pick({ id: true, title: true, body: true, hints: true, timeLimitsMs: true }).shape,
  ...gradedCircuitsSourceSchema.shape,
  /** The output of the rover scene that completes an arena. */
  goalOutput: z.enum(['isOnPad', 'isParked']),
  arenas: z.array(arenaSchema).min(2).max(3),
  /** Replaces the rule that the rover touches nothing. */
  contact: behaviorTestSchema.shape.expect.optional(),
});

function listExpectations({
  goalOutput,
  contact,
  timeLimitsMs,
}: z.infer<typeof missionSourceSchema>): Mission['tests'][number]['expect'] {
  const selection = { of: 'rover', fromMs: 0, toMs: timeLimitsMs.oneStar };
  const parkingWindow = { fromMs: selection.toMs, toMs: selection.toMs + PARKING_DURATION_MS };
  const isParking = goalOutput === 'isParked';
  return [
    ...(contact ?? [{ ...selection, measure: isParking ? 'isTouching' : 'hasCrashed', stays: 'off' as const }]),
    { ...selection, measure: goalOutput, becomes: 'on' },
    ...(isParking ? [{ ...selection, ...parkingWindow, measure: goalOutput, stays: 'on' as const }] : []),
  ];
}

/** Reads a rover mission. The result omits its solution and other answers, which only `content:check` uses. */
export function readMission(path: string, context: BuildContext): Mission {
  const location = new FieldLocation(path);
  const source = context.reader.readYaml(path, missionSourceSchema, context.locale);
  const { id, title, body, hints, timeLimitsMs, arenas } = source;
  const circuits = buildGradedCircuits(source, createEmptyCircuit(title), location, context);
  const mission: Mission = {
    ...{ id, title, body, hints, timeLimitsMs },
    ...{ kind: 'mission', world: 'rover', order: getFileOrder(path), startsAt: null, endsAt: null },
    allowedParts: [...new Set(circuits.solution.components.map(({ type }) => type))],
    tests: arenas.map((arena) => ({ type: 'behavior', title, arena, expect: listExpectations(source) })),
    starter: { ...circuits.starter, scene: { type: 'rover', arena: arenas[0] } },
  };
  verifyGradedTask({ ...circuits, tests: mission.tests }, location, context);
  context.addVerification([mission.tests, timeLimitsMs, circuits.solution], () => {
    const { isPassed, starCount, slowestMs } = runTask(gradeMission(mission, circuits.solution));
    const message = `solution takes ${Math.round(slowestMs)} ms, but timeLimitsMs.threeStars is ${timeLimitsMs.threeStars}`;
    return isPassed && starCount < MAX_STAR_COUNT ? [location.formatProblem(message)] : [];
  });
  return mission;
}
