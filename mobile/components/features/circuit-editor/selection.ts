import { findComponent, isKnownPin, type PinId, type Schematic } from '@blinkbench/engine/circuit';

export type WireEnd = 'fromPin' | 'toPin';

export interface ComponentSelection {
  kind: 'component';
  componentId: string;
  /** Whether the inspector suggests a connection for the part. By default it does if the part is connected to nothing. */
  isSuggestionOpen?: boolean;
  /** The board pins that the user chose for that suggestion, by pin name. */
  pins?: Record<string, string>;
}

export interface GroupSelection {
  kind: 'group';
  componentIds: readonly string[];
  /** Whether a tap adds or removes a part without Shift. */
  isTapToggling: boolean;
}

/** The first end of a wire that has no second end yet. */
export interface PinSelection {
  kind: 'pin';
  pinId: PinId;
  /** Set when the wire is completed from lists instead of by a tap. `componentId` is the part chosen so far. */
  picker?: { componentId?: string };
}

export interface WireSelection {
  kind: 'wire';
  wireId: string;
  /** The end that the neighbour chips move. */
  end: WireEnd;
  isNew: boolean;
  /** Whether the panel shows the colours instead of the ends. */
  isColorOpen?: boolean;
}

export type Selection = ComponentSelection | GroupSelection | PinSelection | WireSelection;

export function listSelectedIds(selection: Selection | null): readonly string[] {
  if (selection?.kind === 'group') return selection.componentIds;
  return selection?.kind === 'component' ? [selection.componentId] : [];
}

export function selectParts(componentIds: readonly string[], isTapToggling = false): Selection | null {
  if (isTapToggling || componentIds.length > 1) return { kind: 'group', componentIds, isTapToggling };
  return componentIds.length === 1 ? { kind: 'component', componentId: componentIds[0] } : null;
}

export function toggleSelectedPart(selection: Selection | null, componentId: string): Selection | null {
  const ids = listSelectedIds(selection);
  return selectParts(
    ids.includes(componentId) ? ids.filter((id) => id !== componentId) : [...ids, componentId],
    selection?.kind === 'group' && selection.isTapToggling,
  );
}

/** Returns false once an undo or a fix has removed what `selection` refers to. */
export function isSelectionValid(selection: Selection, schematic: Schematic): boolean {
  switch (selection.kind) {
    case 'component':
      return findComponent(schematic, selection.componentId) !== undefined;
    case 'group':
      return selection.componentIds.every((id) => findComponent(schematic, id));
    case 'pin':
      return isKnownPin(schematic, selection.pinId);
    case 'wire':
      return schematic.wires.some((wire) => wire.id === selection.wireId);
  }
}
