import { findComponent } from '@blinkbench/engine/circuit';
import { createProposalLayout, type ProposalLayout, type SchematicLayout } from '@blinkbench/engine/layout';
import { connectPart, getConnectionState, type ConnectResult } from '@blinkbench/engine/wiring';

import type { Selection } from '../selection';

export interface ConnectionSuggestion {
  componentId: string;
  result: ConnectResult;
  /** Absent if `result` is a refusal. */
  proposal?: ProposalLayout;
}

/** Returns how the selected part would be connected, while that suggestion is open. */
export function createConnectionSuggestion(
  layout: SchematicLayout,
  selection: Selection | null,
): ConnectionSuggestion | undefined {
  if (selection?.kind !== 'component') return undefined;
  const { componentId, isSuggestionOpen, pins } = selection;
  const component = findComponent(layout.schematic, componentId);
  const state = component ? getConnectionState(layout.netlist, component) : 'settled';
  if (state === 'settled' || !(isSuggestionOpen ?? state === 'unconnected')) return undefined;
  const result = connectPart(layout.schematic, componentId, { pins });
  // An undo can put a wire back on a chosen pin.
  const isChoiceTaken =
    result.ok && result.assignments.some(({ boardPin, choices }) => choices.length > 0 && !choices.includes(boardPin));
  if (pins && isChoiceTaken) return createConnectionSuggestion(layout, { ...selection, pins: undefined });
  return { componentId, result, proposal: result.ok ? createProposalLayout(result.schematic, layout) : undefined };
}
