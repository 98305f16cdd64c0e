import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const PINS = { vcc: 'VCC', gnd: 'GND', data: 2 };
const GLOBALS = `#include <DallasTemperature.h>
  OneWire bus(2); DallasTemperature sensors(&bus);
  void printBytes(int count) { while (count--) Serial.println(bus.read(), HEX); }
  void send(byte command) { bus.reset(); bus.skip(); bus.write(command); }`;
const startRun = (code, options = {}) =>
  new PartRun({
    part: 'digitalThermometer',
    pins: PINS,
    globals: GLOBALS,
    setup: `Serial.begin(9600); ${code}`,
    ...options,
  });

describe('digital thermometer', () => {
  it('starts with the scratchpad of the datasheet: 85 °C and its CRC', () => {
    expect(startRun('send(0xBE); printBytes(9);').readSerialLines(100).join(' ')).toBe('50 5 4B 46 7F FF C 10 1C');
  });

  it.each([
    [25.0625, '91 1'],
    [-10.125, '5E FF'],
    [125, 'D0 7'],
  ])('converts %d °C to %s after 750 ms, and not before', (temperatureC, expected) => {
    const read = 'send(0xBE); printBytes(2);';
    const run = startRun(`send(0x44); delay(740); ${read} delay(10); ${read}`, { events: [[0, temperatureC]] });
    expect(run.readSerialLines(900).join(' ')).toBe(`50 5 ${expected}`);
  });

  it('converts faster and more coarsely at 9 bits', () => {
    const code = 'sensors.begin(); sensors.setResolution(9); sensors.requestTemperatures();';
    const run = startRun(`${code} Serial.println(sensors.getTempFByIndex(0));`, { events: [[0, 20.3]] });
    expect(run.readSerialLines(250)).toEqual(['68.00']);
  });

  it('shares its pin with others, which a search tells apart', () => {
    const run = startRun(
      `sensors.begin(); Serial.println(sensors.getDeviceCount()); sensors.requestTemperatures();
      for (int i = 0; i < 4; i++) Serial.println(sensors.getTempCByIndex(i));`,
      {
        otherParts: { b: ['digitalThermometer', { serialNumber: 2 }], c: ['digitalThermometer', { serialNumber: 3 }] },
        pins: { ...PINS, 'b:vcc': 'VCC', 'b:gnd': 'GND', 'b:data': 2, 'c:vcc': 'VCC', 'c:gnd': 'GND', 'c:data': 2 },
        events: [[0, -5.5]],
      },
    );
    expect(run.readSerialLines(1500)).toEqual(['3', '25.00', '-5.50', '25.00', '-127.00']);
  });

  it('reads as disconnected without power, and as 85 °C afterwards', () => {
    const run = startRun('sensors.requestTemperatures();', {
      loop: 'Serial.println(sensors.getTempCByIndex(0)); delay(1000);',
    });
    run.readState(1000);
    run.setPowered(false);
    run.readState(2000);
    run.setPowered(true);
    expect(run.readSerialLines(3000)).toEqual(['25.00', '-127.00', '85.00']);
  });

  it('is reported as unpowered with its ground and data wires exchanged', () => {
    const run = startRun('', { pins: { vcc: 'VCC', gnd: 2, data: 'GND' } });
    expect(run.listDiagnosticCodes()).toContain('part-unpowered');
  });

  it('restores a transfer in progress on step back', () => {
    startRun('', { loop: 'send(0xBE); printBytes(9);' }).expectReversibleSteps(40);
  });
});
