import { BOOLEAN_OUTPUT, defineNumberOutput, type SceneModel } from './scene-model';

const PEDESTRIAN_LABEL_PATTERN = /walk|ped|people|peat/i;
// The car's position is that of its front, in the units of the drawing.
const ROAD_START_X = -4;
const STOP_LINE_X = 160;
/** From here on, the whole car has left the crossing. */
const CROSSING_END_X = 373;
const ROAD_END_X = 460;
const CAR_UNITS_PER_SECOND = 145;
const WALK_SECONDS = 2.5;
/** A pedestrian is across at a progress of 1, and the next arrives at this one. */
export const NEXT_PEDESTRIAN_PROGRESS = 1.3;

interface CrossingState {
  type: 'crossing';
  hasButton: boolean;
  hasWalkLight: boolean;
  pressed: number;
  carRedLevel: number;
  carYellowLevel: number;
  carGreenLevel: number;
  walkRedLevel: number;
  walkGreenLevel: number;
  carX: number;
  carCount: number;
  pedestrianProgress: number;
  pedestrianCount: number;
  /** One pedestrian crosses in each walk phase. */
  isWalkPhaseUsed: boolean;
  isCarWaiting: boolean;
  isPedestrianWaiting: boolean;
  isPedestrianCrossing: boolean;
  isPedestrianInDanger: boolean;
}

type CrossingRole = 'carRed' | 'carGreen' | 'carYellow' | 'walkRed' | 'walkGreen' | 'button';

export const CROSSING: SceneModel<CrossingState, CrossingRole> = {
  roles: {
    carRed: { kind: 'led', color: 'red', isRequired: true },
    carGreen: { kind: 'led', color: 'green', isRequired: true },
    carYellow: { kind: 'led', color: 'yellow' },
    walkRed: { kind: 'led', color: 'red', labelPattern: PEDESTRIAN_LABEL_PATTERN },
    walkGreen: { kind: 'led', color: 'green', labelPattern: PEDESTRIAN_LABEL_PATTERN },
    button: { kind: 'button' },
  },
  inputs: { pressed: { kind: 'button', min: 0, max: 1 } },
  outputs: {
    isPedestrianCrossing: BOOLEAN_OUTPUT,
    isPedestrianWaiting: BOOLEAN_OUTPUT,
    isPedestrianInDanger: BOOLEAN_OUTPUT,
    isCarWaiting: BOOLEAN_OUTPUT,
    pedestrianCount: defineNumberOutput(),
    carCount: defineNumberOutput(),
  },
  sensors: { button: { readValue: ({ pressed }) => pressed, applyValue: (pressed) => ({ pressed }) } },
  createState: ({ hasRole }) => ({
    ...{ type: 'crossing', hasButton: hasRole('button'), hasWalkLight: hasRole('walkGreen'), pressed: 0 },
    ...{ carRedLevel: 0, carYellowLevel: 0, carGreenLevel: 0, walkRedLevel: 0, walkGreenLevel: 0 },
    ...{
      carX: 110,
      carCount: 0,
      isCarWaiting: false,
      pedestrianProgress: 0,
      pedestrianCount: 0,
      isWalkPhaseUsed: false,
    },
    ...{ isPedestrianWaiting: !hasRole('button'), isPedestrianCrossing: false, isPedestrianInDanger: false },
  }),
  advanceState(state, parts, elapsedSeconds) {
    const [isRed, isGreen] = [state.carRedLevel > 0, state.carGreenLevel > 0];
    const mayDrive = isGreen && !isRed;
    const mayWalk = state.hasWalkLight ? state.walkGreenLevel > 0 && state.walkRedLevel === 0 : isRed && !isGreen;

    // Regardless of the lights, a driver waits for a pedestrian on the road, and a pedestrian for a passing car.
    const mustStop = state.carX <= STOP_LINE_X && (!mayDrive || state.isPedestrianCrossing);
    const carX = Math.min(state.carX + CAR_UNITS_PER_SECOND * elapsedSeconds, mustStop ? STOP_LINE_X : Infinity);
    const isRoadClear = carX <= STOP_LINE_X || carX >= CROSSING_END_X;
    const startsWalking =
      state.isPedestrianWaiting && state.pedestrianProgress === 0 && mayWalk && isRoadClear && !state.isWalkPhaseUsed;
    const isWalking = startsWalking || state.isPedestrianCrossing || state.pedestrianProgress > 0;
    const progress = isWalking ? state.pedestrianProgress + elapsedSeconds / WALK_SECONDS : 0;
    const isPedestrianCrossing = isWalking && progress < 1;
    const isCrossingRequested = state.hasButton ? state.isPedestrianWaiting || state.pressed > 0 : !isWalking;
    return {
      ...state,
      carRedLevel: parts.readValue('carRed'),
      carYellowLevel: parts.readValue('carYellow'),
      carGreenLevel: parts.readValue('carGreen'),
      walkRedLevel: parts.readValue('walkRed'),
      walkGreenLevel: parts.readValue('walkGreen'),
      carX: carX < ROAD_END_X ? carX : ROAD_START_X,
      carCount: state.carCount + Number(state.carX <= STOP_LINE_X && carX > STOP_LINE_X),
      pedestrianProgress: progress < NEXT_PEDESTRIAN_PROGRESS ? progress : 0,
      pedestrianCount: state.pedestrianCount + Number(state.isPedestrianCrossing && !isPedestrianCrossing),
      isWalkPhaseUsed: mayWalk && (state.isWalkPhaseUsed || startsWalking),
      isCarWaiting: carX === STOP_LINE_X,
      isPedestrianWaiting: isCrossingRequested && !isPedestrianCrossing,
      isPedestrianCrossing,
      isPedestrianInDanger: isPedestrianCrossing && mayDrive,
    };
  },
};
