import {
  LED_ON_CURRENT_MA,
  readStateValue,
  type InputDefinition,
  type LedColor,
  type PartDefinition,
  type PartState,
  type Unit,
} from '../parts';
import { clampNumber } from '../utilities';

/** Each channel is 0 to 1. */
export type Rgb = readonly number[];

/** One way in which a part can fill a role. */
export interface Capability {
  /** Returns the name of the input or output through which the part does it. */
  findName(definition: PartDefinition): string | undefined;
  /** Converts the part's value to the unit of the role, and back. Both default to the identity. */
  decodeValue?(value: number): number;
  encodeValue?(value: number): number;
}

const FULL_SPEED_RPM = 3600;
/** About what 220 Ω passes from a 5 V pin. */
const FULL_LAMP_CURRENT_MA = 9;

const LED_RGB: Record<LedColor, Rgb> = {
  red: [1, 0, 0],
  yellow: [1, 0.85, 0],
  green: [0, 1, 0],
  blue: [0, 0, 1],
  orange: [1, 0.45, 0],
  white: [1, 1, 1],
};

export function listLedColors({ elements }: PartDefinition): LedColor[] {
  return elements.flatMap((element) => (element.kind === 'led' ? element.color : []));
}

function matchInput(isMatch: (input: InputDefinition, name: string) => boolean): Capability {
  return { findName: ({ inputs }) => Object.keys(inputs).find((name) => isMatch(inputs[name], name)) };
}

function matchRange(unit: Unit, quantity?: string): Capability {
  return matchInput((input) => input.kind === 'range' && input.unit === unit && input.quantity === quantity);
}

function matchOutput(unitOrName: string): Capability {
  return {
    findName: ({ outputs }) => Object.keys(outputs).find((name) => [name, outputs[name].unit].includes(unitOrName)),
  };
}

function matchLeds(ledCount: number): Capability {
  const { findName } = matchOutput('mA');
  return { findName: (part) => (listLedColors(part).length === ledCount ? findName(part) : undefined) };
}

function matchPercent(quantity: string): Capability {
  return { ...matchRange('ratio', quantity), decodeValue: (ratio) => ratio * 100, encodeValue: (value) => value / 100 };
}

const CAPABILITIES = {
  /** rpm. */
  motor: [matchOutput('rpm')],
  /** 0 to 1. A relay represents the appliance that it switches. */
  appliance: [
    { ...matchOutput('rpm'), decodeValue: (rpm) => Math.min(1, Math.abs(rpm) / FULL_SPEED_RPM) },
    matchOutput('isEnergized'),
  ],
  /** Degrees. */
  servo: [matchOutput('°')],
  /** 0 to 1, as is `lamp`. */
  led: [matchLeds(1)],
  lamp: [matchLeds(3), matchOutput('colors'), matchLeds(1)],
  distance: [matchRange('cm')],
  temperature: [matchRange('°C')],
  /** Percent. For a part that takes lux, that is 0.1 to 1,000 lx on a logarithmic scale. */
  light: [
    matchPercent('light'),
    {
      ...matchRange('lx'),
      decodeValue: (lux) => clampNumber(25 * (Math.log10(lux) + 1), 0, 100),
      encodeValue: (percent) => 10 ** (percent / 25 - 1),
    },
  ],
  moisture: [matchPercent('moisture')],
  button: [matchInput((_input, name) => name === 'pressed')],
  motion: [matchInput((_input, name) => name === 'motion')],
} satisfies Record<string, Capability[]>;

export type RoleKind = keyof typeof CAPABILITIES;

export interface SceneRole {
  kind: RoleKind;
  isRequired?: boolean;
  /** An LED of another colour binds by itself only to a required role. */
  color?: LedColor;
  /** The role gets the first choice of the parts whose label matches. */
  labelPattern?: RegExp;
  /** The role gets the first choice of parts if the circuit has a sensor of this kind. */
  sensorKind?: RoleKind;
}

/** `rank` is 0 for the most usual way to fill a role of this kind. */
export function findCapability(
  kind: RoleKind,
  definition: PartDefinition,
): (Capability & { name: string; rank: number }) | undefined {
  for (const [rank, capability] of CAPABILITIES[kind].entries()) {
    const name = capability.findName(definition);
    if (name) return { ...capability, name, rank };
  }
  return undefined;
}

export function mixColors(colors: readonly Rgb[]): Rgb {
  return [0, 1, 2].map((channel) =>
    Math.min(
      1,
      colors.reduce((sum, color) => sum + color[channel], 0),
    ),
  );
}

/** Returns the light of the output `outputName`: the currents of LEDs in `ledColors`, or else `rrggbb` pixels. */
export function readLight(state: PartState, outputName: string, ledColors: readonly LedColor[]): Rgb {
  const values = [readStateValue(state, outputName)].flat();
  return mixColors(
    values.map((value, index) => {
      if (typeof value === 'string') {
        return [0, 2, 4].map((offset) => Number.parseInt(value.slice(offset, offset + 2), 16) / 255 / values.length);
      }
      const level = Number(value) < LED_ON_CURRENT_MA ? 0 : Math.min(1, Number(value) / FULL_LAMP_CURRENT_MA);
      return LED_RGB[ledColors[index]].map((channel) => channel * level);
    }),
  );
}
