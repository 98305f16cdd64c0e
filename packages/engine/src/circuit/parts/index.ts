import type { Component, LedColor, PartType } from '../schematic';
import type { PartDefinition } from './part-definition';
import { BLUETOOTH_MODULE } from './bluetooth-module';
import { BREADBOARD } from './breadboard';
import { BUZZER } from './buzzer';
import { LED } from './led';
import { LIGHT_SENSOR } from './light-sensor';
import { POTENTIOMETER } from './potentiometer';
import { PUSH_BUTTON } from './push-button';
import { DEFAULT_RESISTANCE_OHMS, RESISTOR } from './resistor';
import { SERVO } from './servo';
import { TEMPERATURE_SENSOR } from './temperature-sensor';
import { ULTRASONIC_SENSOR } from './ultrasonic-sensor';
import { UNO } from './uno';

export type { Element, PartDefinition, Point, Size } from './part-definition';
export { LED_FORWARD_VOLTAGE, MAX_LED_CURRENT_MA } from './led';
export { IO_PIN_NAMES, PWM_PIN_NUMBERS, SUPPLY_VOLTAGE } from './uno';

const PART_DEFINITIONS: Record<PartType, PartDefinition> = {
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
};

export function getPartDefinition(type: PartType): PartDefinition {
  return PART_DEFINITIONS[type];
}

export function hasPin(type: PartType, pinName: string): boolean {
  return Object.hasOwn(PART_DEFINITIONS[type].pins, pinName);
}

export function getResistanceOhms({ type, props }: Component): number {
  return props.resistanceOhms ?? PART_DEFINITIONS[type].defaultProps.resistanceOhms ?? DEFAULT_RESISTANCE_OHMS;
}

export function getLedColor(component: Component): LedColor {
  return component.props.color ?? 'red';
}
