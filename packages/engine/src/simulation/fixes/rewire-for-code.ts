import type { CircuitFix, PinId, Schematic } from '../../circuit';
import { createRewireStep } from '../../circuit/fixes/fix-steps';
import type { Diagnostic } from '../../diagnostics';

/** Moves a part's wires to the pins that its library object names. Wires that were there take the freed pins. */
export function rewireForCode(schematic: Schematic, { pinIds = [] }: Diagnostic): CircuitFix[] {
  const moves = new Map<PinId, PinId>();
  for (let index = 0; index < pinIds.length; index += 2) moves.set(pinIds[index], pinIds[index + 1]);
  const targetPinIds = new Set(moves.values());
  if (moves.size === 0 || targetPinIds.size < pinIds.length / 2) return [];
  const freedPinIds = [...moves.keys()].filter((pinId) => !targetPinIds.has(pinId));
  [...targetPinIds]
    .filter((pinId) => !moves.has(pinId))
    .forEach((pinId, index) => moves.set(pinId, freedPinIds[index]));
  const result = createRewireStep(moves)(schematic);
  if (!result.ok) return [];
  const wireIds = schematic.wires.filter((wire) => !result.schematic.wires.includes(wire)).map(({ id }) => id);
  const label = { messageKey: 'simulation:fixes.rewireForCode' };
  return [{ label, location: { componentIds: [], pinIds, wireIds }, schematic: result.schematic, isCertain: true }];
}
