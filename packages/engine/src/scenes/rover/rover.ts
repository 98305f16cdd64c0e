import { clampNumber } from '../../utilities';
import { BOOLEAN_OUTPUT, defineNumberOutput, type SceneModel } from '../scene-model';
import {
  listWallShapes,
  MAX_ARENA_WIDTH_CM,
  OBSTACLE_NAMES,
  OBSTACLE_SIZES,
  type Arena,
  type ObstacleName,
} from './arenas';
import { castRay, isNearShape, measureSeparation, type Shape } from './shapes';

// An L293D on 6 V turns a motor at 3,600 rpm. That gives 20 cm/s, or a quarter turn on the spot in 0.5 s.
const GEAR_RATIO = 60;
const WHEEL_CIRCUMFERENCE_CM = 20;
const WHEEL_TRACK_CM = 40 / Math.PI;

/** The body is a circle around the middle of the axle. Distances are measured from its edge. */
export const ROVER_RADIUS_CM = 9;
export const PAD_RADIUS_CM = 10;
const PICKUP_RADIUS_CM = 12;
const BUMPER_TRAVEL_CM = 0.2;
/** The bumper covers 75° to each side of the heading. */
const MIN_BUMPER_COSINE = 0.26;
const MAX_OVERLAP_CM = 0.05;
/** Less than a wall's thickness, so that an obstacle that is dropped on the rover cannot push it through one. */
const MAX_PUSH_CM = 2;
const COLLISION_ITERATION_COUNT = 4;
/** An HC-SR04 measures 2 to 400 cm in a cone of 15°. */
const BEAM_OFFSETS_DEGREES = [-7.5, 0, 7.5];
const RADIANS_PER_DEGREE = Math.PI / 180;

interface Pose {
  xCm: number;
  yCm: number;
  /** Clockwise from up. It does not wrap around. */
  headingDegrees: number;
}

interface RoverState extends Pose, Partial<Record<`${ObstacleName}${'X' | 'Y'}`, number>> {
  type: 'rover';
  arena: Arena;
  wallShapes: readonly Shape[];
  hasSensor: boolean;
  hasServo: boolean;
  leftRpm: number;
  rightRpm: number;
  /** Clockwise from the heading. */
  sensorDegrees: number;
  distanceCm: number;
  travelledCm: number;
  remainingBatteries: NonNullable<Arena['batteries']>;
  isMoving: boolean;
  isTouching: boolean;
  isBumperPressed: boolean;
  isOnPad: boolean;
  isParked: boolean;
  hasReachedPad: boolean;
  /** Whether it touched anything before it first reached the pad. */
  hasCrashed: boolean;
}

function listShapes(state: RoverState): readonly Shape[] {
  if (!state.arena.obstacles) return state.wallShapes;
  const shapes: Shape[] = [];
  for (const name of OBSTACLE_NAMES) {
    const position = state.arena.obstacles[name];
    if (!position) continue;
    const { halfWidth, halfHeight, radius } = OBSTACLE_SIZES[name];
    shapes.push({
      x: state[`${name}X`] ?? position[0],
      y: state[`${name}Y`] ?? position[1],
      halfWidth,
      halfHeight,
      radius,
    });
  }
  return shapes.concat(state.wallShapes);
}

export function convertRpmToCmPerSecond(rpm: number): number {
  return (rpm / 60 / GEAR_RATIO) * WHEEL_CIRCUMFERENCE_CM;
}

/** Follows the exact arc of a differential drive whose wheel speeds are constant. */
function drivePose({ xCm, yCm, headingDegrees, leftRpm, rightRpm }: RoverState, elapsedSeconds: number): Pose {
  const leftCm = convertRpmToCmPerSecond(leftRpm) * elapsedSeconds;
  const rightCm = convertRpmToCmPerSecond(rightRpm) * elapsedSeconds;
  const halfTurn = (leftCm - rightCm) / WHEEL_TRACK_CM / 2;
  const chordCm = ((leftCm + rightCm) / 2) * (halfTurn === 0 ? 1 : Math.sin(halfTurn) / halfTurn);
  const chordAngle = headingDegrees * RADIANS_PER_DEGREE + halfTurn;
  return {
    xCm: xCm + chordCm * Math.sin(chordAngle),
    yCm: yCm - chordCm * Math.cos(chordAngle),
    headingDegrees: headingDegrees + (2 * halfTurn) / RADIANS_PER_DEGREE,
  };
}

/** Pushes `pose` out of `shapes`, so that the rover slides along them. Where it does not fit, it stays at `previous`. */
function resolveCollisions(pose: Pose, previous: Pose, shapes: readonly Shape[]): Pose {
  let { xCm, yCm } = pose;
  for (let pass = 0; pass < COLLISION_ITERATION_COUNT; pass++) {
    let maxPushCm = 0;
    for (const shape of shapes) {
      const { distance, normalX, normalY } = measureSeparation(shape, xCm, yCm);
      const pushCm = clampNumber(ROVER_RADIUS_CM - distance, 0, MAX_PUSH_CM);
      xCm += normalX * pushCm;
      yCm += normalY * pushCm;
      maxPushCm = Math.max(maxPushCm, pushCm);
    }
    if (maxPushCm <= MAX_OVERLAP_CM) return { ...pose, xCm, yCm };
  }
  return { ...pose, xCm: previous.xCm, yCm: previous.yCm };
}

function measureDistanceCm(
  { xCm, yCm, headingDegrees }: Pose,
  sensorDegrees: number,
  shapes: readonly Shape[],
): number {
  let nearestCm = Infinity;
  for (const offsetDegrees of BEAM_OFFSETS_DEGREES) {
    const angle = (headingDegrees + sensorDegrees + offsetDegrees) * RADIANS_PER_DEGREE;
    nearestCm = Math.min(nearestCm, castRay(shapes, xCm, yCm, Math.sin(angle), -Math.cos(angle)));
  }
  return clampNumber(Math.round(nearestCm - ROVER_RADIUS_CM), 2, 400);
}

/** Lists, for each shape that the rover touches, the cosine of its bearing from the heading. */
function listContactCosines({ xCm, yCm, headingDegrees }: Pose, shapes: readonly Shape[]): number[] {
  const heading = headingDegrees * RADIANS_PER_DEGREE;
  return shapes
    .map((shape) => measureSeparation(shape, xCm, yCm))
    .filter(({ distance }) => distance < ROVER_RADIUS_CM + BUMPER_TRAVEL_CM)
    .map(({ normalX, normalY }) => normalY * Math.cos(heading) - normalX * Math.sin(heading));
}

export const ROVER: SceneModel<RoverState, 'leftMotor' | 'rightMotor' | 'distanceSensor' | 'sensorServo' | 'bumper'> = {
  roles: {
    leftMotor: { kind: 'motor', labelPattern: /left|izq/i, isRequired: true },
    rightMotor: { kind: 'motor', labelPattern: /right|derech/i, isRequired: true },
    distanceSensor: { kind: 'distance' },
    sensorServo: { kind: 'servo' },
    bumper: { kind: 'button' },
  },
  inputs: Object.fromEntries(
    OBSTACLE_NAMES.flatMap((name) => [`${name}X`, `${name}Y`]).map((name) => [
      name,
      { kind: 'range', min: 0, max: MAX_ARENA_WIDTH_CM },
    ]),
  ),
  outputs: {
    isOnPad: BOOLEAN_OUTPUT,
    isParked: BOOLEAN_OUTPUT,
    isMoving: BOOLEAN_OUTPUT,
    isTouching: BOOLEAN_OUTPUT,
    hasCrashed: BOOLEAN_OUTPUT,
    distanceCm: defineNumberOutput('cm'),
    travelledCm: defineNumberOutput('cm'),
    headingDegrees: defineNumberOutput('°'),
  },
  sensors: {
    distanceSensor: { readValue: ({ distanceCm }) => distanceCm, isReadOnly: true },
    bumper: { readValue: ({ isBumperPressed }) => Number(isBumperPressed) },
  },
  createState({ arena, inputs, hasRole }) {
    const [xCm, yCm, headingDegrees] = arena.start;
    const state: RoverState = {
      ...inputs,
      ...{ type: 'rover', arena, wallShapes: listWallShapes(arena), remainingBatteries: arena.batteries ?? [] },
      ...{ hasSensor: hasRole('distanceSensor'), hasServo: hasRole('sensorServo') },
      ...{ xCm, yCm, headingDegrees, leftRpm: 0, rightRpm: 0, sensorDegrees: 0, distanceCm: 0, travelledCm: 0 },
      ...{ isMoving: false, isTouching: false, isBumperPressed: false, hasCrashed: false },
      ...{ isOnPad: false, isParked: false, hasReachedPad: false },
    };
    return { ...state, distanceCm: measureDistanceCm(state, 0, listShapes(state)) };
  },
  advanceState(state, parts, elapsedSeconds) {
    const shapes = listShapes(state);
    const drivenPose = drivePose(state, elapsedSeconds);
    const canTouch = isNearShape(shapes, drivenPose.xCm, drivenPose.yCm, ROVER_RADIUS_CM + BUMPER_TRAVEL_CM);
    const pose = canTouch ? resolveCollisions(drivenPose, state, shapes) : drivenPose;
    const isWithin = ([x, y]: readonly number[], radiusCm: number): boolean =>
      Math.hypot(x - pose.xCm, y - pose.yCm) <= radiusCm;
    const leftRpm = parts.readValue('leftMotor');
    const rightRpm = parts.readValue('rightMotor');
    // A servo at 0° points the sensor to the right, and at 180° to the left.
    const sensorDegrees = state.hasServo ? 90 - parts.readValue('sensorServo') : 0;
    const contactCosines = canTouch ? listContactCosines(pose, shapes) : [];
    const batteries = state.remainingBatteries.filter((position) => !isWithin(position, PICKUP_RADIUS_CM));
    const isMoving = leftRpm !== 0 || rightRpm !== 0;
    const isTouching = contactCosines.length > 0;
    const isOnPad = batteries.length === 0 && isWithin(state.arena.pad, PAD_RADIUS_CM);
    return {
      ...state,
      xCm: pose.xCm,
      yCm: pose.yCm,
      headingDegrees: pose.headingDegrees,
      leftRpm,
      rightRpm,
      sensorDegrees,
      distanceCm: measureDistanceCm(pose, sensorDegrees, shapes),
      travelledCm: state.travelledCm + Math.hypot(pose.xCm - state.xCm, pose.yCm - state.yCm),
      remainingBatteries: batteries.length < state.remainingBatteries.length ? batteries : state.remainingBatteries,
      isMoving,
      isTouching,
      isBumperPressed: isTouching && contactCosines.some((cosine) => cosine > MIN_BUMPER_COSINE),
      isOnPad,
      isParked: isOnPad && !isMoving,
      hasReachedPad: state.hasReachedPad || isOnPad,
      hasCrashed: state.hasCrashed || (isTouching && !state.hasReachedPad),
    };
  },
};
