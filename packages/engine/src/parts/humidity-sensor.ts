import { clampNumber } from '../utilities';
import { watchEdges } from './common/edges';
import { createPulseTrain, listBits } from './common/pulse-train';
import { createLoad, createOpenDrainOutput, createPinRow, createPullUp, definePart } from './definition';

const RESPONSE_DELAY_US = 30;
/** Low, then high. */
const RESPONSE_US = [80, 80];
const BIT_START_US = 50;
/** By the value of the bit. */
const BIT_HIGH_US = [26, 70];
const SIGN_BIT = 0x80;

/** Tenths of a percent, then tenths of a degree as sign and magnitude, each in 16 bits. */
function encodeDht22Reading(humidityPercent: number, temperatureC: number): number[] {
  const [humidity, temperature] = [humidityPercent, temperatureC].map((value) => Math.round(Math.abs(value) * 10));
  return [humidity >> 8, humidity & 0xff, (temperature >> 8) | (temperatureC < 0 ? SIGN_BIT : 0), temperature & 0xff];
}

/** An integral and a decimal byte for each value, within the sensor's range. The humidity has no decimals. */
function encodeDht11Reading(humidityPercent: number, temperatureC: number): number[] {
  const tenths = Math.round(Math.abs(clampNumber(temperatureC, -20, 60)) * 10);
  const decimalByte = (tenths % 10) | (temperatureC < 0 ? SIGN_BIT : 0);
  return [Math.round(clampNumber(humidityPercent, 5, 95)), 0, Math.floor(tenths / 10), decimalByte];
}

const MODELS = {
  DHT22: { minStartUs: 800, encodeReading: encodeDht22Reading },
  DHT11: { minStartUs: 18_000, encodeReading: encodeDht11Reading },
};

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
  createBehavior(part) {
    const { minStartUs, encodeReading } = MODELS[part.props.model];
    const pulses = createPulseTrain(part);
    const state = part.createState({ fallUs: Infinity });
    const responseTimer = part.createTimer(() => {
      const { humidityPercent, temperatureC } = part.getInputs();
      const bytes = encodeReading(humidityPercent, temperatureC);
      const bits = listBits([...bytes, bytes.reduce((sum, value) => sum + value)], 'msbFirst');
      pulses.queuePulses([...RESPONSE_US, ...bits.flatMap((bit) => [BIT_START_US, BIT_HIGH_US[bit]]), BIT_START_US, 0]);
    });
    watchEdges(part, 'data', (isHigh) => {
      const timeUs = part.getTimeUs();
      if (!isHigh) state.fallUs = timeUs;
      const isStartSignal = isHigh && timeUs - state.fallUs >= minStartUs && pulses.countQueuedDurations() === 0;
      if (isStartSignal) responseTimer.schedule(timeUs + RESPONSE_DELAY_US);
    });
    return {};
  },
});
