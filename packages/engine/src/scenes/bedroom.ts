import { mixColors } from './role-kinds';
import { BOOLEAN_OUTPUT, defineNumberOutput, moveTowards, PERCENT_INPUT, type SceneModel } from './scene-model';

// The cat's position is measured from the left end of its path.
export const CAT_PATH_CM = 270;
const MOTION_ZONE_CM = { start: 140, end: 250 };
const CAT_CM_PER_SECOND = 150;
const MIN_UNLOCKED_DEGREES = 45;

interface BedroomState {
  type: 'bedroom';
  hasMotionSensor: boolean;
  hasLampSwitch: boolean;
  daylightPercent: number;
  /** The cat's target position. */
  catCm: number;
  catPositionCm: number;
  isCatFacingLeft: boolean;
  isCatDetected: boolean;
  /** The lamp's latest colour at full brightness, as `0xRRGGBB`. */
  lampColor: number;
  lampPercent: number;
  isLampOn: boolean;
  boltDegrees: number;
  isDoorLocked: boolean;
}

type BedroomRole = 'lamp' | 'lightSensor' | 'motionSensor' | 'bolt' | 'lampSwitch' | 'secondLamp';

export const BEDROOM: SceneModel<BedroomState, BedroomRole> = {
  roles: {
    lamp: { kind: 'lamp' },
    lightSensor: { kind: 'light' },
    motionSensor: { kind: 'motion' },
    bolt: { kind: 'servo' },
    lampSwitch: { kind: 'button' },
    secondLamp: { kind: 'lamp' },
  },
  inputs: { daylightPercent: PERCENT_INPUT, catCm: { kind: 'range', min: 0, max: CAT_PATH_CM } },
  outputs: {
    isLampOn: BOOLEAN_OUTPUT,
    isDoorLocked: BOOLEAN_OUTPUT,
    isCatDetected: BOOLEAN_OUTPUT,
    lampPercent: defineNumberOutput('%'),
  },
  sensors: {
    lightSensor: {
      readValue: ({ daylightPercent }) => daylightPercent,
      applyValue: (daylightPercent) => ({ daylightPercent }),
    },
    motionSensor: { readValue: ({ isCatDetected }) => Number(isCatDetected) },
  },
  createState: ({ inputs: { daylightPercent = 90, catCm = 65 }, hasRole }) => ({
    hasMotionSensor: hasRole('motionSensor'),
    hasLampSwitch: hasRole('lampSwitch'),
    ...{ type: 'bedroom', daylightPercent, catCm, catPositionCm: catCm, isCatFacingLeft: false, isCatDetected: false },
    ...{ lampColor: 0xffffff, lampPercent: 0, isLampOn: false, boltDegrees: 0, isDoorLocked: true },
  }),
  advanceState(state, parts, elapsedSeconds) {
    const catPositionCm = moveTowards(state.catPositionCm, state.catCm, CAT_CM_PER_SECOND * elapsedSeconds);
    const isCatMoving = state.catPositionCm !== state.catCm;
    const light = mixColors([parts.readColor('lamp'), parts.readColor('secondLamp')]);
    const level = Math.max(...light);
    const boltDegrees = parts.readValue('bolt');
    return {
      ...state,
      catPositionCm,
      isCatFacingLeft: isCatMoving ? state.catCm < state.catPositionCm : state.isCatFacingLeft,
      // A passive infrared sensor detects movement, and not a cat that sits still.
      isCatDetected: isCatMoving && catPositionCm >= MOTION_ZONE_CM.start && catPositionCm <= MOTION_ZONE_CM.end,
      lampColor:
        level > 0
          ? light.reduce((color, channel) => (color << 8) | Math.round((255 * channel) / level), 0)
          : state.lampColor,
      lampPercent: 100 * level,
      isLampOn: level > 0,
      boltDegrees,
      isDoorLocked: boltDegrees < MIN_UNLOCKED_DEGREES,
    };
  },
};
