import {
  circuitContentSchema,
  MAX_TITLE_LENGTH,
  componentPropsSchema,
  sceneSetupSchema,
  type CircuitContent,
} from '@blinkbench/contracts/records';
import { BlockNotationError, parseBlockNotation, type BlockProgram } from '@blinkbench/engine/blocks';
import {
  getPartDefinition,
  getPinPosition,
  parsePinId,
  PART_TYPES,
  validateSchematic,
  type Component,
  type Schematic,
  type Wire,
} from '@blinkbench/engine/circuit';
import { createProgram, refreshGeneratedC } from '@blinkbench/engine/simulation';
import { z } from 'zod';
import { translateMessage } from '../messages';
import type { BuildContext } from './build-context';
import { FieldLocation, parseField } from './content-error';

const partSourceSchema = z.strictObject({
  type: z.enum(PART_TYPES).optional(),
  label: z.string().optional(),
  /** The top left corner, or the breadboard hole of the part's leftmost (then topmost) leg. */
  at: z.union([z.tuple([z.int().multipleOf(10), z.int().multipleOf(10)]), z.string()]).optional(),
  ...componentPropsSchema.shape,
});
type PartSource = z.infer<typeof partSourceSchema>;

/** A circuit written as changes to another one. */
export const circuitSourceSchema = z.strictObject({
  from: z.string().optional(),
  remove: z.array(z.string()).default([]),
  parts: z.record(z.string(), partSourceSchema).default({}),
  wires: z.array(z.string().regex(/^\S+:\S+ \S+:\S+$/, 'Expected two pins, such as "uno:13 r1:1"')).default([]),
  blocks: z.string().optional(),
  source: z.string().optional(),
  /** Null removes the scene of the base. */
  scene: sceneSetupSchema.nullish(),
});
export type CircuitSource = z.infer<typeof circuitSourceSchema>;

type SourceContext = Pick<BuildContext, 'reader' | 'locale'>;

export function createEmptyCircuit(title: string): CircuitContent {
  const program = { blocks: null, generatedC: '' };
  return { title: title.slice(0, MAX_TITLE_LENGTH), components: [], wires: [], program };
}

function removeElement({ components, wires }: Schematic, name: string, location: FieldLocation): Schematic {
  const isRemovedWire = ({ fromPin, toPin }: Wire): boolean =>
    [`${fromPin} ${toPin}`, `${toPin} ${fromPin}`].includes(name) ||
    [fromPin, toPin].some((pinId) => parsePinId(pinId).componentId === name);
  if (!components.some(({ id }) => id === name) && !wires.some(isRemovedWire)) {
    throw location.createError(`The circuit has no part or wire "${name}"`);
  }
  return {
    components: components.filter(({ id }) => id !== name),
    wires: wires.filter((wire) => !isRemovedWire(wire)),
  };
}

function plugComponent(component: Component, holeId: string, schematic: Schematic, location: FieldLocation): Component {
  const { componentId, pinName } = parsePinId(holeId);
  const breadboard = schematic.components.find(({ id, type }) => id === componentId && type === 'breadboard');
  if (!breadboard || !Object.hasOwn(getPartDefinition('breadboard').pins, pinName)) {
    throw location.createError(`Expected [x, y] or a hole of a breadboard listed earlier, received "${holeId}"`);
  }
  const hole = getPinPosition(breadboard, pinName);
  const [firstLeg] = Object.keys(getPartDefinition(component.type).pins)
    .map((legName) => getPinPosition(component, legName))
    .sort((left, right) => left.x - right.x || left.y - right.y);
  return { ...component, x: component.x + hole.x - firstLeg.x, y: component.y + hole.y - firstLeg.y };
}

/** Adds the part `id`, or changes the given fields if the circuit already has it. */
function applyPart(schematic: Schematic, id: string, source: PartSource, location: FieldLocation): Schematic {
  const previous = schematic.components.find((component) => component.id === id);
  const {
    type = previous?.type,
    label = previous?.label,
    at = previous && [previous.x, previous.y],
    ...props
  } = source;
  if (!type || !at) throw location.createError('A new part needs "type" and "at"');
  const [x, y] = typeof at === 'string' ? [0, 0] : at;
  const placed = {
    id,
    type,
    ...(label && { label }),
    x,
    y,
    props: { ...getPartDefinition(type).defaultProps, ...previous?.props, ...props },
  };
  const component = typeof at === 'string' ? plugComponent(placed, at, schematic, location.getChild('at')) : placed;
  const components = previous
    ? schematic.components.map((other) => (other === previous ? component : other))
    : [...schematic.components, component];
  return { ...schematic, components };
}

export function parseBlocksField(notation: string, location: FieldLocation): BlockProgram {
  try {
    return parseBlockNotation(notation);
  } catch (error) {
    throw error instanceof BlockNotationError ? location.createError(error.message) : error;
  }
}

function buildProgram(source: CircuitSource, location: FieldLocation): CircuitContent['program'] | undefined {
  if (source.source !== undefined) return { blocks: null, generatedC: '', source: source.source };
  if (source.blocks === undefined) return undefined;
  return createProgram(parseBlocksField(source.blocks, location.getChild('blocks')));
}

function resolveBase(name: string, title: string, location: FieldLocation, context: SourceContext): CircuitContent {
  if (name === 'empty') return createEmptyCircuit(title);
  const path = context.reader.findAsset(`circuits/${name}.yaml`, location);
  if (path === location.filePath) throw location.createError('A circuit cannot start from itself');
  const source = context.reader.readYaml(path, circuitSourceSchema, context.locale);
  return buildCircuit(source, createEmptyCircuit(title), new FieldLocation(path), context);
}

/** Applies `source` to the circuit that its `from` names, or else to `defaultBase`. */
export function buildCircuit(
  source: CircuitSource,
  defaultBase: CircuitContent,
  location: FieldLocation,
  context: SourceContext,
): CircuitContent {
  const { title } = defaultBase;
  const base = source.from ? resolveBase(source.from, title, location.getChild('from'), context) : defaultBase;
  let schematic: Schematic = base;
  for (const [index, name] of source.remove.entries()) {
    schematic = removeElement(schematic, name, location.getChild('remove', index));
  }
  for (const [id, part] of Object.entries(source.parts)) {
    schematic = applyPart(schematic, id, part, location.getChild('parts', id));
  }
  const addedWires = source.wires.map((text) => text.split(' ')).map(([fromPin, toPin]) => ({ fromPin, toPin }));
  const wires = [...schematic.wires, ...addedWires].map((wire, index) => ({ ...wire, id: `w${index + 1}` }));

  const { components } = schematic;
  const { scene = base.scene } = source;
  const [diagnostic] = validateSchematic({ components, wires });
  if (diagnostic) throw location.createError(translateMessage(diagnostic));
  const program = buildProgram(source, location) ?? base.program;
  return parseField(
    circuitContentSchema,
    refreshGeneratedC({ title, components, wires, program, ...(scene && { scene }) }),
    location,
  );
}
