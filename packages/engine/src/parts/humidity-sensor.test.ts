import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

/** Prints the five bytes of a reading, which are 0 if the sensor does not answer. */
const createReadCode = (startMs) => `Serial.begin(9600); byte bytes[5] = {};
  pinMode(2, OUTPUT); delay(${startMs}); pinMode(2, INPUT); pulseIn(2, HIGH, 500);
  for (int i = 0; i < 40; i++) bytes[i >> 3] = bytes[i >> 3] << 1 | pulseIn(2, HIGH, 500) > 48;
  for (byte value : bytes) Serial.println(value, HEX);`;
const SETUP = { part: 'humiditySensor', pins: { vcc: 'VCC', gnd: 'GND', data: 2 }, setup: createReadCode(2) };

describe('humidity sensor', () => {
  it.each([
    ['DHT22', 35.1, 65.2, 2, '2 8C 1 5F EE'],
    ['DHT22', -10.1, 40, 2, '1 90 80 65 76'],
    ['DHT11', 24, 53, 20, '35 0 18 0 4D'],
    ['DHT11', 24, 53, 2, '0 0 0 0 0'],
  ])(
    'as a %s at %d °C and a humidity of %d answers a start signal of %d ms with %s',
    (model, temperatureC, humidityPercent, startMs, expected) => {
      const run = new PartRun({
        ...SETUP,
        part: ['humiditySensor', { model }],
        setup: createReadCode(startMs),
        events: [
          [0, temperatureC],
          [0, humidityPercent, 'humidityPercent'],
        ],
      });
      expect(run.readSerialLines(100).join(' ')).toBe(expected);
    },
  );

  it('abandons a reading when it loses power', () => {
    const run = new PartRun(SETUP);
    expect(run.readSerialLines(3.7)).toEqual([]);
    run.setPowered(false);
    run.setPowered(true);
    expect(run.readSerialLines(100).join(' ')).toBe('1 90 0 0 0');
  });

  it('restores a reading in progress on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);' }).expectReversibleSteps(150);
  });
});
