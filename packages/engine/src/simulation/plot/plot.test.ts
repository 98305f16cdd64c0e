import { describe, expect, it } from 'vitest';
import { startProgram, writeSketch } from '../testing/run-sketch';
import { MIN_KEPT_BUCKET_COUNT, PinVoltageHistory } from './pin-voltage-history';
import { MAX_PRINTED_SERIES_COUNT, parsePrintedSeries } from './printed-series';

function parseOutput(output: string) {
  const texts = output.split('\n');
  const lines = texts.map((text, index) => ({ index, atMs: index, text, isComplete: index < texts.length - 1 }));
  return Object.fromEntries(
    parsePrintedSeries(lines, texts[0]).map(({ label, points }) => [label, points.map(({ value }) => value)]),
  );
}

function startRecording(loop: string) {
  const history = new PinVoltageHistory();
  const options = { isReversible: true, observer: { onPinVoltage: history.recordVoltage } };
  return { history, simulation: startProgram(writeSketch('pinMode(13, OUTPUT);', loop), options) };
}

describe('printed series', () => {
  it.each([
    ['1\n-2.5\n3', { 1: [1, -2.5] }],
    ['1,2 3\t4\n', { 1: [1], 2: [2], 3: [3], 4: [4] }],
    ['sensor_1:5,A0:6\nA0:7\n', { sensor_1: [5], A0: [6, 7] }],
    ['Light level: 612\n', { 'Light level': [612] }],
    ['sensor = 512\t output = 127\n', { sensor: [512], output: [127] }],
    ['Distance: 20 cm, Humidity: 40%\n', { Distance: [20], Humidity: [40] }],
    ['Raw 512\nVolts 2.50\nRaw 0\n', { Raw: [512, 0], Volts: [2.5] }],
    ['Raw 512 | Volts -> 2.50\n', { Raw: [512], Volts: [2.5] }],
    ['20 cm 8 in\n40%\n', { cm: [20], in: [8], '%': [40] }],
    ['1 | 2 limit:3\n', { 1: [1], 2: [2], limit: [3] }],
    ['Sensor 1 = 512\nSensor 2 = 7\n', { 'Sensor 1': [512], 'Sensor 2': [7] }],
    ['low high\n1 2\n', { low: [1], high: [2] }],
    ['Ready\n1\nnan\n1e999\n', { 1: [1] }],
  ])('reads %j', (output, expected) => {
    expect(parseOutput(output)).toEqual(expected);
  });

  it('limits the number of series', () => {
    expect(Object.keys(parseOutput(`${'1 '.repeat(100)}\n`))).toHaveLength(MAX_PRINTED_SERIES_COUNT);
  });
});

describe('pin voltage history', () => {
  it('keeps short pulses visible in bounded memory', () => {
    const { history, simulation } = startRecording('digitalWrite(13, HIGH); digitalWrite(13, LOW); delay(10);');
    simulation.advanceTo(60_000);
    const points = history.listPoints('13', 0, 60_000);
    expect(points.length).toBeLessThanOrEqual(8 * MIN_KEPT_BUCKET_COUNT + 2);
    expect(points.filter(({ atMs, value }) => atMs > 50_000 && value === 5).length).toBeGreaterThan(300);
  });

  it('discards a change that was stepped back', () => {
    const { history, simulation } = startRecording('delay(100); digitalWrite(13, HIGH); delay(100);');
    const listVoltages = () => history.listPoints('13', 50, simulation.timeMs).map(({ value }) => value);
    simulation.advanceTo(150);
    expect(listVoltages()).toEqual([0, 0, 5, 5]);
    simulation.stepBack();
    simulation.stepBack();
    expect(listVoltages()).toEqual([0, 0]);
  });
});
