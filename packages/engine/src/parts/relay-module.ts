import { createLoad, createPinColumn, definePart } from './definition';

export const RELAY_MODULE = definePart({
  idPrefix: 'relay',
  category: 'modules',
  searchTerms: ['SRD-05VDC', 'KY-019', 'relay'],
  props: { trigger: { kind: 'choice', choices: ['high', 'low'] } },
  geometry: {
    width: 190,
    height: 80,
    body: { x: 18, y: 0, width: 172, height: 80 },
    pins: {
      ...createPinColumn(10, 30, { vcc: 'supply', gnd: 'ground', in: 'digitalInput' }),
      no: { x: 170, y: 20, role: 'contact' },
      com: { x: 170, y: 40, role: 'contact' },
      nc: { x: 170, y: 60, role: 'contact' },
    },
    anchors: { powerLed: { x: 45, y: 12 }, statusLed: { x: 45, y: 68 } },
  },
  hasLegs: false,
  optionalPins: ['no', 'com', 'nc'],
  outputs: { isEnergized: { kind: 'boolean', sound: 'click' } },
  elements: [
    createLoad(2, { workingCurrentMa: 70 }),
    { kind: 'switch', fromPin: 'com', toPin: 'no', levelMask: 1, closedValue: 1 },
    { kind: 'switch', fromPin: 'com', toPin: 'nc', levelMask: 1, closedValue: 0 },
  ],
  createBehavior(part) {
    const input = part.getPin('in');
    const state = part.createState({ isEnergized: false });
    part.watchPins(['in'], () => {
      state.isEnergized = part.props.trigger === 'high' ? input.isHigh() : input.isLow();
      part.setLevels(Number(state.isEnergized));
      part.publishOutputs();
    });
    return { getOutputs: () => ({ ...state }) };
  },
});
