import { clampNumber } from '../utilities';
import { BOOLEAN_OUTPUT, defineNumberOutput, PERCENT_INPUT, type SceneModel } from './scene-model';

// Rates are per second, and far above a real greenhouse's, so that a control loop shows within a short run.
const OUTSIDE_TEMPERATURE_C = 18;
const FULL_SUN_HEATING_C = 2.5;
/** The share of the difference from the outside temperature that each path removes. */
const AIR_EXCHANGE = { walls: 0.1, fan: 0.3, vent: 0.2 };
const DRYING_PERCENT_PER_DEGREE = 0.08;
const PUMP_PERCENT = 12;
const HEALTH_CHANGE_PERCENT = 20;
const WILTED_HEALTH_PERCENT = 50;

type PlantStress = 'hot' | 'cold' | 'dry' | 'soaked';

interface GreenhouseState {
  type: 'greenhouse';
  /** A quantity that the circuit neither senses nor controls stays constant, so that it cannot wilt the plant. */
  hasClimate: boolean;
  hasWatering: boolean;
  hasCooling: boolean;
  hasVent: boolean;
  /** With nothing to cool the air, a temperature that is set on the sensor lasts while `sunPercent` has this value. */
  heldSunPercent: number | null;
  sunPercent: number;
  temperatureC: number;
  soilPercent: number;
  healthPercent: number;
  /** Each is 0 to 1. */
  fanLevel: number;
  pumpLevel: number;
  ventLevel: number;
  stress: PlantStress | null;
  isPlantHealthy: boolean;
}

function findStress(temperatureC: number, soilPercent: number): PlantStress | null {
  if (temperatureC > 35) return 'hot';
  if (temperatureC < 10) return 'cold';
  if (soilPercent < 20) return 'dry';
  return soilPercent > 90 ? 'soaked' : null;
}

/** Solves Newton's law of cooling for constant heating and air exchange. */
function advanceTemperatureC(
  { temperatureC, sunPercent, fanLevel, ventLevel }: GreenhouseState,
  elapsedSeconds: number,
): number {
  const exchange = AIR_EXCHANGE.walls + AIR_EXCHANGE.fan * fanLevel + AIR_EXCHANGE.vent * ventLevel;
  const steadyC = OUTSIDE_TEMPERATURE_C + (FULL_SUN_HEATING_C * sunPercent) / 100 / exchange;
  return temperatureC - (steadyC - temperatureC) * Math.expm1(-exchange * elapsedSeconds);
}

export const GREENHOUSE: SceneModel<GreenhouseState, 'thermometer' | 'fan' | 'soilSensor' | 'pump' | 'vent'> = {
  roles: {
    thermometer: { kind: 'temperature' },
    fan: { kind: 'appliance', labelPattern: /fan|ventilador/i, sensorKind: 'temperature' },
    soilSensor: { kind: 'moisture' },
    pump: { kind: 'appliance', labelPattern: /pump|bomba/i, sensorKind: 'moisture' },
    vent: { kind: 'servo' },
  },
  inputs: {
    sunPercent: PERCENT_INPUT,
    temperatureC: { kind: 'range', min: -40, max: 125 },
    soilPercent: PERCENT_INPUT,
  },
  outputs: {
    isPlantHealthy: BOOLEAN_OUTPUT,
    temperatureC: defineNumberOutput('°C'),
    soilPercent: defineNumberOutput('%'),
  },
  sensors: {
    thermometer: {
      readValue: ({ temperatureC }) => temperatureC,
      applyValue: (temperatureC, { hasCooling, sunPercent }) => ({
        temperatureC,
        heldSunPercent: hasCooling ? null : sunPercent,
      }),
    },
    soilSensor: { readValue: ({ soilPercent }) => soilPercent, applyValue: (soilPercent) => ({ soilPercent }) },
  },
  createState: ({ inputs: { sunPercent = 80, temperatureC = 24, soilPercent = 50 }, hasRole }) => ({
    type: 'greenhouse',
    hasClimate: hasRole('thermometer') || hasRole('fan') || hasRole('vent'),
    hasWatering: hasRole('soilSensor') || hasRole('pump'),
    hasCooling: hasRole('fan') || hasRole('vent'),
    hasVent: hasRole('vent'),
    heldSunPercent: null,
    ...{ sunPercent, temperatureC, soilPercent, fanLevel: 0, pumpLevel: 0, ventLevel: 0 },
    ...{ healthPercent: 100, stress: null, isPlantHealthy: true },
  }),
  advanceState(state, parts, elapsedSeconds) {
    const isHeld = state.heldSunPercent === state.sunPercent;
    const temperatureC = state.hasClimate && !isHeld ? advanceTemperatureC(state, elapsedSeconds) : state.temperatureC;
    const soilRate = PUMP_PERCENT * state.pumpLevel - DRYING_PERCENT_PER_DEGREE * Math.max(0, temperatureC);
    const soilPercent = clampNumber(state.soilPercent + (state.hasWatering ? soilRate * elapsedSeconds : 0), 0, 100);
    const stress = findStress(temperatureC, soilPercent);
    const healthChange = (stress ? -1 : 1) * HEALTH_CHANGE_PERCENT * elapsedSeconds;
    const healthPercent = clampNumber(state.healthPercent + healthChange, 0, 100);
    return {
      ...state,
      heldSunPercent: isHeld ? state.sunPercent : null,
      temperatureC,
      soilPercent,
      healthPercent,
      fanLevel: parts.readValue('fan'),
      pumpLevel: parts.readValue('pump'),
      ventLevel: clampNumber(parts.readValue('vent') / 90, 0, 1),
      stress,
      isPlantHealthy: healthPercent >= WILTED_HEALTH_PERCENT,
    };
  },
};
