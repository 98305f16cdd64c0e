import {
  getComponentDefinition,
  IO_PIN_NAMES,
  PWM_PIN_NUMBERS,
  type BoardPinKind,
  type Component,
} from '../../circuit';
import { getPinExitPoint } from '../../layout/part-shapes';
import type { CircuitPlan } from './circuit-plan';

/** The kinds that leave no choice of pin. */
export const FIXED_BOARD_PINS: Partial<Record<BoardPinKind, string>> = {
  supply: '5V',
  lowSupply: '3V3',
  ground: 'GND1',
  vin: 'VIN',
  sda: 'A4',
  scl: 'A5',
  mosi: '11',
  miso: '12',
  sck: '13',
};

/** The digital header from left to right without the serial pins 0 and 1, and then the analog header. */
const HEADER_PINS = [...IO_PIN_NAMES.slice(2, 14).reverse(), ...IO_PIN_NAMES.slice(14)];
const INTERRUPT_PINS = ['2', '3'];
const I2C_PINS = ['A4', 'A5'];
/** Timer 0 keeps its PWM whichever libraries a sketch uses. */
const TIMER_0_PINS = ['5', '6'];

const MISSING_CAPABILITY_COST = 100;
/** Pins that cost at most this much more than the cheapest may be taken, to keep a part's pins adjacent. */
const COST_TOLERANCE = 4;
const SPAN_COST = 2;
const SIBLING_DISTANCE_COST = 0.7;

export interface PinRequest {
  pinName: string;
  kind: BoardPinKind;
}

/** The board's unused pins, from which parts are allocated theirs. */
export class BoardPinPool {
  private freePins: string[];
  /** The PWM pins whose timer no part of the circuit takes over. */
  private readonly pwmPins: string[];

  constructor(plan: CircuitPlan, board: Component) {
    const isFree = (name: string): boolean =>
      plan.isPinOpen(board, name) && plan.findBoardNet(name)?.length === (I2C_PINS.includes(name) ? 2 : 1);
    this.freePins = HEADER_PINS.filter(isFree);
    const timerPins = plan.components.flatMap((component) => getComponentDefinition(component).timerPins);
    this.pwmPins = PWM_PIN_NUMBERS.filter((pinNumber) => !timerPins.includes(pinNumber)).map(String);
  }

  /** Lists the free pins that suit `kind`, in ascending order. Without a free PWM pin, any pin can still switch. */
  listChoices(kind: BoardPinKind, isPwmOptional: boolean): string[] {
    if (kind in FIXED_BOARD_PINS) return [];
    const pins = IO_PIN_NAMES.filter((name) => this.freePins.includes(name) && this.getCost(name, kind) < Infinity);
    const pwmPins = pins.filter((name) => this.pwmPins.includes(name));
    return kind === 'pwm' && !isPwmOptional && pwmPins.length > 0 ? pwmPins : pins;
  }

  reservePins(names: readonly (string | null)[]): void {
    this.freePins = this.freePins.filter((name) => !names.includes(name));
  }

  /** Returns the board pin for each of `requests` by its pin name, or null if too few are free. */
  allocatePins(component: Component, requests: readonly PinRequest[]): Record<string, string> | null {
    const pinsByName: Record<string, string> = {};
    const sortedRequests = sortCounterclockwise(component, requests);
    const priorityKinds: BoardPinKind[] = ['analog', 'pwm', 'interrupt'];
    const groups = [
      ...priorityKinds.map((priorityKind) => sortedRequests.filter(({ kind }) => kind === priorityKind)),
      sortedRequests.filter(({ kind }) => !priorityKinds.includes(kind)),
    ];
    for (const group of groups.filter(({ length }) => length > 0)) {
      const pins = this.findAdjacentPins(component, group, Object.values(pinsByName).at(-1));
      if (!pins) return null;
      group.forEach(({ pinName }, index) => (pinsByName[pinName] = pins[index]));
      this.reservePins(pins);
    }
    return pinsByName;
  }

  /** Rises with what `name` lacks for `kind`, and with what another part could have used it for. */
  private getCost(name: string, kind: BoardPinKind): number {
    const busCost = I2C_PINS.includes(name) ? 30 : 0;
    if (kind === 'analog') return name.startsWith('A') ? busCost + Number(name[1]) : Infinity;
    let cost = busCost + (name.startsWith('A') ? 10 + Number(name[1]) / 10 : 0);
    // The bootloader pulses pin 13.
    if (name === '13') cost += kind === 'output' || kind === 'pwm' ? 3 : 6;
    const hasPwm = this.pwmPins.includes(name);
    if (kind === 'pwm') return cost + (hasPwm ? Number(!TIMER_0_PINS.includes(name)) * 3 : MISSING_CAPABILITY_COST);
    const hasInterrupt = INTERRUPT_PINS.includes(name);
    if (kind === 'interrupt' && !hasInterrupt) cost += MISSING_CAPABILITY_COST;
    return cost + (hasPwm ? 2 : 0) + (kind === 'output' && hasInterrupt ? 1 : 0);
  }

  private findAdjacentPins(component: Component, group: PinRequest[], siblingPin?: string): string[] | undefined {
    const { timerPins } = getComponentDefinition(component);
    const getCost = (name: string): number =>
      this.getCost(name, group[0].kind) - (timerPins.includes(Number(name)) ? 0.5 : 0);
    const maxCost = this.freePins.map(getCost).sort((first, second) => first - second)[group.length - 1];
    if (!Number.isFinite(maxCost)) return undefined;
    const candidates = this.freePins.filter((name) => getCost(name) <= maxCost + COST_TOLERANCE);
    let best: { pins: string[]; cost: number } | undefined;
    for (let index = 0; index + group.length <= candidates.length; index++) {
      const pins = candidates.slice(index, index + group.length);
      const [firstIndex, lastIndex] = [pins[0], pins[pins.length - 1]].map((name) => HEADER_PINS.indexOf(name));
      const siblingDistance = siblingPin ? Math.abs(firstIndex - HEADER_PINS.indexOf(siblingPin) - 1) : 0;
      const cost =
        pins.reduce((sum, name) => sum + getCost(name), 0) +
        SPAN_COST * (lastIndex - firstIndex) +
        SIBLING_DISTANCE_COST * siblingDistance;
      if (!best || cost <= best.cost) best = { pins, cost };
    }
    return best?.pins;
  }
}

/** Wires from pins in this order reach a header from left to right without crossing. */
function sortCounterclockwise(component: Component, requests: readonly PinRequest[]): PinRequest[] {
  const { pins, width, height } = getComponentDefinition(component);
  const unrotated: Component = { ...component, x: 0, y: 0, props: { ...component.props, rotation: 0 } };
  const hasTwoRows = requests.some(({ pinName }) => pins[pinName].y !== pins[requests[0].pinName].y);
  const getPerimeterOffset = ({ pinName }: PinRequest): number => {
    const { x, y } = pins[pinName];
    const exitPoint = getPinExitPoint(unrotated, pinName);
    if (exitPoint.y < y) return hasTwoRows && x > width / 2 ? 2 * (width + height) - x : -x;
    if (exitPoint.x === x) return height + x;
    return exitPoint.x < x ? y : width + 2 * height - y;
  };
  return requests
    .map((request) => ({ request, offset: getPerimeterOffset(request) }))
    .sort((first, second) => first.offset - second.offset)
    .map(({ request }) => request);
}
