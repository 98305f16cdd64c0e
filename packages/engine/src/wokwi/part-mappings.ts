import type { PartType, PropName } from '../circuit';
import type { NoticeKind, WokwiAttributes, WokwiConnection, WokwiDiagram, WokwiPart } from './diagram';

/** An engine part that represents a Wokwi part, or a piece of a Wokwi module. */
export interface PartMapping {
  type: PartType;
  /**
   * The engine's pin by Wokwi's name in upper case, where the two differ by more than case. Null is a pin without a
   * function. The pins of an array are joined, as are the pieces of a module where they list the same name.
   */
  pins?: Record<string, string | string[] | null>;
  /** As text, which is parsed like a typed value. */
  props?: Partial<Record<PropName, string>>;
  /** The value of each input at the start of a run. */
  inputs?: Record<string, number>;
  /** The rotation at which the app's drawing looks like Wokwi's. */
  rotationDegrees?: number;
  /** Negates Wokwi's `rotate`, for a display whose two landscape orientations are swapped there. */
  isRotationReversed?: boolean;
  /** The Wokwi name of the output, if the part is a voltage divider between its VCC and GND pins. */
  dividerPin?: string;
  notice?: NoticeKind;
}

const MAX_ADC_CODE = 1023;
/** The resistance of the engine's photoresistor at 10 lx. */
const LDR_KILOHMS = 15;
const MODULE_RESISTOR_OHMS = 10_000;
const DIP_SWITCH_COUNT = 8;

const BUTTON: PartMapping = {
  type: 'pushButton',
  pins: { '1.L': '1b', '1.R': '1a', '2.L': '2b', '2.R': '2a', 1: '1a', 2: '2a' },
  rotationDegrees: 90,
};
const BREADBOARD: PartMapping = { type: 'breadboard' };

function mapPotentiometer({ value = '0' }: WokwiAttributes): PartMapping {
  const position = Number(value) / MAX_ADC_CODE;
  return { type: 'potentiometer', pins: { GND: '1', VCC: '2', SIG: 'wiper' }, inputs: { position }, dividerPin: 'SIG' };
}

function mapLcd(size: string, { pins, i2cAddress }: WokwiAttributes): PartMapping {
  return pins === 'i2c'
    ? { type: 'i2cLcd', props: { size, address: i2cAddress } }
    : { type: 'characterLcd', props: { size } };
}

function mapOled({ i2cAddress }: WokwiAttributes): PartMapping {
  const pins = { DATA: 'sda', CLK: 'scl', VIN: 'vcc', '3V3': null, DC: null, RST: null, CS: null };
  return { type: 'oledDisplay', pins, props: { address: i2cAddress } };
}

function mapPixels(shape: string, pixelCount: string): PartMapping {
  return { type: 'pixelStrip', pins: { VDD: 'vcc', VSS: 'gnd' }, props: { shape, pixelCount } };
}

function mapPixelGrid({ rows = '8', cols = '8' }: WokwiAttributes): PartMapping {
  return mapPixels('grid', String(Number(rows) * Number(cols)));
}

/** The upper half of a sensor module's voltage divider. */
function mapPullUp(outputPin: string, resistanceOhms: number): PartMapping {
  const props = { resistanceOhms: resistanceOhms.toFixed(0) };
  return { type: 'resistor', pins: { [outputPin]: '1', VCC: '2' }, props };
}

function mapThermometer({ temperature = '22', deviceID }: WokwiAttributes): PartMapping {
  // The sensors on one pin need distinct addresses.
  const serialNumber = deviceID
    ?.match(/../g)
    ?.reduce((hash, digits) => (hash * 31 + Number.parseInt(digits, 16)) % 255, 0);
  return {
    type: 'digitalThermometer',
    pins: { DQ: 'data' },
    props: { serialNumber: String((serialNumber || 0) + 1) },
    inputs: { temperatureC: Number(temperature) },
  };
}

function mapGate(logic: string): PartMapping {
  return { type: 'logicGate', props: { logic } };
}

function mapUnaryGate(logic: string): PartMapping {
  return { ...mapGate(logic), pins: { IN: ['a', 'b'] } };
}

type Mapper = (attributes: WokwiAttributes) => PartMapping | PartMapping[];

/** By Wokwi's part type. The default values of attributes are Wokwi's. */
const MAPPERS: Record<string, Mapper> = {
  'wokwi-arduino-uno': () => ({
    type: 'uno',
    pins: { GND: 'GND1', 'GND.2': 'GND2', 'GND.3': 'GND3', '3.3V': '3V3', 'A4.2': 'SDA', 'A5.2': 'SCL' },
  }),
  'wokwi-breadboard': () => [BREADBOARD, BREADBOARD],
  'wokwi-breadboard-half': () => BREADBOARD,
  'wokwi-breadboard-mini': () => BREADBOARD,
  'wokwi-gnd': () => [],
  'wokwi-vcc': () => [],
  'wokwi-junction': () => [],
  'wokwi-text': () => [],
  'wokwi-led': ({ color, lightColor = color }) => ({
    type: 'led',
    pins: { A: 'anode', C: 'cathode' },
    props: { color: lightColor },
  }),
  'wokwi-rgb-led': ({ common = 'anode' }) => ({
    type: 'rgbLed',
    pins: { R: 'red', G: 'green', B: 'blue', COM: 'common' },
    props: { common },
  }),
  'wokwi-resistor': ({ value = '1000' }) => ({ type: 'resistor', props: { resistanceOhms: value } }),
  'wokwi-capacitor': ({ value }) => ({
    type: 'capacitor',
    pins: { 1: 'positive', 2: 'negative' },
    props: { capacitanceMicrofarads: value },
  }),
  'wokwi-pushbutton': () => BUTTON,
  'wokwi-pushbutton-6mm': () => BUTTON,
  'wokwi-slide-switch': ({ value }) => ({
    type: 'slideSwitch',
    pins: { 2: 'common', 3: '2' },
    inputs: { position: Number(value === '1') },
  }),
  'wokwi-dip-switch-8': () =>
    Array.from({ length: DIP_SWITCH_COUNT }, (_, index) => ({
      type: 'slideSwitch',
      pins: { [`${index + 1}A`]: 'common', [`${index + 1}B`]: '2' },
    })),
  'wokwi-potentiometer': mapPotentiometer,
  'wokwi-slide-potentiometer': mapPotentiometer,
  'wokwi-membrane-keypad': () => ({ type: 'keypad' }),
  'wokwi-analog-joystick': () => ({ type: 'joystick', pins: { HORZ: 'x', VERT: 'y', SEL: 'sw' } }),
  'wokwi-ky-040': () => ({ type: 'rotaryEncoder' }),
  'wokwi-ir-receiver': () => ({ type: 'irReceiver', pins: { DAT: 'out' }, notice: 'remoteCodes' }),
  // The engine's receiver includes its remote.
  'wokwi-ir-remote': () => [],
  'wokwi-hc-sr04': ({ distance = '400' }) => ({ type: 'ultrasonicSensor', inputs: { distanceCm: Number(distance) } }),
  'wokwi-dht22': ({ temperature = '24', humidity = '40' }) => ({
    type: 'humiditySensor',
    pins: { SDA: 'data', NC: null },
    inputs: { temperatureC: Number(temperature), humidityPercent: Number(humidity) },
  }),
  'wokwi-ds18b20': mapThermometer,
  'board-ds18b20': mapThermometer,
  'wokwi-mpu6050': ({ accelX = '0', accelY = '0', accelZ = '1', temperature = '24', ...rates }) => ({
    type: 'accelerometer',
    pins: { XDA: null, XCL: null },
    inputs: {
      accelerationX: Number(accelX),
      accelerationY: Number(accelY),
      accelerationZ: Number(accelZ),
      ...Object.fromEntries([...'XYZ'].map((axis) => [`rotation${axis}`, Number(rates[`rotation${axis}`] ?? 0)])),
      temperatureC: Number(temperature),
    },
  }),
  'wokwi-hx711': () => ({ type: 'loadCell', props: { countsPerKg: '420' } }),
  'board-mfrc522': () => ({ type: 'rfidReader', pins: { '3.3V': 'vcc', SDA: 'ss' } }),
  'wokwi-pir-motion-sensor': () => ({ type: 'motionSensor' }),
  'wokwi-gas-sensor': () => ({
    type: 'gasSensor',
    pins: { AO: 'analogOut', AOUT: 'analogOut', DO: 'digitalOut', DOUT: 'digitalOut' },
  }),
  // The scaled resistor gives Wokwi's voltage at each light level. A digital input replaces the comparator at 2.5 V.
  'wokwi-photoresistor-sensor': ({ lux = '500', rl10 = '50' }) => [
    { type: 'photoresistor', pins: { GND: '1', AO: '2', DO: '2' }, inputs: { lux: Number(lux) }, dividerPin: 'AO' },
    mapPullUp('AO', (MODULE_RESISTOR_OHMS * LDR_KILOHMS) / Number(rl10)),
  ],
  'wokwi-ntc-temperature-sensor': ({ temperature = '24' }) => [
    {
      type: 'thermistor',
      pins: { GND: '1', OUT: '2' },
      inputs: { temperatureC: Number(temperature) },
      dividerPin: 'OUT',
    },
    mapPullUp('OUT', MODULE_RESISTOR_OHMS),
  ],
  'wokwi-lcd1602': (attributes) => mapLcd('16x2', attributes),
  'wokwi-lcd2004': (attributes) => mapLcd('20x4', attributes),
  'wokwi-ssd1306': mapOled,
  'board-ssd1306': mapOled,
  'wokwi-max7219-matrix': ({ chain, layout = 'parola' }) => ({
    type: 'ledMatrix',
    pins: { 'V+': 'vcc' },
    props: { moduleCount: chain, layout },
  }),
  'wokwi-ili9341': () => ({ type: 'colorDisplay', pins: { 'D/C': 'dc' }, isRotationReversed: true }),
  'wokwi-tm1637-7segment': () => ({ type: 'clockDisplay' }),
  'wokwi-7segment': ({ common = 'anode', digits = '1' }): PartMapping =>
    digits === '1'
      ? { type: 'sevenSegment', pins: { COM: 'common1', 'COM.2': 'common2' }, props: { common } }
      : { type: 'fourDigitDisplay', pins: { DIG1: 'd1', DIG2: 'd2', DIG3: 'd3', DIG4: 'd4' }, props: { common } },
  'wokwi-led-bar-graph': () => ({ type: 'ledBarGraph', rotationDegrees: 90 }),
  'wokwi-neopixel': () => mapPixels('strip', '1'),
  'wokwi-led-strip': ({ pixels = '8' }) => mapPixels('strip', pixels),
  'wokwi-led-ring': ({ pixels = '16' }) => mapPixels('ring', pixels),
  'wokwi-led-matrix': mapPixelGrid,
  'wokwi-neopixel-canvas': mapPixelGrid,
  'wokwi-neopixel-matrix': mapPixelGrid,
  'wokwi-buzzer': () => ({ type: 'buzzer', pins: { 1: 'negative', 2: 'positive' } }),
  'wokwi-servo': () => ({ type: 'servo', pins: { PWM: 'signal', 'V+': 'vcc' } }),
  'wokwi-stepper-motor': () => ({
    type: 'stepperMotor',
    pins: { 'B-': 'in1', 'A+': 'in2', 'B+': 'in3', 'A-': 'in4' },
    notice: 'stepperModel',
  }),
  'wokwi-a4988': () => ({
    type: 'bipolarStepper',
    pins: { ENABLE: 'en', RESET: 'rst', SLEEP: 'slp', VDD: 'vcc', '1A': null, '1B': null, '2A': null, '2B': null },
    notice: 'stepperDriver',
  }),
  'wokwi-gate-and-2': () => mapGate('AND'),
  'wokwi-gate-or-2': () => mapGate('OR'),
  'wokwi-gate-xor-2': () => mapGate('XOR'),
  'wokwi-gate-nand-2': () => mapGate('NAND'),
  'wokwi-gate-nor-2': () => mapGate('NOR'),
  'wokwi-gate-xnor-2': () => mapGate('XNOR'),
  'wokwi-gate-not': () => mapUnaryGate('NAND'),
  'wokwi-gate-buffer': () => mapUnaryGate('AND'),
  'wokwi-relay-module': ({ transistor }) => ({
    type: 'relayModule',
    props: { trigger: transistor === 'pnp' ? 'low' : 'high' },
  }),
  'wokwi-74hc595': () => ({
    type: 'shiftRegister',
    pins: { DS: 'data', SHCP: 'clock', STCP: 'latch', OE: 'outputEnable', MR: 'clear', Q7S: 'serialOut' },
  }),
  'wokwi-ds1307': () => ({ type: 'realTimeClock', pins: { '5V': 'vcc' } }),
};

/** Returns undefined for an unsupported part, and no mappings for a symbol that is not a part. */
export function findPartMappings({ type, attrs }: WokwiPart): PartMapping[] | undefined {
  return Object.hasOwn(MAPPERS, type) ? [MAPPERS[type](attrs)].flat() : undefined;
}

/** Lists the parts of a diagram without the motor of each A4988, which the engine's driver includes. */
export function listSeparateParts({ parts, connections }: WokwiDiagram): WokwiPart[] {
  const drivers = parts.filter(({ type }) => type === 'wokwi-a4988');
  const hasEndOn = ({ endpoints }: WokwiConnection, { id }: WokwiPart): boolean =>
    endpoints.some((endpoint) => endpoint.startsWith(`${id}:`));
  const isDriven = (motor: WokwiPart): boolean =>
    connections.some(
      (connection) => hasEndOn(connection, motor) && drivers.some((driver) => hasEndOn(connection, driver)),
    );
  // A motor may also reach its driver through a breadboard.
  const drivenMotors = parts
    .filter(({ type }) => type === 'wokwi-stepper-motor')
    .sort((first, second) => Number(isDriven(second)) - Number(isDriven(first)))
    .slice(0, drivers.length);
  return parts.filter((part) => !drivenMotors.includes(part));
}

const BOARD_NAMES: [typePattern: RegExp, name: string][] = [
  [/^wokwi-arduino-uno$/, 'Arduino Uno'],
  [/-esp(32|-)|wemos|m5stack|franzininho-wifi/, 'ESP32'],
  [/arduino-mega/, 'Arduino Mega'],
  [/arduino-nano/, 'Arduino Nano'],
  [/attiny|franzininho/, 'ATtiny85'],
  [/pi-pico/, 'Raspberry Pi Pico'],
  [/stm32|st-nucleo/, 'STM32'],
];

/** Returns undefined unless the part is a microcontroller board. */
export function findBoardName({ type }: WokwiPart): string | undefined {
  return BOARD_NAMES.find(([typePattern]) => typePattern.test(type))?.[1];
}
