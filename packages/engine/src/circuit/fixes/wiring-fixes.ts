import type { Diagnostic } from '../../diagnostics';
import { checkCircuit } from '../checks/check-circuit';
import { isRailHole } from '../checks/wiring-queries';
import { addComponent, addWire, removeWire } from '../edits';
import { findFreePosition, getSchematicBounds, GRID_SIZE } from '../geometry';
import { buildNetlist, getJunctionId, getPinComponent, type Netlist } from '../netlist';
import { getRailSupplyPinName } from '../../parts/breadboard';
import { UNO } from '../../parts/uno';
import { parsePinId, type PinId, type Schematic, type Wire } from '../schematic';
import { createProposal, type FixProposal } from './fix-steps';
import { proposeRailPower } from './power-fixes';

/** Centres a new board under the other parts. */
export function proposeBoard(schematic: Schematic): FixProposal[] {
  const bounds = getSchematicBounds(schematic);
  const preferredPosition = bounds
    ? { x: bounds.x + (bounds.width - UNO.width) / 2, y: bounds.y + bounds.height + 4 * GRID_SIZE }
    : { x: 0, y: 0 };
  const position = findFreePosition(schematic, UNO, preferredPosition);
  return [createProposal('addBoard', [(current) => addComponent(current, 'uno', position)])];
}

export function proposeMissingWire({ messageKey, pinIds = [] }: Diagnostic): FixProposal[] {
  if (messageKey === 'circuit:open.rail') return proposeRailPower(pinIds[0]);
  if (messageKey !== 'circuit:open.centerGap') return [];
  return [createProposal('bridgeGap', [(current) => addWire(current, pinIds[0], pinIds[1])])];
}

/** Whether the marking of a rail or supply pin stands for a positive voltage; undefined for any other pin. */
function isMarkedPositive(netlist: Netlist, pinId: PinId): boolean | undefined {
  const { pinName } = parsePinId(getJunctionId(netlist, pinId));
  const voltage = UNO.supplyVoltages[isRailHole(netlist, pinId) ? getRailSupplyPinName(pinName) : pinName];
  return voltage === undefined ? undefined : voltage > 0;
}

/** Removes a wire of a direct short, where exactly one of them is the evident mistake. */
export function proposeWireRemoval(schematic: Schematic, diagnostic: Diagnostic): FixProposal[] {
  if (diagnostic.messageKey !== 'circuit:short.direct') return [];
  const netlist = buildNetlist(schematic);
  const isShortedBeforeRun = checkCircuit(schematic).some(({ code }) => code === 'short-circuit');
  const criteria: ((wire: Wire) => boolean)[] = [
    (wire) => [wire.fromPin, wire.toPin].every((pinId) => getPinComponent(netlist, pinId).type === 'uno'),
    (wire) => {
      const polarities = [wire.fromPin, wire.toPin].map((pinId) => isMarkedPositive(netlist, pinId));
      return polarities.includes(true) && polarities.includes(false);
    },
    (wire) => {
      const result = removeWire(schematic, wire.id);
      return (
        isShortedBeforeRun &&
        result.ok &&
        checkCircuit(result.schematic).every(({ messageKey }) => messageKey === 'circuit:open.signalUnwired')
      );
    },
  ];
  const pathWires = schematic.wires.filter((wire) => diagnostic.wireIds?.includes(wire.id));
  for (const isMistake of criteria) {
    const wires = pathWires.filter(isMistake);
    if (wires.length === 1) return [createProposal('removeWire', [(current) => removeWire(current, wires[0].id)])];
  }
  return [];
}
