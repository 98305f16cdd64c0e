import type { AnyPartProps, PartType } from '../parts';

export type { PartType };

export const CIRCUIT_FORMAT_VERSION = 1;

export const ROTATIONS = [0, 90, 180, 270] as const;
export type Rotation = (typeof ROTATIONS)[number];

/** `componentId:pinName`, such as `uno:13`. */
export type PinId = string;

export interface ComponentProps extends AnyPartProps {
  rotation?: Rotation;
}

export interface Component {
  id: string;
  type: PartType;
  /** The name that the user gave it. */
  label?: string;
  /** Top left corner of the rotated bounding box, in canvas units. Ten units are one 0.1 inch hole pitch. */
  x: number;
  y: number;
  props: ComponentProps;
  /** The values that inputs have at the start of a run, where they are not the defaults. */
  inputs?: Partial<Record<string, number>>;
}

export interface Wire {
  id: string;
  fromPin: PinId;
  toPin: PinId;
  color?: string;
}

/** The electrical half of a circuit: everything except its title and program. */
export interface Schematic {
  components: Component[];
  wires: Wire[];
}

export const MAX_COMPONENT_COUNT = 60;
export const MAX_WIRE_COUNT = 500;
export const MAX_WIRES_PER_PIN = 4;
export const MAX_LABEL_LENGTH = 30;

export function createPinId(componentId: string, pinName: string): PinId {
  return `${componentId}:${pinName}`;
}

/** Splits at the last colon, because a component id from a file may contain one. */
export function parsePinId(pinId: PinId): { componentId: string; pinName: string } {
  const separatorIndex = pinId.lastIndexOf(':');
  return { componentId: pinId.slice(0, Math.max(separatorIndex, 0)), pinName: pinId.slice(separatorIndex + 1) };
}

export function findComponent(schematic: Schematic, componentId: string): Component | undefined {
  return schematic.components.find((component) => component.id === componentId);
}

/** Returns the board that runs the program. */
export function findBoard(schematic: Schematic): Component | undefined {
  return schematic.components.find((component) => component.type === 'uno');
}

export function findWiresAtPin(schematic: Schematic, pinId: PinId): Wire[] {
  return schematic.wires.filter((wire) => wire.fromPin === pinId || wire.toPin === pinId);
}
