import { createLoad, createOpenDrainOutput, createPinRow, createPullUp, definePart } from './definition';

export const HUMIDITY_SENSOR = definePart({
  idPrefix: 'humidity',
  category: 'sensors',
  searchTerms: ['DHT22', 'DHT11', 'AM2302', 'KY-015'],
  props: { model: { kind: 'choice', choices: ['DHT22', 'DHT11'] } },
  geometry: ({ model }) => ({
    width: 60,
    height: 120,
    body: { x: 2, y: 0, width: 56, height: 102 },
    pins: createPinRow(20, 110, { vcc: 'supply', data: 'bidirectional', gnd: 'ground' }),
    anchors: { sensor: { x: 30, y: model === 'DHT22' ? 40 : 42 }, powerLed: { x: 50.5, y: 87 } },
  }),
  inputs: {
    temperatureC: { kind: 'range', unit: '°C', min: -40, max: 80, step: 0.5, defaultValue: 24 },
    humidityPercent: { kind: 'range', unit: '%', min: 0, max: 100, step: 1, defaultValue: 40 },
  },
  elements: [createLoad(1), createPullUp('data', 10_000), createOpenDrainOutput('data')],
  connections: { data: { to: 'input' } },
});
