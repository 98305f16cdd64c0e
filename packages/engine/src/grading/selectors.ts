import type { Component, Schematic } from '../circuit';
import { describeBoardPins } from '../circuit/board-wiring';
import type { MessageParams } from '../diagnostics';
import {
  getPartDefinition,
  getPartProps,
  IO_PIN_NAMES,
  isSingleLed,
  PART_TYPES,
  PWM_PIN_NUMBERS,
  type PartType,
} from '../parts';
import type { PartSelector, PinSelector } from './goal';

interface Variant {
  propName: string;
  name: string;
  isColor: boolean;
}

interface ParsedPartSelector {
  type: PartType;
  variant?: Variant;
  /** The board pin that the part is wired to, directly or through resistors. */
  boardPinName?: string;
  /** Selectors of one type with different ordinals represent different parts, in any order. */
  ordinal?: number;
}

const PART_SELECTOR_PATTERN = /^(\w+)(?:\.(\w+))?(?:@(\w+))?(?:#(\d+))?$/;

/** Names that represent any one of several board pins. */
export const BOARD_PIN_GROUPS = new Map<string, readonly string[]>([
  ['GND', ['GND1', 'GND2', 'GND3']],
  ['5V', ['5V', 'VIN', 'IOREF']],
  ['digital', IO_PIN_NAMES],
  ['analog', IO_PIN_NAMES.filter((pinName) => pinName.startsWith('A'))],
  ['pwm', [...PWM_PIN_NUMBERS].map(String)],
]);

/** Lists the values of the part's choice props. */
function listVariants(type: PartType): Variant[] {
  return Object.entries(getPartDefinition(type).props).flatMap(([propName, prop]) =>
    prop.kind === 'choice'
      ? prop.choices.map((choice) => ({ propName, name: String(choice), isColor: prop.format === 'color' }))
      : [],
  );
}

function hasVariant({ type, props }: Component, { propName, name }: Variant): boolean {
  return Object.entries(getPartProps(type, props)).some(([key, value]) => key === propName && String(value) === name);
}

function matchPartSelector(selector: PartSelector): ParsedPartSelector | undefined {
  const [, typeName, variantName, boardPinName, ordinal] = PART_SELECTOR_PATTERN.exec(selector) ?? [];
  const type = PART_TYPES.find((partType) => partType === typeName);
  const variant = type && listVariants(type).find(({ name }) => name === variantName);
  if (!type || (variantName && !variant)) return undefined;
  if (boardPinName && !IO_PIN_NAMES.includes(boardPinName)) return undefined;
  return { type, variant, boardPinName, ordinal: ordinal ? Number(ordinal) : undefined };
}

export function parsePartSelector(selector: PartSelector): ParsedPartSelector {
  const parsedSelector = matchPartSelector(selector);
  if (!parsedSelector) throw new RangeError(`selector must be TYPE[.VARIANT][@PIN][#N], received ${selector}`);
  return parsedSelector;
}

export function formatPartSelector(component: Component): PartSelector {
  const color = listVariants(component.type).find((variant) => variant.isColor && hasVariant(component, variant));
  return color ? `${component.type}.${color.name}` : component.type;
}

export function splitPinSelector(selector: PinSelector): { part: PartSelector; pinName?: string } {
  const [part, pinName] = selector.split(':');
  return { part, pinName };
}

/** Lists the pins of the selected part that `selector` accepts. */
export function listSelectedPinNames(selector: PinSelector): readonly string[] {
  const { part, pinName } = splitPinSelector(selector);
  const { type } = parsePartSelector(part);
  const pinNames = Object.keys(getPartDefinition(type).pins);
  if (pinName === undefined) return pinNames;
  return (type === 'uno' && BOARD_PIN_GROUPS.get(pinName)) || pinNames.filter((name) => name === pinName);
}

export function isPartSelector(text: string): boolean {
  return matchPartSelector(text) !== undefined;
}

export function isPinSelector(text: string): boolean {
  return isPartSelector(splitPinSelector(text).part) && listSelectedPinNames(text).length > 0;
}

export function listMatchingComponents(schematic: Schematic, selector: PartSelector): Component[] {
  const { type, variant, boardPinName } = parsePartSelector(selector);
  const components = schematic.components.filter(
    (component) => component.type === type && (!variant || hasVariant(component, variant)),
  );
  if (!boardPinName) return components;
  const connections = describeBoardPins(schematic).find(({ pinName }) => pinName === boardPinName)?.connections ?? [];
  return components.filter(({ id }) => connections.some(({ componentId }) => componentId === id));
}

/** Returns the params of `$t(grading:part.{{partForm}})`. The bound part's `label` replaces the selector's ordinal. */
export function getSelectorParams(selector: PartSelector, label?: string): MessageParams & { partType: PartType } {
  const { type, variant, boardPinName, ordinal } = parsePartSelector(selector);
  if (boardPinName) return { partForm: 'onPin', partType: type, boardPinName };
  if (variant?.isColor && isSingleLed(type)) return { partForm: 'colored', partType: type, color: variant.name };
  if (ordinal && label) return { partForm: 'labeled', partType: type, label };
  return ordinal
    ? { partForm: 'numbered', partType: type, partNumber: ordinal }
    : { partForm: 'plain', partType: type };
}
