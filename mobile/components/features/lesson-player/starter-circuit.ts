import type { CircuitStep } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import { validateSchematic, type PartType, type Schematic, type Wire } from '@blinkbench/engine/circuit';
import isEqual from 'fast-deep-equal';

/** Lists the parts and wires of `schematic` that `other` lacks. The ids of wires do not count. */
function subtractSchematic(schematic: Schematic, other: Schematic): Schematic {
  const hasWire = ({ fromPin, toPin }: Wire): boolean =>
    other.wires.some((wire) => wire.fromPin === fromPin && wire.toPin === toPin);
  return {
    components: schematic.components.filter((component) => !other.components.some((part) => isEqual(part, component))),
    wires: schematic.wires.filter((wire) => !hasWire(wire)),
  };
}

function containsSchematic(schematic: Schematic, other: Schematic): boolean {
  const { components, wires } = subtractSchematic(other, schematic);
  return components.length + wires.length === 0;
}

export function hasSameSchematic(first: Schematic, second: Schematic): boolean {
  return containsSchematic(first, second) && containsSchematic(second, first);
}

/** Returns whether `step` continues the circuit of `previousStep`, to which it may add parts, wires and a program. */
export function isContinuation({ starter }: CircuitStep, previousStep: CircuitStep): boolean {
  return !starter || containsSchematic(starter, previousStep.solution);
}

/** Returns whether `circuit` lacks a type of part that both `openingCircuit` and the solution of `step` have. */
export function isProvidedPartMissing(step: CircuitStep, openingCircuit: Schematic, circuit: Schematic): boolean {
  const hasType = ({ components }: Schematic, type: PartType): boolean => components.some((part) => part.type === type);
  return openingCircuit.components.some(({ type }) => hasType(step.solution, type) && !hasType(circuit, type));
}

/** Gives `circuit` the program and scene of `target`, and the parts and wires that `target` adds to `base` if they fit. */
export function extendCircuit(circuit: CircuitContent, base: Schematic, target: CircuitContent): CircuitContent {
  const additions = subtractSchematic(target, base);
  const lastWireNumber = Math.max(0, ...circuit.wires.map(({ id }) => Number(/\d*$/.exec(id)?.[0])));
  const schematic = {
    components: [...circuit.components, ...additions.components],
    wires: [
      ...circuit.wires,
      ...additions.wires.map((wire, index) => ({ ...wire, id: `w${lastWireNumber + 1 + index}` })),
    ],
  };
  const scene =
    target.scene && circuit.scene?.type === target.scene.type ? { ...circuit.scene, ...target.scene } : target.scene;
  return { ...circuit, ...(validateSchematic(schematic).length === 0 && schematic), program: target.program, scene };
}
