import fc from 'fast-check';
import {
  addComponent,
  addWire,
  duplicateComponent,
  moveComponent,
  moveWireEnd,
  removeComponent,
  removeWire,
  rotateComponent,
  setComponentProps,
  type EditResult,
} from '../edits';
import { getPartDefinition, LED_COLORS, PART_TYPES } from '../../parts';
import { createPinId, type PinId, type Schematic } from '../schematic';
import { buildSchematic, type PartSpec } from './build-schematic';

export type Edit = (schematic: Schematic) => EditResult;

function selectId(items: { id: string }[], selector: number): string {
  return items[selector % items.length]?.id ?? 'missing';
}

function selectPin({ components }: Schematic, [componentSelector, pinSelector]: [number, number]): PinId {
  const component = components[componentSelector % components.length];
  if (!component) return 'missing:1';
  const pinNames = Object.keys(getPartDefinition(component.type).pins);
  return createPinId(component.id, pinNames[pinSelector % pinNames.length]);
}

const selector = fc.nat(999);
const pinSelector = fc.tuple(selector, selector);
const coordinate = fc.integer({ min: -300, max: 300 });
const position = fc.record({ x: coordinate, y: coordinate });
const props = fc.oneof(
  fc.record({ resistanceOhms: fc.integer({ min: 0, max: 11_000_000 }) }),
  fc.record({ color: fc.constantFrom(...LED_COLORS) }),
);

const editArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.tuple(fc.constantFrom(...PART_TYPES), position).map(
      ([type, point]): Edit =>
        (schematic) =>
          addComponent(schematic, type, point),
    ),
  },
  {
    weight: 4,
    arbitrary: fc.tuple(pinSelector, pinSelector).map(
      ([from, to]): Edit =>
        (schematic) =>
          addWire(schematic, selectPin(schematic, from), selectPin(schematic, to)),
    ),
  },
  fc.tuple(selector, position).map(
    ([index, point]): Edit =>
      (schematic) =>
        moveComponent(schematic, selectId(schematic.components, index), point),
  ),
  fc.tuple(selector, props).map(
    ([index, values]): Edit =>
      (schematic) =>
        setComponentProps(schematic, selectId(schematic.components, index), values),
  ),
  {
    weight: 2,
    arbitrary: fc.tuple(selector, fc.constantFrom(rotateComponent, duplicateComponent, removeComponent)).map(
      ([index, applyEdit]): Edit =>
        (schematic) =>
          applyEdit(schematic, selectId(schematic.components, index)),
    ),
  },
  selector.map(
    (index): Edit =>
      (schematic) =>
        removeWire(schematic, selectId(schematic.wires, index)),
  ),
  fc.tuple(selector, pinSelector).map(
    ([index, pin]): Edit =>
      (schematic) =>
        moveWireEnd(schematic, selectId(schematic.wires, index), 'toPin', selectPin(schematic, pin)),
  ),
);

/** Sequences of edits of every kind. Some are refused, depending on the schematic that they meet. */
export const editSequenceArbitrary = fc.array(editArbitrary, { maxLength: 40, size: 'max' });

/** Applies `edits` in order, skipping those that are refused. */
export function applyEdits(edits: Edit[], initial: Schematic = { components: [], wires: [] }): Schematic {
  return edits.reduce((schematic, edit) => {
    const result = edit(schematic);
    return result.ok ? result.schematic : schematic;
  }, initial);
}

const BOARD_PINS = ['uno:GND1', 'uno:GND2', 'uno:5V', 'uno:3V3', 'uno:2', 'uno:3', 'uno:4'];
const INTERNAL_NET_COUNT = 5;
const partSpec = fc.oneof(
  fc.constantFrom<PartSpec>(1, 47, 100, 220, 1000, 47_000, 10_000_000),
  fc.constant<PartSpec>('led'),
  fc.constantFrom<PartSpec>('pushButton', 'potentiometer', 'buzzer', 'lightSensor', 'temperatureSensor', 'servo'),
);
const netIndices = fc.array(fc.noBias(fc.nat(BOARD_PINS.length + INTERNAL_NET_COUNT - 1)), {
  minLength: 3,
  maxLength: 3,
});

/** Densely connected circuits: each leg joins a supply, one of the pins 2 to 4, or one of a few internal nets. */
export const schematicArbitrary = fc
  .array(fc.tuple(partSpec, netIndices), { minLength: 1, maxLength: 14, size: 'max' })
  .map((parts) => {
    const specs = Object.fromEntries(parts.map(([spec], index) => [`p${index}`, spec]));
    const lastPinByNet: PinId[] = [...BOARD_PINS];
    const wires = buildSchematic(specs)
      .components.slice(1)
      .flatMap(({ id, type }, partIndex) => {
        const pinNames = new Set(
          getPartDefinition(type).elements.flatMap((element) => [element.fromPin, element.toPin]),
        );
        return [...pinNames].flatMap((pinName, pinIndex) => {
          const netIndex = parts[partIndex][1][pinIndex];
          const previousPinId = lastPinByNet[netIndex];
          lastPinByNet[netIndex] = createPinId(id, pinName);
          return previousPinId ? [`${previousPinId}-${lastPinByNet[netIndex]}`] : [];
        });
      });
    return buildSchematic(specs, wires.join(' '));
  });
