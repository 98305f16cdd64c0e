import { getColorName } from '@blinkbench/engine/grading';
import { convertRpmToCmPerSecond, type SceneState } from '@blinkbench/engine/scenes';
import type { TFunction } from 'i18next';

interface SceneText {
  /** The values of the roles, in the order of their chips. A label is the key `readouts.NAME`. */
  readouts: { role: string; name: string; value: string }[];
  /** Returns the picture in words, which the chips do not need. */
  formatDescription: () => string;
  /** What a screen reader announces when it changes. It may be empty. */
  status: string;
}

const DIRECTION_COUNT = 8;

/** Returns 0 to 7, clockwise. */
function getDirectionIndex(angleDegrees: number): number {
  return ((Math.round((angleDegrees * DIRECTION_COUNT) / 360) % DIRECTION_COUNT) + DIRECTION_COUNT) % DIRECTION_COUNT;
}

function findActiveName(conditions: Record<string, boolean | number>): string | undefined {
  return Object.keys(conditions).find((name) => conditions[name]);
}

/** In Spanish, the colours under the default `keyPrefix` are nouns, and those of `grading:colorName` agree with a lamp. */
function formatLights(levels: Record<string, number>, t: TFunction, keyPrefix = 'circuit:colors'): string {
  const names = Object.keys(levels).filter((name) => levels[name] > 0);
  return names.map((name) => t(`${keyPrefix}.${name}`)).join('+') || t('values.off');
}

function describeRover(state: SceneState<'rover'>, t: TFunction): SceneText {
  const { xCm, yCm, headingDegrees, distanceCm, remainingBatteries, arena } = state;
  const [offsetX, offsetY] = [arena.pad[0] - xCm, arena.pad[1] - yCm];
  const formatSpeed = (rpm: number): string => `${Math.round(convertRpmToCmPerSecond(rpm))} cm/s`;
  const statusName = findActiveName({
    onPad: state.isOnPad,
    touching: state.isTouching,
    batteries: remainingBatteries.length,
  });
  return {
    readouts: [
      { role: 'leftMotor', name: 'left', value: formatSpeed(state.leftRpm) },
      { role: 'rightMotor', name: 'right', value: formatSpeed(state.rightRpm) },
      { role: 'distanceSensor', name: 'clearance', value: `${distanceCm} cm` },
      { role: 'bumper', name: 'bumper', value: t(state.isBumperPressed ? 'values.on' : 'values.off') },
    ],
    formatDescription: () =>
      t('descriptions.rover', {
        x: Math.round(xCm),
        y: Math.round(yCm),
        heading: t(`headings.${getDirectionIndex(headingDegrees)}`),
        padCm: Math.round(Math.hypot(offsetX, offsetY)),
        bearing: t(`bearings.${getDirectionIndex((Math.atan2(offsetX, -offsetY) * 180) / Math.PI - headingDegrees)}`),
      }),
    status: statusName ? t(`statuses.${statusName}`, { count: remainingBatteries.length }) : '',
  };
}

function describeGate(state: SceneState<'gate'>, t: TFunction): SceneText {
  const { isArmOnCar: armOnCar, isCarInside: carInside, isCarWaiting: carWaiting, isArmOpen: armOpen, hasArm } = state;
  const statusName = findActiveName({ armOnCar, carInside, carWaiting, armOpen, armClosed: hasArm });
  return {
    readouts: [
      { role: 'distanceSensor', name: 'distance', value: `${state.distanceCm} cm` },
      { role: 'arm', name: 'arm', value: `${Math.round(state.armDegrees)}°` },
      ...['redLamp', 'greenLamp'].map((role) => ({
        role,
        name: 'lamp',
        value: formatLights({ red: state.redLevel, green: state.greenLevel }, t, 'grading:colorName'),
      })),
    ],
    formatDescription: () =>
      t(`descriptions.${hasArm ? (state.positionCm < 0 ? 'gatePassed' : 'gate') : 'parking'}`, {
        distanceCm: Math.abs(Math.round(state.positionCm)),
      }),
    status: statusName ? t(`statuses.${statusName}`) : '',
  };
}

function describeCrossing(state: SceneState<'crossing'>, t: TFunction): SceneText {
  const { isPedestrianInDanger: danger, isPedestrianCrossing: crossing, isPedestrianWaiting: waiting } = state;
  const statusName = findActiveName({ danger, crossing, waiting });
  const carLights = formatLights(
    { red: state.carRedLevel, yellow: state.carYellowLevel, green: state.carGreenLevel },
    t,
  );
  return {
    readouts: [
      { role: 'button', name: 'button', value: t(state.pressed ? 'values.on' : 'values.off') },
      { role: 'carRed', name: 'cars', value: carLights },
      {
        role: 'walkGreen',
        name: 'walk',
        value: formatLights({ red: state.walkRedLevel, green: state.walkGreenLevel }, t),
      },
    ],
    formatDescription: () => t(state.isCarWaiting ? 'descriptions.carWaiting' : 'descriptions.carOnRoad'),
    status: statusName ? t(`statuses.${statusName}`) : '',
  };
}

function describeBedroom(state: SceneState<'bedroom'>, t: TFunction): SceneText {
  const colorName = getColorName([16, 8, 0].map((shift) => (state.lampColor >> shift) & 0xff));
  const daylightPercent = Math.round(state.daylightPercent);
  return {
    readouts: [
      { role: 'lightSensor', name: 'light', value: `${daylightPercent}%` },
      { role: 'lamp', name: 'lamp', value: t(state.isLampOn ? `grading:colorName.${colorName}` : 'values.off') },
      { role: 'bolt', name: 'door', value: t(state.isDoorLocked ? 'values.locked' : 'values.open') },
      { role: 'motionSensor', name: 'cat', value: t(state.isCatDetected ? 'values.seen' : 'values.unseen') },
    ],
    formatDescription: () => t('descriptions.bedroom', { daylightPercent, catCm: Math.round(state.catPositionCm) }),
    status: `${t(state.isLampOn ? 'statuses.lampOn' : 'statuses.lampOff')} ${t(state.isDoorLocked ? 'statuses.locked' : 'statuses.unlocked')}`,
  };
}

function describeGreenhouse(state: SceneState<'greenhouse'>, t: TFunction): SceneText {
  const [temperatureC, soilPercent] = [state.temperatureC, state.soilPercent].map(Math.round);
  const health = t(state.isPlantHealthy ? 'statuses.healthy' : 'statuses.wilted');
  return {
    readouts: [
      { role: 'soilSensor', name: 'soil', value: `${soilPercent}%` },
      { role: 'pump', name: 'pump', value: t(state.pumpLevel > 0 ? 'values.on' : 'values.off') },
      { role: 'fan', name: 'fan', value: t(state.fanLevel > 0 ? 'values.on' : 'values.off') },
      { role: 'vent', name: 'vent', value: `${Math.round(100 * state.ventLevel)}%` },
      { role: 'thermometer', name: 'air', value: `${temperatureC} °C` },
    ],
    formatDescription: () => t('descriptions.greenhouse', { temperatureC, soilPercent }),
    status: state.stress ? `${health} ${t(`statuses.${state.stress}`)}` : health,
  };
}

/** `t` translates the `scenes` namespace. */
export function describeScene(state: SceneState, t: TFunction): SceneText {
  switch (state.type) {
    case 'rover':
      return describeRover(state, t);
    case 'gate':
      return describeGate(state, t);
    case 'crossing':
      return describeCrossing(state, t);
    case 'bedroom':
      return describeBedroom(state, t);
    case 'greenhouse':
      return describeGreenhouse(state, t);
  }
}
