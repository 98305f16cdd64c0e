import { buildNetlist, getNet, type Net, type Netlist } from './netlist';
import { getComponentDefinition, IO_PIN_NAMES, type Element } from '../parts';
import { REGULATOR_LOAD } from '../parts/uno';
import { createPinId, findBoard, type Component, type PinId, type Schematic } from './schematic';

export interface Supply {
  pinId: PinId;
  voltage: number;
  /** The battery that holds the node at `voltage`, because its other end is on a supply. */
  source?: Branch;
}

/** An I/O pin of the board that runs the program. */
export interface IoPin {
  pinNumber: number;
  pinId: PinId;
  node: NetworkNode;
}

export interface NetworkNode {
  net: Net;
  /** Ground counts as a supply of 0 V. */
  supplies: Supply[];
  ioPins: IoPin[];
  branches: Branch[];
}

/** One element of one component, between two nodes. */
export interface Branch {
  element: Element;
  component: Component;
  fromPinId: PinId;
  toPinId: PinId;
  fromNode: NetworkNode;
  toNode: NetworkNode;
  /** The full resistance of a resistor or load; 0 for elements that do not limit current. */
  resistanceOhms: number;
  /** The nodes of a transistor's `controlPin` or of an output's `sensePins`. */
  controlNodes: NetworkNode[];
  /** For an output, the load that powers its part. */
  load?: Branch;
}

/** The electrical graph that the solver and the checks share. `nodes` is indexed like `netlist.nets`. */
export interface Network {
  netlist: Netlist;
  nodes: NetworkNode[];
  branches: Branch[];
  /** Indexed by pin number; empty when the schematic has no board. */
  ioPins: IoPin[];
}

export function getNode(network: Network, pinId: PinId): NetworkNode {
  return network.nodes[getNet(network.netlist, pinId).index];
}

export function getOppositeNode(branch: Branch, node: NetworkNode): NetworkNode {
  return branch.fromNode === node ? branch.toNode : branch.fromNode;
}

export function isSupplyNode(node: NetworkNode): boolean {
  return node.supplies.length > 0;
}

/** Whether a supply or an I/O pin can set the node's voltage. */
export function isSourceNode(node: NetworkNode): boolean {
  return isSupplyNode(node) || node.ioPins.length > 0;
}

export function getSourcePinId(sourceNode: NetworkNode): PinId {
  return (sourceNode.supplies[0] ?? sourceNode.ioPins[0]).pinId;
}

/** Returns the end of `branch` opposite `toPinId`. An output that sinks current passes it to its part's ground pin. */
export function getFeedingPin(branch: Branch, currentMa: number): { pinId: PinId; node: NetworkNode } {
  return branch.load && currentMa < 0
    ? { pinId: branch.load.toPinId, node: branch.load.toNode }
    : { pinId: branch.fromPinId, node: branch.fromNode };
}

/** Whether the current of `branch` can enter or leave `node`. */
export function canFeedNode(branch: Branch, node: NetworkNode): boolean {
  return branch.fromNode === node || branch.toNode === node || branch.load?.toNode === node;
}

function listControlPins(element: Element): readonly string[] {
  if (element.kind === 'transistor') return [element.controlPin];
  return element.kind === 'output' ? (element.sensePins ?? []) : [];
}

function addBranch(network: Network, component: Component, element: Element): void {
  const fromPinId = createPinId(component.id, element.fromPin);
  const toPinId = createPinId(component.id, element.toPin);
  const fromNode = getNode(network, fromPinId);
  const toNode = getNode(network, toPinId);
  const isResistive = element.kind === 'resistor' || element.kind === 'load';
  const resistanceOhms = isResistive ? element.resistanceOhms : 0;
  const controlNodes = listControlPins(element).map((pinName) => getNode(network, createPinId(component.id, pinName)));
  const load =
    element.kind === 'output'
      ? network.branches.find((other) => other.component === component && other.element.kind === 'load')
      : undefined;
  const branch = { element, component, fromPinId, toPinId, fromNode, toNode, resistanceOhms, controlNodes, load };
  network.branches.push(branch);
  fromNode.branches.push(branch);
  if (toNode !== fromNode) toNode.branches.push(branch);
}

/** Whether a battery's positive terminal reaches `start` through wires, switches and diodes. */
function isPoweredByBattery(start: NetworkNode): boolean {
  const nodes = new Set([start]);
  for (const node of nodes) {
    for (const branch of node.branches) {
      const { kind } = branch.element;
      if (kind === 'source' && branch.fromNode === node) return true;
      if (kind === 'switch' || (kind === 'diode' && branch.toNode === node)) nodes.add(getOppositeNode(branch, node));
    }
  }
  return false;
}

function addBoardSupplies(network: Network, component: Component): void {
  for (const [pinName, voltage] of Object.entries(getComponentDefinition(component).supplyVoltages)) {
    const pinId = createPinId(component.id, pinName);
    const node = getNode(network, pinId);
    if (pinName === REGULATOR_LOAD.fromPin && isPoweredByBattery(node)) addBranch(network, component, REGULATOR_LOAD);
    else node.supplies.push({ pinId, voltage });
  }
}

/** Makes a supply of each battery terminal whose opposite terminal is on one, directly or through other batteries. */
function addBatterySupplies(network: Network): void {
  const supplyNodes = new Set(
    network.nodes.filter(isSupplyNode).sort((first, second) => first.supplies[0].voltage - second.supplies[0].voltage),
  );
  const visitedSources = new Set<Branch>();
  for (const node of supplyNodes) {
    for (const source of node.branches) {
      if (source.element.kind !== 'source' || visitedSources.has(source)) continue;
      visitedSources.add(source);
      const [pinId, sign] = source.toNode === node ? [source.fromPinId, 1] : [source.toPinId, -1];
      const oppositeNode = getOppositeNode(source, node);
      oppositeNode.supplies.push({ pinId, voltage: node.supplies[0].voltage + sign * source.element.voltage, source });
      supplyNodes.add(oppositeNode);
    }
  }
}

export function buildNetwork(schematic: Schematic, previous?: Network): Network {
  const netlist = buildNetlist(schematic, previous?.netlist);
  const nodes = netlist.nets.map((net): NetworkNode => ({ net, supplies: [], ioPins: [], branches: [] }));
  const network: Network = { netlist, nodes, branches: [], ioPins: [] };
  for (const component of schematic.components) {
    for (const element of getComponentDefinition(component).elements) addBranch(network, component, element);
  }
  for (const component of schematic.components) addBoardSupplies(network, component);
  addBatterySupplies(network);
  const board = findBoard(schematic);
  if (!board) return network;
  network.ioPins = IO_PIN_NAMES.map((pinName, pinNumber) => {
    const pinId = createPinId(board.id, pinName);
    return { pinNumber, pinId, node: getNode(network, pinId) };
  });
  for (const ioPin of network.ioPins) ioPin.node.ioPins.push(ioPin);
  return network;
}
