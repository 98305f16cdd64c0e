import { buildNetlist, findBoard, getNet, snapPointToGrid, type EditResult, type Schematic } from '../circuit';
import { translateAssembly } from '../circuit/edits/collisions';
import { buildPlannedSchematic } from './placement/planned-schematic';
import { CircuitPlan } from './planning/circuit-plan';

/** Gives the wires of each net the colour that a wire of that net was given in `original`. */
function copyWireColors(original: Schematic, tidied: Schematic): Schematic {
  const coloredWires = original.wires.filter(({ color }) => color);
  if (coloredWires.length === 0) return tidied;
  const [originalNetlist, netlist] = [original, tidied].map((each) => buildNetlist(each));
  const colorsByPin = new Map(
    coloredWires.map((wire) => [getNet(originalNetlist, wire.fromPin).pinIds[0], wire.color]),
  );
  const wires = tidied.wires.map((wire) => {
    const color = colorsByPin.get(getNet(netlist, wire.fromPin).pinIds[0]);
    return color ? { ...wire, color } : wire;
  });
  return { ...tidied, wires };
}

/** Lays out all parts and wires anew around the board. Every part keeps its id, and every net its pins. */
export function tidySchematic(schematic: Schematic): EditResult {
  const plan = new CircuitPlan(schematic);
  plan.wires = [];
  for (const component of plan.components) plan.unplacedComponents.add(component);
  const result = buildPlannedSchematic(plan);
  if (!result.ok) return result;
  const origin = snapPointToGrid(findBoard(schematic) ?? { x: 0, y: 0 });
  const components = translateAssembly(result.schematic.components, origin);
  return { ok: true, schematic: copyWireColors(schematic, { components, wires: result.schematic.wires }) };
}
