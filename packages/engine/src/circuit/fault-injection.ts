import { listWiredParts } from './checks/part-queries';
import { listNeighborPins } from './checks/wiring-queries';
import { moveWireEnd, removeWire, type EditResult } from './edits';
import { mergeLocations, type FaultLocation } from './fault-path';
import { reversePart } from './fixes/part-edits';
import { WIRE_ENDS } from './fixes/wire-proposals';
import { buildNetlist } from './netlist';
import type { Schematic } from './schematic';

/** One mistake that a learner can make while copying a circuit. */
export interface WiringFault {
  kind: 'removedWire' | 'movedWireEnd' | 'reversedPart';
  /** The circuit with the mistake. */
  schematic: Schematic;
  /** The part, or the wire with its pins. The pins of a moved wire are its fixed end, its old end and its new end. */
  location: FaultLocation;
}

/**
 * Lists every single fault of `schematic`, in a stable order: each wire removed, each wire end moved to each
 * neighbouring pin or hole, and each part reversed. Some of them leave its behaviour unchanged.
 */
export function listWiringFaults(schematic: Schematic): WiringFault[] {
  const netlist = buildNetlist(schematic);
  const createFault = (
    kind: WiringFault['kind'],
    result: EditResult,
    location: Partial<FaultLocation>,
  ): WiringFault[] => (result.ok ? [{ kind, schematic: result.schematic, location: mergeLocations([location]) }] : []);
  const wireFaults = schematic.wires.flatMap((wire) => [
    ...createFault('removedWire', removeWire(schematic, wire.id), { pinIds: [wire.fromPin, wire.toPin] }),
    ...WIRE_ENDS.flatMap((end, index) =>
      listNeighborPins(netlist, wire[end]).flatMap((pinId) =>
        createFault('movedWireEnd', moveWireEnd(schematic, wire.id, end, pinId), {
          wireIds: [wire.id],
          pinIds: [wire[WIRE_ENDS[1 - index]], wire[end], pinId],
        }),
      ),
    ),
  ]);
  const partFaults = listWiredParts(netlist).flatMap((part) =>
    createFault('reversedPart', reversePart(schematic, part), { componentIds: [part.id] }),
  );
  return [...wireFaults, ...partFaults];
}
