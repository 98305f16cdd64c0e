import type { Diagnostic, Message, MessageParams } from '../../diagnostics';
import { createMessage } from '../circuit-message';
import type { EditResult } from '../edits';
import { mergeLocations, type FaultLocation } from '../fault-path';
import type { PinId, Schematic } from '../schematic';

export type FixStep = (schematic: Schematic) => EditResult;

/** How unlikely the mistake is that an edit would undo. Of two edits that explain the same, the cheaper is proposed. */
export const EditCost = {
  /** The edit that the diagnostic's own message recommends. */
  Remedy: 1,
  /** A wire or part that is one hole off or turned around, or two wires that are exchanged. */
  Displacement: 2,
  /** A wire that is missing, superfluous or on a distant pin. */
  Rewiring: 3,
  NewPart: 4,
} as const;

export function isExcessCurrent({ code }: Diagnostic): boolean {
  return ['led-no-resistor', 'led-overcurrent', 'pin-overcurrent', 'short-circuit'].includes(code);
}

/** A fix that has not yet been applied or verified. */
export interface FixProposal {
  label: Message;
  cost: number;
  /** What the fix will change. */
  location: FaultLocation;
  steps: FixStep[];
}

interface ProposalFields extends Partial<FaultLocation> {
  cost: number;
  params?: MessageParams;
}

export function createProposal(
  key: string,
  { cost, params, ...location }: ProposalFields,
  ...steps: FixStep[]
): FixProposal {
  return { label: createMessage(`fixes.${key}`, params), cost, location: mergeLocations([location]), steps };
}

/** Applies `steps` in order, and stops at the first refusal. */
export function applySteps(schematic: Schematic, steps: FixStep[]): EditResult {
  return steps.reduce<EditResult>((result, step) => (result.ok ? step(result.schematic) : result), {
    ok: true,
    schematic,
  });
}

/** Moves all wire ends at each key of `replacements` to its value, at once. */
export function createRewireStep(replacements: Map<PinId, PinId>): FixStep {
  return (schematic) => {
    const wires = schematic.wires.map((wire) => {
      const fromPin = replacements.get(wire.fromPin) ?? wire.fromPin;
      const toPin = replacements.get(wire.toPin) ?? wire.toPin;
      return fromPin === wire.fromPin && toPin === wire.toPin ? wire : { ...wire, fromPin, toPin };
    });
    return { ok: true, schematic: { ...schematic, wires } };
  };
}
