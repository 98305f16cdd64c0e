import type { Message, MessageParams } from '../../diagnostics';
import { createMessage } from '../circuit-message';
import type { EditResult } from '../edits';
import type { PinId, Schematic } from '../schematic';

export type FixStep = (schematic: Schematic) => EditResult;

/** A fix that has not yet been applied or verified. */
export interface FixProposal {
  label: Message;
  steps: FixStep[];
}

export function createProposal(key: string, steps: FixStep[], params?: MessageParams): FixProposal {
  return { label: createMessage(`fixes.${key}`, params), steps };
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

/** Exchanges the wires of two pins. */
export function createSwapStep([first, second]: PinId[]): FixStep {
  return createRewireStep(new Map<PinId, PinId>().set(first, second).set(second, first));
}
