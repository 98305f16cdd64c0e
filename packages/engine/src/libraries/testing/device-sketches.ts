import { buildSchematic, type PartSpec } from '../../circuit/testing';
import { runProgram, writeSketch, type RunSetup } from '../../simulation/testing/run-sketch';

const POWER = '5V-vcc GND1-gnd';
const I2C = `${POWER} A4-sda A5-scl`;

/** By part type: its usual wiring as pairs of a board pin and a pin of the part, and its library object `device`. */
export const DEVICES = {
  characterLcd: [
    '5V-vdd GND1-vss GND2-v0 GND3-rw 12-rs 11-e 5-d4 4-d5 3-d6 2-d7',
    '#include <LiquidCrystal.h>\nLiquidCrystal device(12, 11, 5, 4, 3, 2);',
  ],
  i2cLcd: [I2C, '#include <LiquidCrystal_I2C.h>\nLiquidCrystal_I2C device(0x27, 16, 2);'],
  oledDisplay: [I2C, '#include <Adafruit_SSD1306.h>\nAdafruit_SSD1306 device(128, 64, &Wire, 4);'],
  realTimeClock: [I2C, '#include <RTClib.h>\nRTC_DS1307 device;'],
  keypad: [
    '9-r1 8-r2 7-r3 6-r4 5-c1 4-c2 3-c3 2-c4',
    `#include <Keypad.h>
    char keys[] = "123A456B789C*0#D"; byte rows[] = {9, 8, 7, 6}, columns[] = {5, 4, 3, 2};
    Keypad device = Keypad(makeKeymap(keys), rows, columns, 4, 4);`,
  ],
  humiditySensor: [`${POWER} 2-data`, '#include <DHT.h>\nDHT device(2, DHT22);'],
  pixelStrip: [`${POWER} 6-din`, '#include <Adafruit_NeoPixel.h>\nAdafruit_NeoPixel device(8, 6);'],
  ledMatrix: [`${POWER} 12-din 11-clk 10-cs`, '#include <LedControl.h>\nLedControl device(12, 11, 10);'],
  stepperMotor: [`${POWER} 8-in1 9-in2 10-in3 11-in4`, '#include <Stepper.h>\nStepper device(2048, 8, 10, 9, 11);'],
  irReceiver: [`${POWER} 2-out`, '#include <IRremote.h>\nIRrecv device(2);'],
  ultrasonicSensor: [`${POWER} 7-trig 6-echo`, '#include <NewPing.h>\nNewPing device(7, 6, 200);'],
} as const;

export interface DeviceSketch {
  type: keyof typeof DEVICES;
  props?: Extract<PartSpec, unknown[]>[1];
  wiring?: string;
  globals?: string;
  setup: string;
  loop?: string;
}

export function buildDeviceCircuit({ type, props = {}, setup, loop, ...sketch }: DeviceSketch) {
  const { wiring = DEVICES[type][0], globals = DEVICES[type][1] } = sketch;
  return {
    ...buildSchematic({ part: [type, props] }, wiring.replace(/(\w+)-(\w+)/g, 'uno:$1-part:$2')),
    program: writeSketch(`Serial.begin(115200);\n${setup}\n`, loop, globals),
  };
}

export function runDeviceSketch(sketch: DeviceSketch, options: RunSetup = {}) {
  const { program, ...schematic } = buildDeviceCircuit(sketch);
  return runProgram(program, { schematic, ...options });
}
