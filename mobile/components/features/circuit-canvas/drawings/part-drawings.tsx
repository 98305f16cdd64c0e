import {
  getPartDefinition,
  getPartProps,
  type BandColor,
  type ComponentProps,
  type PartDefinition,
  type PartType,
  type Rect,
} from '@blinkbench/engine/circuit';
import Accelerometer from '@blinkbench/mobile/assets/parts/accelerometer.svg';
import DigitalThermometer from '@blinkbench/mobile/assets/parts/digital-thermometer.svg';
import Diode from '@blinkbench/mobile/assets/parts/diode.svg';
import LoadCell from '@blinkbench/mobile/assets/parts/load-cell.svg';
import MotorDriver from '@blinkbench/mobile/assets/parts/motor-driver.svg';
import NmosTransistor from '@blinkbench/mobile/assets/parts/nmos-transistor.svg';
import NpnTransistor from '@blinkbench/mobile/assets/parts/npn-transistor.svg';
import Photoresistor from '@blinkbench/mobile/assets/parts/photoresistor.svg';
import RealTimeClock from '@blinkbench/mobile/assets/parts/real-time-clock.svg';
import RfidReader from '@blinkbench/mobile/assets/parts/rfid-reader.svg';
import ShiftRegister from '@blinkbench/mobile/assets/parts/shift-register.svg';
import TemperatureSensor from '@blinkbench/mobile/assets/parts/temperature-sensor.svg';
import Thermistor from '@blinkbench/mobile/assets/parts/thermistor.svg';
import UltrasonicSensor from '@blinkbench/mobile/assets/parts/ultrasonic-sensor.svg';

import type { DrawingFactory, PartDrawing } from './part-drawing';
import { drawBattery } from '../parts/battery';
import { drawBipolarStepper } from '../parts/bipolar-stepper';
import { drawBluetoothModule } from '../parts/bluetooth-module';
import { drawBreadboard } from '../parts/breadboard';
import { drawBuzzer } from '../parts/buzzer';
import { drawCapacitor } from '../parts/capacitor';
import { drawCharacterLcd } from '../parts/character-lcd';
import { drawClockDisplay } from '../parts/clock-display';
import { drawColorDisplay } from '../parts/color-display';
import { drawDcMotor } from '../parts/dc-motor';
import { drawFourDigitDisplay } from '../parts/four-digit-display';
import { drawGasSensor } from '../parts/gas-sensor';
import { drawHumiditySensor } from '../parts/humidity-sensor';
import { drawI2cLcd } from '../parts/i2c-lcd';
import { drawIrReceiver } from '../parts/ir-receiver';
import { drawJoystick } from '../parts/joystick';
import { drawKeypad } from '../parts/keypad';
import { drawLed } from '../parts/led';
import { drawLedBarGraph } from '../parts/led-bar-graph';
import { drawLedMatrix } from '../parts/led-matrix';
import { drawLightSensor } from '../parts/light-sensor';
import { drawLogicGate } from '../parts/logic-gate';
import { drawMotionSensor } from '../parts/motion-sensor';
import { drawOledDisplay } from '../parts/oled-display';
import { drawPixelStrip } from '../parts/pixel-strip';
import { drawPotentiometer } from '../parts/potentiometer';
import { drawPushButton } from '../parts/push-button';
import { drawRelayModule } from '../parts/relay-module';
import { drawResistor } from '../parts/resistor';
import { drawRgbLed } from '../parts/rgb-led';
import { drawRotaryEncoder } from '../parts/rotary-encoder';
import { drawServo } from '../parts/servo';
import { drawSevenSegment } from '../parts/seven-segment';
import { drawSlideSwitch } from '../parts/slide-switch';
import { drawSoilMoistureSensor } from '../parts/soil-moisture-sensor';
import { drawStepperMotor } from '../parts/stepper-motor';
import { drawTiltSwitch } from '../parts/tilt-switch';
import { drawUno } from '../parts/uno';

const DRAWING_FACTORIES: { [Type in PartType]: DrawingFactory<Type> } = {
  accelerometer: () => ({ body: <Accelerometer /> }),
  battery: drawBattery,
  bipolarStepper: drawBipolarStepper,
  bluetoothModule: drawBluetoothModule,
  breadboard: drawBreadboard,
  buzzer: drawBuzzer,
  capacitor: drawCapacitor,
  characterLcd: drawCharacterLcd,
  clockDisplay: drawClockDisplay,
  colorDisplay: drawColorDisplay,
  dcMotor: drawDcMotor,
  digitalThermometer: () => ({ body: <DigitalThermometer /> }),
  diode: () => ({ body: <Diode /> }),
  fourDigitDisplay: drawFourDigitDisplay,
  gasSensor: drawGasSensor,
  humiditySensor: drawHumiditySensor,
  i2cLcd: drawI2cLcd,
  irReceiver: drawIrReceiver,
  joystick: drawJoystick,
  keypad: drawKeypad,
  led: drawLed,
  ledBarGraph: drawLedBarGraph,
  ledMatrix: drawLedMatrix,
  lightSensor: drawLightSensor,
  loadCell: () => ({ body: <LoadCell /> }),
  logicGate: drawLogicGate,
  motionSensor: drawMotionSensor,
  motorDriver: () => ({ body: <MotorDriver /> }),
  nmosTransistor: () => ({ body: <NmosTransistor /> }),
  npnTransistor: () => ({ body: <NpnTransistor /> }),
  oledDisplay: drawOledDisplay,
  photoresistor: () => ({ body: <Photoresistor /> }),
  pixelStrip: drawPixelStrip,
  potentiometer: drawPotentiometer,
  pushButton: drawPushButton,
  realTimeClock: () => ({ body: <RealTimeClock /> }),
  relayModule: drawRelayModule,
  resistor: drawResistor,
  rfidReader: () => ({ body: <RfidReader /> }),
  rgbLed: drawRgbLed,
  rotaryEncoder: drawRotaryEncoder,
  servo: drawServo,
  sevenSegment: drawSevenSegment,
  shiftRegister: () => ({ body: <ShiftRegister /> }),
  slideSwitch: drawSlideSwitch,
  soilMoistureSensor: drawSoilMoistureSensor,
  stepperMotor: drawStepperMotor,
  temperatureSensor: () => ({ body: <TemperatureSensor /> }),
  thermistor: () => ({ body: <Thermistor /> }),
  tiltSwitch: drawTiltSwitch,
  ultrasonicSensor: () => ({ body: <UltrasonicSensor /> }),
  uno: drawUno,
};

const drawingCache = new WeakMap<PartDefinition, PartDrawing>();

interface DrawnPart<Type = PartType> {
  type: Type;
  props?: ComponentProps;
}

/** Returns the same object for the same `props`. Its functions take only the state of a part of `type`. */
export function getPartDrawing<Type extends PartType>({ type, props }: DrawnPart<Type>): PartDrawing {
  const definition = getPartDefinition(type, props);
  let drawing = drawingCache.get(definition);
  if (!drawing) {
    drawing = DRAWING_FACTORIES[type](definition, getPartProps(type, props ?? {})) as PartDrawing;
    drawingCache.set(definition, drawing);
  }
  return drawing;
}

/** Returns the region that shows a display's output, or undefined for any other part. */
export function findDisplayRect(part: DrawnPart): Rect | undefined {
  const { closeUp } = getPartDrawing(part);
  return closeUp?.keyRects ? undefined : closeUp?.rect;
}

export function listPartBands(part: DrawnPart): readonly BandColor[] {
  return getPartDrawing(part).bands ?? [];
}
