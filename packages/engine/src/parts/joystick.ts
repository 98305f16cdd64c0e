import { BUTTON_INPUT, createDivider, createPinRow, definePart, RATIO_INPUT } from './definition';

const AXIS_INPUT = { ...RATIO_INPUT, isSelfCentering: true };
const AXIS_OHMS = 10_000;

export const JOYSTICK = definePart({
  idPrefix: 'joystick',
  category: 'inputs',
  searchTerms: ['KY-023', 'joystick'],
  geometry: {
    width: 100,
    height: 140,
    body: { x: 0, y: 0, width: 100, height: 122 },
    pins: createPinRow(30, 130, { gnd: 'ground', vcc: 'supply', x: 'analogOutput', y: 'analogOutput', sw: 'contact' }),
    // The radius is the stick's travel.
    anchors: { stick: { x: 50, y: 50, radius: 10 } },
  },
  optionalPins: ['x', 'y', 'sw'],
  pinMarkings: { x: 'VRx', y: 'VRy' },
  inputs: { x: AXIS_INPUT, y: AXIS_INPUT, pressed: BUTTON_INPUT },
  elements: [
    ...createDivider(['gnd', 'x', 'vcc'], AXIS_OHMS, 'x'),
    ...createDivider(['gnd', 'y', 'vcc'], AXIS_OHMS, 'y'),
    { kind: 'switch', fromPin: 'sw', toPin: 'gnd', input: 'pressed', closedValue: 1 },
  ],
  connections: { sw: { to: 'inputPullup' } },
});
