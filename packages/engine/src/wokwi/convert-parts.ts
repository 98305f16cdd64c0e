import { MAX_NAME_LENGTH } from '../blocks/block-program';
import {
  findPartInput,
  getComponentBounds,
  getPartDefinition,
  GRID_SIZE,
  normalizeInputValue,
  parsePropValue,
  ROTATIONS,
  snapPointToGrid,
  type Component,
  type PropDefinition,
  type PropValue,
} from '../circuit';
import { createUniqueId } from '../circuit/edits/edit-result';
import { clampNumber } from '../utilities';
import { findNearestColor } from './colors';
import type { NoticeLog, WokwiPart } from './diagram';
import { findBoardName, findPartMappings, type PartMapping } from './part-mappings';

/** Wokwi's hole pitch is 9.6 pixels. */
const UNITS_PER_PIXEL = GRID_SIZE / 9.6;

/** A component with the Wokwi part that it represents. */
export interface ConvertedPart {
  component: Component;
  source: WokwiPart;
  mapping: PartMapping;
}

function parseAttribute(prop: PropDefinition, text: string): PropValue | undefined {
  if (prop.kind === 'choice' && prop.format === 'color') return findNearestColor(text, prop.choices.map(String));
  if (prop.kind === 'choice' && prop.choices.includes(text)) return text;
  const result = parsePropValue(prop, text);
  return result.ok ? result.value : undefined;
}

function convertProps({ type, props = {} }: PartMapping, id: string, log: NoticeLog): Record<string, PropValue> {
  const definition = getPartDefinition(type);
  const values = { ...definition.defaultProps };
  for (const [name, text] of Object.entries(props)) {
    if (text === undefined) continue;
    const prop = definition.props[name];
    const value = parseAttribute(prop, text);
    const isOutOfRange = prop.kind === 'number' && Number.isFinite(Number(text));
    values[name] = value ?? (isOutOfRange ? clampNumber(Math.round(Number(text)), prop.min, prop.max) : values[name]);
    if (value === undefined) log.addNotice('changedAttributes', `${id} (${text} → ${values[name]})`);
  }
  return values;
}

function convertInputs({ type, inputs = {} }: PartMapping, id: string, log: NoticeLog): Pick<Component, 'inputs'> {
  const entries = Object.entries(inputs).flatMap(([name, requestedValue]) => {
    const input = findPartInput(type, name);
    const defaultValue = getPartDefinition(type).defaultInputs[name];
    const value = Number((input && normalizeInputValue(input, requestedValue)) ?? defaultValue);
    if (value !== requestedValue) log.addNotice('changedAttributes', `${id} (→ ${value})`);
    return value === defaultValue ? [] : [[name, value] as const];
  });
  return entries.length > 0 ? { inputs: Object.fromEntries(entries) } : {};
}

/** The pieces of a module lie in a row, which turns about its centre as the module does. */
function positionPieces(pieces: readonly Component[], { left, top, rotate }: WokwiPart): Component[] {
  const sizes = pieces.map(({ type, props }) => getPartDefinition(type, props));
  const getRowWidth = (count: number): number =>
    sizes.slice(0, count).reduce((sum, { width }) => sum + width + GRID_SIZE, -GRID_SIZE);
  const halfWidth = getRowWidth(pieces.length) / 2;
  const angleRadians = (rotate * Math.PI) / 180;
  return pieces.map((piece, index) => {
    const distance = getRowWidth(index + 1) - sizes[index].width / 2 - halfWidth;
    const { width, height } = getComponentBounds(piece);
    const x = left * UNITS_PER_PIXEL + halfWidth + distance * Math.cos(angleRadians) - width / 2;
    const y = top * UNITS_PER_PIXEL + sizes[0].height / 2 + distance * Math.sin(angleRadians) - height / 2;
    return { ...piece, ...snapPointToGrid({ x, y }) };
  });
}

/** Converts the supported parts, at their Wokwi positions, and logs the others. Only `board` runs in Wokwi too. */
export function convertParts(parts: readonly WokwiPart[], board: WokwiPart, log: NoticeLog): ConvertedPart[] {
  const usedIds: { id: string }[] = [...parts];
  return parts.flatMap((source) => {
    const mappings = source !== board && findBoardName(source) ? undefined : findPartMappings(source);
    if (!mappings) {
      if (source.type === 'wokwi-logic-analyzer') log.addNotice('logicAnalyzer', source.id);
      else log.addNotice('unknownParts', `${source.id} (${source.type})`);
      return [];
    }
    const isDuplicate = parts.find(({ id }) => id === source.id) !== source;
    const label = [...(source.attrs.label ?? '').replace(/\s+/g, ' ')].slice(0, MAX_NAME_LENGTH).join('').trim();
    const pieces = mappings.map((mapping, index): Component => {
      const { type, notice, rotationDegrees = 0, isRotationReversed } = mapping;
      const id = index > 0 || isDuplicate ? createUniqueId(getPartDefinition(type).idPrefix, usedIds) : source.id;
      usedIds.push({ id });
      if (notice) log.addNotice(notice, id);
      const sourceDegrees = isRotationReversed ? -source.rotate : source.rotate;
      const rotation = ROTATIONS[Math.round((sourceDegrees + rotationDegrees) / 90) & 3];
      const props = { ...convertProps(mapping, id, log), ...(rotation !== 0 && { rotation }) };
      return {
        id,
        type,
        ...(label && index === 0 && { label }),
        x: 0,
        y: 0,
        props,
        ...convertInputs(mapping, id, log),
      };
    });
    return positionPieces(pieces, source).map((component, index) => ({ component, source, mapping: mappings[index] }));
  });
}
