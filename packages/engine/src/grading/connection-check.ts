import {
  createPinId,
  getNet,
  listTerminalPins,
  isFixedResistor,
  isSingleLed,
  type Net,
  type Netlist,
} from '../circuit';
import type { MessageParams } from '../diagnostics';
import { getBoundComponent, type Binding } from './bindings';
import { createGradingMessage, type Check } from './check';
import type { ConnectionTest, PinSelector } from './goal';
import { BOARD_PIN_GROUPS, getSelectorParams, listSelectedPinNames, splitPinSelector } from './selectors';

const POWER_PIN_PATTERN = /:(GND\d|5V|3V3|VIN|IOREF)$/;

function listSelectedNets(selector: PinSelector, binding: Binding, netlist: Netlist): Net[] {
  const { id } = getBoundComponent(binding, splitPinSelector(selector).part);
  return listSelectedPinNames(selector).map((pinName) => getNet(netlist, createPinId(id, pinName)));
}

/** Returns the other nets that a chain of resistors reaches from `startNet`. A chain ends at a supply or at ground. */
function findNetsThroughResistors(startNet: Net, netlist: Netlist): Net[] {
  const resistorNets = [...netlist.componentsById.values()]
    .filter(({ type }) => isFixedResistor(type))
    .map((resistor) => listTerminalPins(resistor).map((pinId) => getNet(netlist, pinId)));
  const reachedNets = [startNet];
  for (let index = 0; index < reachedNets.length; index++) {
    const net = reachedNets[index];
    if (index > 0 && net.pinIds.some((pinId) => POWER_PIN_PATTERN.test(pinId))) continue;
    const adjacentNets = new Set(resistorNets.filter((nets) => nets.includes(net)).flat());
    reachedNets.push(...[...adjacentNets].filter((adjacentNet) => !reachedNets.includes(adjacentNet)));
  }
  return reachedNets.slice(1);
}

/** Returns the params of `$t(grading:endpoint.{{endpointForm}})`. */
function getEndpointParams(selector: PinSelector): MessageParams {
  const { part, pinName } = splitPinSelector(selector);
  const params = getSelectorParams(part);
  if (pinName === undefined) return { ...params, endpointForm: 'part' };
  if (params.partType === 'uno') return { endpointForm: BOARD_PIN_GROUPS.has(pinName) ? pinName : 'boardPin', pinName };
  return { ...params, endpointForm: isSingleLed(params.partType) ? pinName : 'partPin', pinName };
}

export function checkConnection({ from, to, through }: ConnectionTest, binding: Binding, netlist: Netlist): Check {
  const fromNets = listSelectedNets(from, binding, netlist);
  const toNets = new Set(listSelectedNets(to, binding, netlist));
  const hasWirePath = fromNets.some((net) => toNets.has(net));
  const hasResistorPath = fromNets.some((fromNet) =>
    findNetsThroughResistors(fromNet, netlist).some((net) => toNets.has(net)),
  );
  const observedPath = hasWirePath ? 'wire' : hasResistorPath ? 'resistor' : 'none';
  return {
    isPassed: (hasWirePath && through !== 'resistor') || (hasResistorPath && through !== 'wire'),
    subject: createGradingMessage('subject.endpoint', getEndpointParams(from)),
    expected: createGradingMessage(`expected.connection.${through ?? 'any'}`, getEndpointParams(to)),
    observed: createGradingMessage(`observed.connection.${observedPath}`),
  };
}
