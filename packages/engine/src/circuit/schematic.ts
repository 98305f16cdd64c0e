export const CIRCUIT_FORMAT_VERSION = 1;

export const PART_TYPES = [
  'uno',
  'breadboard',
  'led',
  'resistor',
  'pushButton',
  'potentiometer',
  'buzzer',
  'servo',
  'ultrasonicSensor',
  'lightSensor',
  'temperatureSensor',
  'bluetoothModule',
] as const;
export type PartType = (typeof PART_TYPES)[number];

export const LED_COLORS = ['red', 'yellow', 'green', 'blue', 'orange', 'white'] as const;
export type LedColor = (typeof LED_COLORS)[number];

export const ROTATIONS = [0, 90, 180, 270] as const;
export type Rotation = (typeof ROTATIONS)[number];

/** `componentId:pinName`, such as `uno:13`. */
export type PinId = string;

export interface ComponentProps {
  rotation?: Rotation;
  resistanceOhms?: number;
  color?: LedColor;
}

export interface Component {
  id: string;
  type: PartType;
  /** Top left corner in canvas units. Ten units are one 0.1 inch hole pitch. */
  x: number;
  y: number;
  props: ComponentProps;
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
