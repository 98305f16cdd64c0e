import { assignToAll, createAnchors, createLoad, createPinRow, definePart, listNumberedNames } from './definition';

const COIL_PINS = listNumberedNames('in', 1, 4);

/** A 28BYJ-48 with its ULN2003 board. */
export const STEPPER_MOTOR = definePart({
  idPrefix: 'stepper',
  category: 'actuators',
  searchTerms: ['28BYJ-48', 'ULN2003', 'Stepper'],
  geometry: {
    width: 220,
    height: 140,
    body: { x: 2, y: 2, width: 218, height: 120 },
    pins: {
      ...createPinRow(140, 130, assignToAll(COIL_PINS, 'digitalInput')),
      ...createPinRow(190, 130, { gnd: 'ground', vcc: 'supply' }),
    },
    anchors: {
      rotor: { x: 60, y: 101 },
      ...createAnchors(listNumberedNames('coilLed', 1, 4), (index) => ({ x: 203, y: 49 + 12 * index })),
    },
  },
  hasLegs: false,
  outputs: {
    angleDegrees: { kind: 'number', unit: '°' },
    /** Bit 0 is the coil of `in1`. */
    coilMask: { kind: 'number', isDetail: true },
  },
  elements: [createLoad(5, { workingCurrentMa: 200 })],
});
