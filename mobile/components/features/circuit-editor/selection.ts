import { findComponent, isKnownPin, type PinId, type Schematic } from '@blinkbench/engine/circuit';

export type WireEnd = 'fromPin' | 'toPin';

export interface ComponentSelection {
  kind: 'component';
  componentId: string;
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

export type Selection = ComponentSelection | PinSelection | WireSelection;

/** Returns false once an undo or a fix has removed what `selection` refers to. */
export function isSelectionValid(selection: Selection, schematic: Schematic): boolean {
  switch (selection.kind) {
    case 'component':
      return findComponent(schematic, selection.componentId) !== undefined;
    case 'pin':
      return isKnownPin(schematic, selection.pinId);
    case 'wire':
      return schematic.wires.some((wire) => wire.id === selection.wireId);
  }
}
