import type { PinDefinition, PinRole } from './geometry';

/** A kind of board pin, with the mode that a program gives it. */
export type BoardPinKind =
  | 'supply'
  /** The 3.3 V pin. */
  | 'lowSupply'
  | 'ground'
  | 'vin'
  | 'output'
  | 'pwm'
  | 'input'
  | 'inputPullup'
  /** An input that is best on pin 2 or 3. */
  | 'interrupt'
  | 'analog'
  | 'sda'
  | 'scl'
  | 'mosi'
  | 'miso'
  | 'sck';

/** How one pin of a part is usually connected to the board. */
export interface UsualConnection {
  to: BoardPinKind;
  /** A resistor between the two pins. */
  seriesOhms?: number;
  /** A forward-biased LED in series too: the load that the part switches. */
  hasSeriesLed?: boolean;
  /** A resistor from the part's pin to ground: the lower half of a divider, or a pull-down. */
  pullDownOhms?: number;
  pullUpOhms?: number;
  /** A 9 V battery from ground feeds this supply pin, unless a board pin is chosen for it. */
  hasBattery?: boolean;
  /**
   * An NPN transistor from the part's pin (collector) to ground (emitter), whose base the board pin drives through
   * `baseOhms`, and a flyback diode from the part's pin (anode) to its `flybackPin` (cathode).
   */
  driver?: { baseOhms: number; flybackPin: string };
}

/** By pin name. Null leaves the pin open, and a pin that is not listed is connected by its role. */
export type ConnectionOverrides = Record<string, UsualConnection | null>;

const BOARD_PINS_BY_ROLE: Partial<Record<PinRole, BoardPinKind>> = {
  supply: 'supply',
  ground: 'ground',
  digitalInput: 'output',
  pwmInput: 'pwm',
  digitalOutput: 'input',
  analogOutput: 'analog',
  i2cData: 'sda',
  i2cClock: 'scl',
  serialInput: 'output',
  serialOutput: 'input',
};

export function resolveConnections(
  pins: Record<string, PinDefinition>,
  overrides: ConnectionOverrides,
): Record<string, UsualConnection> {
  return Object.fromEntries(
    Object.entries(pins).flatMap(([name, { role }]) => {
      const to = BOARD_PINS_BY_ROLE[role];
      const connection = name in overrides ? overrides[name] : to && { to };
      return connection ? [[name, connection]] : [];
    }),
  );
}
