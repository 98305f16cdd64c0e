import type { PinRole } from '@blinkbench/engine/blocks';
import type { PartDefinition, Unit } from '@blinkbench/engine/circuit';

export type PinPredicate = (part: PartDefinition, pinName: string) => boolean;

function hasUnit(values: PartDefinition['inputs'] | PartDefinition['outputs'], unit: Unit): boolean {
  return Object.values<object>(values).some((value) => 'unit' in value && value.unit === unit);
}

const isDriven: PinPredicate = ({ connections, pins }, pinName) =>
  ['output', 'pwm'].includes(connections[pinName]?.to) && !['contact', 'serialInput'].includes(pins[pinName].role);

/** A light, a buzzer or a motor can be driven from either of its ends. */
const isLoad: PinPredicate = ({ outputs, pins }, pinName) =>
  Object.keys(outputs).length > 0 && ['positive', 'negative', 'terminal'].includes(pins[pinName].role);

const isToneOutput: PinPredicate = ({ outputs }) => Object.values(outputs).some(({ sound }) => sound === 'tone');

/** The only signal pin of a part that turns to an angle. */
const isServoSignal: PinPredicate = (part, pinName) =>
  hasUnit(part.outputs, '°') && Object.keys(part.pins).every((name) => isDriven(part, name) === (name === pinName));

const isTrigger: PinPredicate = (part, pinName) => hasUnit(part.inputs, 'cm') && isDriven(part, pinName);

const isEcho: PinPredicate = ({ inputs, pins }, pinName) =>
  hasUnit(inputs, 'cm') && pins[pinName].role === 'digitalOutput';

const isNonToneOutput: PinPredicate = (part, pinName) =>
  (isLoad(part, pinName) || isDriven(part, pinName)) &&
  ![isToneOutput, isServoSignal, isTrigger].some((predicate) => predicate(part, pinName));

/** A key matrix is excluded, since a scan may drive either its rows or its columns. */
const isSwitch: PinPredicate = ({ inputs, pins }, pinName) =>
  pins[pinName].role === 'contact' && Object.values(inputs).some(({ kind }) => kind !== 'key');

const isLogicSource: PinPredicate = (part, pinName) =>
  part.pins[pinName].role === 'digitalOutput' && !isEcho(part, pinName);

/** An analog output, or either leg of a resistive sensor in a divider. */
const isAnalogSource: PinPredicate = ({ connections, pins }, pinName) =>
  Object.keys(connections).some((name) => connections[name].to === 'analog' && pins[name].role === pins[pinName].role);

const isLinearThermometer: PinPredicate = ({ inputs, pins }, pinName) =>
  hasUnit(inputs, '°C') && pins[pinName].role === 'analogOutput';

/** The pins of parts that each role of a block's slot works with, best first. */
export const PIN_PREDICATES_BY_ROLE: Record<PinRole, PinPredicate[]> = {
  digitalOutput: [isNonToneOutput, isToneOutput],
  pwmOutput: [isNonToneOutput, isToneOutput],
  tone: [isToneOutput],
  servo: [isServoSignal],
  trigger: [isTrigger],
  digitalInput: [isSwitch, isLogicSource],
  analogInput: [isAnalogSource],
  temperature: [isLinearThermometer],
  echo: [isEcho],
};
