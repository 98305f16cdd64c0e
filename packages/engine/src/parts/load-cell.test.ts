import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const startRun = (code, options = {}) =>
  new PartRun({
    part: 'loadCell',
    pins: { vcc: 'VCC', gnd: 'GND', dt: 3, sck: 2 },
    globals: '#include <HX711.h>\nHX711 scale;',
    setup: `Serial.begin(9600); scale.begin(3, 2); ${code}`,
    events: [[0, 2.5]],
    ...options,
  });
const PRINT_READING = 'Serial.println(scale.read());';

describe('load cell', () => {
  it('has its first reading after 400 ms, and then ten a second', () => {
    const run = startRun('', { loop: PRINT_READING });
    expect(run.readSerialLines(399)).toEqual([]);
    expect(run.readSerialLines(1350)).toEqual(Array(10).fill('105000'));
  });

  it('applies the gain that the extra clock pulses select to the next reading', () => {
    const run = startRun(`scale.set_gain(64); ${PRINT_READING} scale.set_gain(32); ${PRINT_READING.repeat(2)}`);
    expect(run.readSerialLines(1000)).toEqual(['105000', '52500', '0']);
  });

  it('saturates at 0x7FFFFF', () => {
    const run = startRun(PRINT_READING, { part: ['loadCell', { countsPerKg: 420_000 }], events: [[0, 50]] });
    expect(run.readSerialLines(500)).toEqual(['8388607']);
  });

  it('gives the weight above the tare', () => {
    const code = 'scale.set_scale(42000); scale.tare(2); delay(500); Serial.println(scale.get_units(3));';
    const run = startRun(code, {
      events: [
        [0, 1],
        [600, 3.2],
      ],
    });
    expect(run.readSerialLines(2000)).toEqual(['2.20']);
  });

  it('sleeps while its clock is high', () => {
    const wait = 'Serial.println(scale.wait_ready_timeout(450, 1));';
    expect(startRun(`scale.power_down(); ${wait} scale.power_up(); ${wait}`).readSerialLines(1000)).toEqual(['0', '1']);
  });

  it('settles again after a loss of power', () => {
    const run = startRun('');
    expect(run.readVoltage(450, 'dt')).toBeCloseTo(0);
    run.setPowered(false);
    run.setPowered(true);
    expect([800, 900].map((timeMs) => Math.round(run.readVoltage(timeMs, 'dt')))).toEqual([5, 0]);
  });

  it('restores its reading on step back', () => {
    startRun('', { loop: PRINT_READING }).expectReversibleSteps(20);
  });
});
