import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const PINS = { vcc: 'VCC', gnd: 'GND', sda: 'A4', scl: 'A5' };
const PRINT_COUNTS =
  'Serial.println(String(imu.getAccelerationX()) + " " + imu.getAccelerationZ() + " " + imu.getRotationY());';
const startRun = (code, options = {}) =>
  new PartRun({
    part: 'accelerometer',
    pins: PINS,
    globals: '#include <MPU6050.h>\nMPU6050 imu, other(0x69);',
    setup: `Serial.begin(115200); Wire.begin(); ${code}`,
    events: [
      [0, -3],
      [0, 90, 'rotationY'],
    ],
    ...options,
  });

describe('accelerometer', () => {
  it.each([
    ['', '0 0 0'],
    ['imu.initialize();', '-32768 16384 11790'],
    [
      'imu.initialize(); imu.setFullScaleAccelRange(MPU6050_ACCEL_FS_8); imu.setFullScaleGyroRange(1);',
      '-12288 4096 5895',
    ],
  ])('after "%s" reads -3 g, 1 g and 90 °/s as %s', (code, expected) => {
    expect(startRun(code + PRINT_COUNTS).readSerialLines(50)).toEqual([expected]);
  });

  it.each([
    ['GND', '10'],
    ['VCC', '01'],
  ])('with ad0 on %s answers at one of its two addresses', (ad0, expected) => {
    const run = startRun('Serial.print(imu.testConnection()); Serial.println(other.testConnection());', {
      pins: { ...PINS, ad0 },
    });
    expect(run.readSerialLines(50)).toEqual([expected]);
  });

  it("gives SI units through Adafruit's library", () => {
    const code = `imu.begin(); imu.setAccelerometerRange(MPU6050_RANGE_4_G); imu.getEvent(&a, &g, &t);
      Serial.println(a.acceleration.x); Serial.println(g.gyro.y); Serial.println(t.temperature);
      imu.getAccelerometerSensor()->getEvent(&a); Serial.println(a.acceleration.z);`;
    const run = startRun(code, {
      globals: '#include <Adafruit_MPU6050.h>\nAdafruit_MPU6050 imu; sensors_event_t a, g, t;',
    });
    expect(run.readSerialLines(500)).toEqual(['-29.42', '1.57', '25.00', '9.81']);
    expect(run.listDiagnosticCodes()).toEqual([]);
  });

  it('sleeps again after a loss of power', () => {
    const run = startRun(`imu.initialize(); delay(20); ${PRINT_COUNTS}`);
    run.readState(10);
    run.setPowered(false);
    run.setPowered(true);
    expect(run.readSerialLines(50)).toEqual(['0 0 0']);
  });

  it('restores its registers on step back', () => {
    startRun('', { loop: `${PRINT_COUNTS} imu.setSleepEnabled(millis() & 4);` }).expectReversibleSteps(30);
  });
});
