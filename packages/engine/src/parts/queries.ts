import { clampNumber } from '../utilities';
import type { InputDefinition, InputValue, OutputValue, PartDefinition, PinRole, PropDefinition } from './definition';
import {
  getPartDefinition,
  PART_TYPES,
  type AnyPartProps,
  type PartProps,
  type PartState,
  type PartType,
  type PropName,
} from './registry';

interface PartInstance {
  type: PartType;
  props: AnyPartProps;
}

export const PROP_NAMES = [
  ...new Set(PART_TYPES.flatMap((type) => Object.keys(getPartDefinition(type).props))),
] as PropName[];

const INPUTS_BY_TYPE = new Map(
  PART_TYPES.map((type) => [
    type,
    Object.entries(getPartDefinition(type).inputs).map(([name, input]) => ({ ...input, name })),
  ]),
);

/** Returns the definition with the geometry, elements and connections for the component's props. */
export function getComponentDefinition({ type, props }: PartInstance): PartDefinition {
  return getPartDefinition(type, props);
}

export function hasPin(type: PartType, pinName: string): boolean {
  return Object.hasOwn(getPartDefinition(type).pins, pinName);
}

export function findPinByRole(type: PartType, role: PinRole): string | undefined {
  const { pins } = getPartDefinition(type);
  return Object.keys(pins).find((name) => pins[name].role === role);
}

/** Completes `props` with the defaults of `type`. */
export function getPartProps<Type extends PartType>(type: Type, props: AnyPartProps): PartProps<Type> {
  const entries = Object.entries(getPartDefinition(type).defaultProps);
  return Object.fromEntries(
    entries.map(([name, value]) => [name, props[name as PropName] ?? value]),
  ) as PartProps<Type>;
}

export function isValidPropValue(prop: PropDefinition, value: unknown): boolean {
  if (prop.kind === 'choice') return prop.choices.some((choice) => choice === value);
  return (
    typeof value === 'number' && value >= prop.min && value <= prop.max && (!!prop.unit || Number.isInteger(value))
  );
}

/** Returns the first prop that the part declares and whose value it does not allow. */
export function findInvalidProp({ type, props }: PartInstance): PropName | undefined {
  const definitions = getPartDefinition(type).props;
  return PROP_NAMES.find(
    (name) => name in definitions && props[name] !== undefined && !isValidPropValue(definitions[name], props[name]),
  );
}

export function getResistanceOhms({ type, props }: PartInstance): number {
  return props.resistanceOhms ?? Number(getPartDefinition(type).defaultProps.resistanceOhms ?? 0);
}

/** Whether the part has no function besides its resistance. */
export function isFixedResistor(type: PartType): boolean {
  const { props, elements } = getPartDefinition(type);
  return 'resistanceOhms' in props && elements.length === 1;
}

/** Whether the part is one LED between two legs. */
export function isSingleLed(type: PartType): boolean {
  const { elements } = getPartDefinition(type);
  return elements.length === 1 && elements[0].kind === 'led';
}

/** Finds the input called `name`, or without a name the part's first one. */
export function findPartInput(type: PartType, name?: string): (InputDefinition & { name: string }) | undefined {
  return INPUTS_BY_TYPE.get(type)?.find((input) => input.name === (name ?? input.name));
}

/** Returns the nearest value that `input` can take, or undefined if `value` is of another kind. */
export function normalizeInputValue(input: InputDefinition, value: InputValue): InputValue | undefined {
  if (input.kind === 'text') return String(value);
  if (input.kind === 'key') return ['', ...input.keys].find((key) => key === String(value).toUpperCase());
  if (typeof value !== 'number' || Number.isNaN(value)) return undefined;
  return clampNumber(input.kind === 'range' ? value : Math.round(value), input.min, input.max);
}

/** Reads an input or output by name, for code that serves every part type. */
export function readStateValue(state: PartState, name: string): InputValue | OutputValue | undefined {
  return (state as Readonly<Record<string, InputValue | OutputValue>>)[name];
}
