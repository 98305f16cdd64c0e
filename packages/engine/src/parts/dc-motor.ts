import { createPinRow, definePart } from './definition';

const WINDING_OHMS = 25;

export const DC_MOTOR = definePart({
  idPrefix: 'motor',
  category: 'actuators',
  searchTerms: ['DC', 'CC', '130', 'TT'],
  geometry: {
    width: 90,
    height: 170,
    body: { x: 7, y: 1, width: 76, height: 150 },
    pins: createPinRow(40, 160, { '1': 'terminal', '2': 'terminal' }),
    anchors: { rotor: { x: 45, y: 39 } },
  },
  outputs: { rpm: { kind: 'number', unit: 'rpm' } },
  elements: [{ kind: 'resistor', fromPin: '1', toPin: '2', resistanceOhms: WINDING_OHMS, isInductive: true }],
  connections: { '1': { to: 'supply' }, '2': { to: 'pwm', driver: { baseOhms: 1000, flybackPin: '1' } } },
});
