import { getLedBrightness, watchLedCurrents } from './common/flicker-filter';
import { createLed, createPinRow, definePart, LED_COLORS, LED_SERIES_OHMS } from './definition';

export const LED = definePart({
  idPrefix: 'led',
  category: 'basics',
  props: { color: { kind: 'choice', choices: LED_COLORS, format: 'color' } },
  variantName: ({ color }) => ({ messageKey: `circuit:leds.${color}` }),
  geometry: {
    width: 30,
    height: 60,
    body: { x: 4, y: 2, width: 23, height: 31 },
    pins: createPinRow(10, 50, { cathode: 'negative', anode: 'positive' }),
    anchors: { glow: { x: 15, y: 16 } },
  },
  outputs: { brightness: { kind: 'number', unit: 'ratio' }, currentMa: { kind: 'number', unit: 'mA' } },
  elements: ({ color }) => [createLed('anode', 'cathode', color)],
  connections: { anode: { to: 'pwm', seriesOhms: LED_SERIES_OHMS }, cathode: { to: 'ground' } },
  createBehavior(part) {
    const getCurrentsMa = watchLedCurrents(part, 1);
    return {
      getOutputs(isInstant) {
        const [currentMa] = getCurrentsMa(isInstant);
        return { brightness: getLedBrightness(currentMa), currentMa };
      },
    };
  },
});
