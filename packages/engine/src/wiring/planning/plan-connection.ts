import {
  createPinId,
  getComponentDefinition,
  isFixedResistor,
  isKnownPin,
  isSingleLed,
  type Component,
  type PinId,
  type UsualConnection,
} from '../../circuit';
import { createRefusal, type Refusal } from '../../circuit/circuit-message';
import { FIXED_BOARD_PINS, type BoardPinPool } from './board-pins';
import type { CircuitPlan } from './circuit-plan';

export interface ConnectOptions {
  /**
   * By the name of a pin of the part or of its motor driver: a board pin (`9`, `A0`, `5V`), the id of another part's pin
   * (`register1:q0`), or null to leave the pin open.
   */
  pins?: Readonly<Record<string, string | null>>;
  /** Replaces the part's usual connections, by pin name. */
  connections?: Readonly<Record<string, UsualConnection>>;
}

/** A pin that reaches the board, directly or through supporting parts. */
export interface PinAssignment {
  pinId: PinId;
  boardPin: string;
  /** The board pins that were free and suitable. Empty for a supply or a bus. */
  choices: string[];
}

export interface PlanContext {
  plan: CircuitPlan;
  board: Component;
  pool: BoardPinPool;
}

type PlanResult = { ok: true; assignments: PinAssignment[] } | Refusal;

function resolvePinId(board: Component, pin: string): PinId {
  return pin.includes(':') ? pin : createPinId(board.id, pin);
}

/** Joins a part's pin to `boardPin` through the supporting parts that `connection` declares. */
function joinToBoard(
  { plan, board }: PlanContext,
  component: Component,
  pinName: string,
  { to, seriesOhms, hasSeriesLed, pullDownOhms, pullUpOhms, driver }: UsualConnection,
  boardPin: string,
): void {
  const groundPinId = createPinId(board.id, 'GND1');
  /** Joins `entryPin` of `part` to `pinId`, and returns the id of its `exitPin`. */
  const appendPart = (pinId: PinId, part: Component, entryPin: string, exitPin: string): PinId => {
    plan.joinPins(pinId, createPinId(part.id, entryPin));
    return createPinId(part.id, exitPin);
  };
  const appendResistor = (pinId: PinId, resistanceOhms: number): PinId =>
    appendPart(pinId, plan.acquireComponent('resistor', { resistanceOhms }), '1', '2');

  let endPinId = createPinId(component.id, pinName);
  if (pullDownOhms) plan.joinPins(groundPinId, appendResistor(endPinId, pullDownOhms));
  if (pullUpOhms) plan.joinPins(createPinId(board.id, '5V'), appendResistor(endPinId, pullUpOhms));
  if (driver) {
    const cathodePinId = appendPart(endPinId, plan.acquireComponent('diode'), 'anode', 'cathode');
    plan.joinPins(createPinId(component.id, driver.flybackPin), cathodePinId);
    const transistor = plan.acquireComponent('npnTransistor');
    plan.joinPins(groundPinId, createPinId(transistor.id, 'emitter'));
    endPinId = appendResistor(appendPart(endPinId, transistor, 'collector', 'base'), driver.baseOhms);
  }
  const [nearLeg, farLeg] = to === 'ground' ? ['anode', 'cathode'] : ['cathode', 'anode'];
  if (hasSeriesLed) endPinId = appendPart(endPinId, plan.acquireComponent('led'), nearLeg, farLeg);
  if (seriesOhms) endPinId = appendResistor(endPinId, seriesOhms);
  plan.joinPins(resolvePinId(board, boardPin), endPinId);
}

/** A bus line is shared only with other devices and pull-ups, and VIN with nothing. */
function checkFixedPin({ plan, board }: PlanContext, { to }: UsualConnection): Refusal | undefined {
  const boardPin = FIXED_BOARD_PINS[to];
  if (!boardPin || to === 'supply' || to === 'lowSupply' || to === 'ground') return undefined;
  const peers = plan.getNet(createPinId(board.id, boardPin)).filter(({ component }) => component !== board);
  if (peers.length === 0) return undefined;
  if (to === 'vin') return createRefusal('vinInUse');
  const devices = peers.filter(({ component }) => !isFixedResistor(component.type));
  if (to === 'mosi' || to === 'miso' || to === 'sck') {
    const kinds = devices.map(({ component, name }) => getComponentDefinition(component).connections[name]?.to);
    return kinds.length > 0 && kinds.every((kind) => kind === to)
      ? undefined
      : createRefusal('spiPinInUse', { pin: boardPin });
  }
  const roles = devices.map(({ component, name }) => getComponentDefinition(component).pins[name].role);
  const isBus = roles.length > 0 && roles.every((role) => role === 'i2cData' || role === 'i2cClock');
  return isBus ? undefined : createRefusal('busPinInUse', { pin: boardPin });
}

function planPins(
  context: PlanContext,
  component: Component,
  connections: Record<string, UsualConnection>,
  chosenPins: NonNullable<ConnectOptions['pins']>,
): PlanResult {
  const { plan, board, pool } = context;
  for (const [name, { hasBattery }] of Object.entries(connections)) {
    if (!hasBattery || name in chosenPins || !plan.isPinOpen(component, name)) continue;
    const battery = plan.acquireComponent('battery', { voltageVolts: 9 });
    plan.joinPins(createPinId(component.id, name), createPinId(battery.id, 'positive'));
    plan.joinPins(createPinId(board.id, 'GND1'), createPinId(battery.id, 'negative'));
  }
  const requests = Object.keys(getComponentDefinition(component).pins)
    .filter((name) => chosenPins[name] !== null && (name in connections || name in chosenPins))
    .filter((name) => plan.isPinOpen(component, name))
    .map((pinName) => {
      const connection = connections[pinName] ?? { to: 'output' };
      const choices = pool.listChoices(connection.to, isSingleLed(component.type));
      const boardPin = chosenPins[pinName] ?? FIXED_BOARD_PINS[connection.to];
      return { pinName, kind: connection.to, connection, choices, boardPin };
    });
  for (const { pinName, connection, boardPin } of requests) {
    if (boardPin !== undefined && !isKnownPin(plan, resolvePinId(board, boardPin))) {
      return createRefusal('unknownPin', { pin: boardPin });
    }
    const refusal = pinName in chosenPins ? undefined : checkFixedPin(context, connection);
    if (refusal) return refusal;
  }

  pool.reservePins(requests.flatMap(({ boardPin }) => boardPin ?? []));
  const openRequests = requests.filter(({ boardPin }) => boardPin === undefined);
  const freeCount = pool.listChoices('output', true).length;
  const allocatedPins = pool.allocatePins(component, openRequests);
  if (!allocatedPins) {
    return freeCount < openRequests.length
      ? createRefusal('tooFewPins', { count: openRequests.length - freeCount })
      : createRefusal('tooFewAnalogPins');
  }
  const assignments = requests.map(({ pinName, connection, choices, boardPin = allocatedPins[pinName] }) => {
    joinToBoard(context, component, pinName, connection, boardPin);
    return { pinId: createPinId(component.id, pinName), boardPin, choices };
  });
  return { ok: true, assignments };
}

/** Connects `motor` across the first unused H-bridge of the circuit. Returns undefined if there is none. */
function planBridge(context: PlanContext, motor: Component, { pins = {} }: ConnectOptions): PlanResult | undefined {
  const { plan } = context;
  for (const driver of plan.components) {
    const { enablePins, elements, connections } = getComponentDefinition(driver);
    for (const [enablePin, { outputPins }] of Object.entries(enablePins)) {
      if (!outputPins?.every((name) => plan.isPinOpen(driver, name))) continue;
      const bridgeConnections = Object.entries(connections).filter(([, { to }]) => to in FIXED_BOARD_PINS);
      for (const element of elements) {
        if (element.kind !== 'output' || !outputPins.includes(element.toPin)) continue;
        for (const name of element.sensePins ?? []) {
          bridgeConnections.push([name, { to: name === enablePin ? 'pwm' : 'output' }]);
        }
      }
      Object.keys(getComponentDefinition(motor).pins).forEach((name, index) =>
        plan.joinPins(createPinId(driver.id, outputPins[index]), createPinId(motor.id, name)),
      );
      return planPins(context, driver, Object.fromEntries(bridgeConnections), pins);
    }
  }
  return undefined;
}

/** Adds the usual connection of each open pin of `component` to the plan. */
export function planConnection(context: PlanContext, component: Component, options: ConnectOptions = {}): PlanResult {
  const { pins = {} } = options;
  const connections = { ...getComponentDefinition(component).connections, ...options.connections };
  const canUseBridge =
    Object.entries(connections).some(([name, { driver }]) => driver && !(name in pins)) &&
    context.plan.isUnconnected(component);
  return (canUseBridge && planBridge(context, component, options)) || planPins(context, component, connections, pins);
}
