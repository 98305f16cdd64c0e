import { watchEdges } from './common/edges';
import { assignToAll, createLoad, createPinRow, createPullUp, definePart, listNumberedNames } from './definition';

const MODE_PINS = listNumberedNames('ms', 1, 3);
const CONTROL_PINS = ['en', ...MODE_PINS, 'rst', 'slp'];
const MICROSTEPS_PER_TURN = 3200;
/** The sixteenths of a step that a pulse moves, by the levels of the mode pins with `ms1` in bit 0. */
const MICROSTEP_COUNTS = [16, 8, 4, 2, 1, 1, 1, 1];
const MIN_MOTOR_VOLTAGE = 8;
/** Below its rating, the model still turns the motor from this voltage, and warns. */
const MIN_TURNING_VOLTAGE = 4;

/** A NEMA 17 motor with its A4988 driver. */
export const BIPOLAR_STEPPER = definePart({
  idPrefix: 'stepper',
  category: 'actuators',
  searchTerms: ['A4988', 'NEMA 17', 'AccelStepper'],
  geometry: {
    width: 240,
    height: 130,
    body: { x: 2, y: 2, width: 236, height: 110 },
    pins: createPinRow(130, 120, {
      ...assignToAll([...CONTROL_PINS, 'step', 'dir'], 'digitalInput'),
      gnd: 'ground',
      vcc: 'supply',
      vmot: 'supply',
    }),
    anchors: { rotor: { x: 53, y: 57 } },
  },
  hasLegs: false,
  optionalPins: CONTROL_PINS,
  enablePins: {
    en: { level: 0, cause: 'driverDisabled' },
    rst: { level: 1, cause: 'driverHalted' },
    slp: { level: 1, cause: 'driverHalted' },
  },
  outputs: { angleDegrees: { kind: 'number', unit: '°' } },
  elements: [
    createLoad(5),
    createLoad(2, { fromPin: 'vmot', workingCurrentMa: 400, maxVoltage: 35 }),
    createPullUp('slp', 100_000),
  ],
  connections: { ...assignToAll(CONTROL_PINS, null), rst: { to: 'supply' }, vmot: { to: 'supply', hasBattery: true } },
  createBehavior(part) {
    const [enable, reset, sleep, direction, motorSupply] = ['en', 'rst', 'slp', 'dir', 'vmot'].map((name) =>
      part.getPin(name),
    );
    const modePins = MODE_PINS.map((name) => part.getPin(name));
    const state = part.createState({ microstepCount: 0 });
    watchEdges(part, 'step', (isHigh) => {
      if (!isHigh || enable.isHigh() || sleep.isLow() || reset.isLow()) return;
      if (!reset.isHigh()) return part.reportLimit('part-disabled', 'openReset');
      const motorVoltage = motorSupply.getVoltage();
      if (motorVoltage > 0 && motorVoltage < MIN_MOTOR_VOLTAGE) part.reportLimit('board-difference', 'motorVoltage');
      if (!(motorVoltage >= MIN_TURNING_VOLTAGE)) return;
      const mode = modePins.reduce((mask, pin, index) => mask | (Number(pin.isHigh()) << index), 0);
      state.microstepCount += (direction.isHigh() ? 1 : -1) * MICROSTEP_COUNTS[mode];
      part.publishOutputs();
    });
    return {
      isPersistent: true,
      getOutputs: () => ({ angleDegrees: (state.microstepCount * 360) / MICROSTEPS_PER_TURN }),
    };
  },
});
