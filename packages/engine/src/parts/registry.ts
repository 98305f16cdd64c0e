import type { InputValues, OutputDefinitions, OutputValues, Part, PartDefinition, PropValues } from './definition';
import { BLUETOOTH_MODULE } from './bluetooth-module';
import { BREADBOARD } from './breadboard';
import { BUZZER } from './buzzer';
import { LED } from './led';
import { LIGHT_SENSOR } from './light-sensor';
import { POTENTIOMETER } from './potentiometer';
import { PUSH_BUTTON } from './push-button';
import { RESISTOR } from './resistor';
import { SERVO } from './servo';
import { TEMPERATURE_SENSOR } from './temperature-sensor';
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
