import type { InputValues, OutputDefinitions, OutputValues, Part, PartDefinition, PropValues } from './definition';
import { ACCELEROMETER } from './accelerometer';
import { BATTERY } from './battery';
import { BIPOLAR_STEPPER } from './bipolar-stepper';
import { BLUETOOTH_MODULE } from './bluetooth-module';
import { BREADBOARD } from './breadboard';
import { BUZZER } from './buzzer';
import { CAPACITOR } from './capacitor';
import { CHARACTER_LCD } from './character-lcd';
import { CLOCK_DISPLAY } from './clock-display';
import { COLOR_DISPLAY } from './color-display';
import { DC_MOTOR } from './dc-motor';
import { DIGITAL_THERMOMETER } from './digital-thermometer';
import { DIODE } from './diode';
import { FOUR_DIGIT_DISPLAY } from './four-digit-display';
import { GAS_SENSOR } from './gas-sensor';
import { HUMIDITY_SENSOR } from './humidity-sensor';
import { I2C_LCD } from './i2c-lcd';
import { IR_RECEIVER } from './ir-receiver';
import { JOYSTICK } from './joystick';
import { KEYPAD } from './keypad';
import { LED } from './led';
import { LED_BAR_GRAPH } from './led-bar-graph';
import { LED_MATRIX } from './led-matrix';
import { LIGHT_SENSOR } from './light-sensor';
import { LOAD_CELL } from './load-cell';
import { LOGIC_GATE } from './logic-gate';
import { MOTION_SENSOR } from './motion-sensor';
import { MOTOR_DRIVER } from './motor-driver';
import { NMOS_TRANSISTOR } from './nmos-transistor';
import { NPN_TRANSISTOR } from './npn-transistor';
import { OLED_DISPLAY } from './oled-display';
import { PHOTORESISTOR } from './photoresistor';
import { PIXEL_STRIP } from './pixel-strip';
import { POTENTIOMETER } from './potentiometer';
import { PUSH_BUTTON } from './push-button';
import { REAL_TIME_CLOCK } from './real-time-clock';
import { RELAY_MODULE } from './relay-module';
import { RESISTOR } from './resistor';
import { RFID_READER } from './rfid-reader';
import { RGB_LED } from './rgb-led';
import { ROTARY_ENCODER } from './rotary-encoder';
import { SERVO } from './servo';
import { SEVEN_SEGMENT } from './seven-segment';
import { SHIFT_REGISTER } from './shift-register';
import { SLIDE_SWITCH } from './slide-switch';
import { SOIL_MOISTURE_SENSOR } from './soil-moisture-sensor';
import { STEPPER_MOTOR } from './stepper-motor';
import { TEMPERATURE_SENSOR } from './temperature-sensor';
import { THERMISTOR } from './thermistor';
import { TILT_SWITCH } from './tilt-switch';
import { ULTRASONIC_SENSOR } from './ultrasonic-sensor';
import { UNO } from './uno';

/** In the order of the palette. */
const PARTS = {
  uno: UNO,
  breadboard: BREADBOARD,
  led: LED,
  resistor: RESISTOR,
  pushButton: PUSH_BUTTON,
  potentiometer: POTENTIOMETER,
  buzzer: BUZZER,
  servo: SERVO,
  ultrasonicSensor: ULTRASONIC_SENSOR,
  lightSensor: LIGHT_SENSOR,
  temperatureSensor: TEMPERATURE_SENSOR,
  bluetoothModule: BLUETOOTH_MODULE,
  rgbLed: RGB_LED,
  battery: BATTERY,
  capacitor: CAPACITOR,
  diode: DIODE,
  npnTransistor: NPN_TRANSISTOR,
  nmosTransistor: NMOS_TRANSISTOR,
  slideSwitch: SLIDE_SWITCH,
  tiltSwitch: TILT_SWITCH,
  keypad: KEYPAD,
  joystick: JOYSTICK,
  rotaryEncoder: ROTARY_ENCODER,
  irReceiver: IR_RECEIVER,
  rfidReader: RFID_READER,
  photoresistor: PHOTORESISTOR,
  thermistor: THERMISTOR,
  humiditySensor: HUMIDITY_SENSOR,
  digitalThermometer: DIGITAL_THERMOMETER,
  motionSensor: MOTION_SENSOR,
  gasSensor: GAS_SENSOR,
  soilMoistureSensor: SOIL_MOISTURE_SENSOR,
  loadCell: LOAD_CELL,
  accelerometer: ACCELEROMETER,
  i2cLcd: I2C_LCD,
  characterLcd: CHARACTER_LCD,
  oledDisplay: OLED_DISPLAY,
  colorDisplay: COLOR_DISPLAY,
  ledMatrix: LED_MATRIX,
  sevenSegment: SEVEN_SEGMENT,
  fourDigitDisplay: FOUR_DIGIT_DISPLAY,
  clockDisplay: CLOCK_DISPLAY,
  ledBarGraph: LED_BAR_GRAPH,
  pixelStrip: PIXEL_STRIP,
  dcMotor: DC_MOTOR,
  stepperMotor: STEPPER_MOTOR,
  bipolarStepper: BIPOLAR_STEPPER,
  relayModule: RELAY_MODULE,
  motorDriver: MOTOR_DRIVER,
  shiftRegister: SHIFT_REGISTER,
  logicGate: LOGIC_GATE,
  realTimeClock: REAL_TIME_CLOCK,
};

type Parts = typeof PARTS;

export type PartType = keyof Parts;

export const PART_TYPES = Object.keys(PARTS) as [PartType, ...PartType[]];

/** The values of all props of one part type. */
export type PartProps<Type extends PartType = PartType> = {
  [Key in Type]: Parts[Key] extends Part<infer Props, unknown, unknown> ? PropValues<Props> : never;
}[Type];

type KeysOfUnion<Union> = Union extends unknown ? keyof Union : never;

export type PropName = KeysOfUnion<PartProps>;

/** The props of any part type. */
export type AnyPartProps = { [Name in PropName]?: Extract<PartProps, Record<Name, unknown>>[Name] };

/** A part in a frame: the values of its inputs and outputs, and `isPowered` if it has a `load` element. */
export type PartState<Type extends PartType = PartType> = {
  [Key in Type]: Parts[Key] extends Part<unknown, infer Inputs, infer Outputs extends OutputDefinitions>
    ? { type: Key; isPowered?: boolean } & InputValues<Inputs> & OutputValues<Outputs>
    : never;
}[Type];

/** Without `props`, the geometry, elements and connections are those of a new part. */
export function getPartDefinition(type: PartType, props?: AnyPartProps): PartDefinition {
  return PARTS[type].getDefinition(props);
}
