import { clampNumber } from '../utilities';
import { BOOLEAN_OUTPUT, defineNumberOutput, moveTowards, type SceneModel } from './scene-model';

// A position is the distance from the car's front to the sensor, and is negative past it. With an arm the sensor is on
// a post before the arm. Without one the scene is a parking space, and the sensor is on the end wall.
const MAX_DISTANCE_CM = 400;
export const WALL_BEHIND_POST_CM = 200;
const CAR_LENGTH_CM = 95;
const ARM_LENGTH_CM = 88;
/** What the sensor measures while the side of the car passes it. */
const CAR_SIDE_DISTANCE_CM = 2;
const CAR_CM_PER_SECOND = 200;
const ARM_DEGREES_PER_SECOND = 300;
const MIN_OPEN_DEGREES = 60;
const CAR_ROOF_DEGREES = 40;

interface GateState {
  type: 'gate';
  hasArm: boolean;
  /** The car's target position. */
  carCm: number;
  positionCm: number;
  distanceCm: number;
  armDegrees: number;
  redLevel: number;
  greenLevel: number;
  isArmOpen: boolean;
  isArmOnCar: boolean;
  isCarWaiting: boolean;
  isCarInside: boolean;
}

function measureDistanceCm(positionCm: number): number {
  return positionCm < -CAR_LENGTH_CM ? MAX_DISTANCE_CM : Math.max(CAR_SIDE_DISTANCE_CM, Math.round(positionCm));
}

export const GATE: SceneModel<GateState, 'distanceSensor' | 'arm' | 'redLamp' | 'greenLamp'> = {
  roles: {
    distanceSensor: { kind: 'distance' },
    arm: { kind: 'servo' },
    redLamp: { kind: 'led', color: 'red' },
    greenLamp: { kind: 'led', color: 'green' },
  },
  inputs: { carCm: { kind: 'range', min: -WALL_BEHIND_POST_CM, max: MAX_DISTANCE_CM } },
  outputs: {
    isCarInside: BOOLEAN_OUTPUT,
    isCarWaiting: BOOLEAN_OUTPUT,
    isArmOpen: BOOLEAN_OUTPUT,
    isArmOnCar: BOOLEAN_OUTPUT,
    distanceCm: defineNumberOutput('cm'),
  },
  sensors: {
    distanceSensor: {
      readValue: ({ distanceCm }) => distanceCm,
      applyValue: (value) => ({ carCm: value, positionCm: value }),
    },
  },
  createState({ inputs, hasRole }) {
    const hasArm = hasRole('arm');
    const { carCm = hasArm ? 60 : 150 } = inputs;
    const positionCm = Math.max(0, carCm);
    return {
      ...{ type: 'gate', hasArm, carCm, positionCm, distanceCm: measureDistanceCm(positionCm) },
      ...{ armDegrees: 0, redLevel: 0, greenLevel: 0 },
      ...{ isArmOpen: false, isArmOnCar: false, isCarWaiting: false, isCarInside: false },
    };
  },
  advanceState(state, parts, elapsedSeconds) {
    const { hasArm, carCm } = state;
    const canPass = hasArm && (state.isArmOpen || state.positionCm < 0);
    const targetCm = canPass ? carCm : Math.max(0, carCm);
    const positionCm = moveTowards(state.positionCm, targetCm, CAR_CM_PER_SECOND * elapsedSeconds);
    const isCarInside = positionCm <= -(CAR_LENGTH_CM + ARM_LENGTH_CM);
    // A car that backs out lifts a closed arm, since no sensor could open it from that side.
    const minDegrees = positionCm < 0 && !isCarInside ? CAR_ROOF_DEGREES : 0;
    const targetDegrees = clampNumber(parts.readValue('arm'), minDegrees, 90);
    const armDegrees = moveTowards(state.armDegrees, targetDegrees, ARM_DEGREES_PER_SECOND * elapsedSeconds);
    return {
      ...state,
      positionCm,
      distanceCm: measureDistanceCm(positionCm),
      armDegrees,
      redLevel: parts.readValue('redLamp'),
      greenLevel: parts.readValue('greenLamp'),
      isArmOpen: armDegrees >= MIN_OPEN_DEGREES,
      isArmOnCar: minDegrees > 0 && armDegrees <= minDegrees,
      isCarWaiting: hasArm && positionCm === 0 && carCm < 0,
      isCarInside,
    };
  },
};
