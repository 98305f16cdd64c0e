import { buildNetlist, getNet, type Net, type Netlist } from './netlist';
import { getComponentDefinition, IO_PIN_NAMES, type Element } from '../parts';
import { createPinId, findBoard, type Component, type PinId, type Schematic } from './schematic';

export interface Supply {
  pinId: PinId;
  voltage: number;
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

function addBranch(network: Network, component: Component, element: Element): void {
  const fromPinId = createPinId(component.id, element.fromPin);
  const toPinId = createPinId(component.id, element.toPin);
  const fromNode = getNode(network, fromPinId);
  const toNode = getNode(network, toPinId);
  const isResistive = element.kind === 'resistor' || element.kind === 'load';
  const resistanceOhms = isResistive ? element.resistanceOhms : 0;
  const branch = { element, component, fromPinId, toPinId, fromNode, toNode, resistanceOhms };
  network.branches.push(branch);
  fromNode.branches.push(branch);
  if (toNode !== fromNode) toNode.branches.push(branch);
}

export function buildNetwork(schematic: Schematic): Network {
  const netlist = buildNetlist(schematic);
  const nodes = netlist.nets.map((net): NetworkNode => ({ net, supplies: [], ioPins: [], branches: [] }));
  const network: Network = { netlist, nodes, branches: [], ioPins: [] };
  for (const component of schematic.components) {
    const { supplyVoltages, elements } = getComponentDefinition(component);
    for (const [pinName, voltage] of Object.entries(supplyVoltages)) {
      const pinId = createPinId(component.id, pinName);
      getNode(network, pinId).supplies.push({ pinId, voltage });
    }
    for (const element of elements) addBranch(network, component, element);
  }
  const board = findBoard(schematic);
  if (!board) return network;
  network.ioPins = IO_PIN_NAMES.map((pinName, pinNumber) => {
    const pinId = createPinId(board.id, pinName);
    return { pinNumber, pinId, node: getNode(network, pinId) };
  });
  for (const ioPin of network.ioPins) ioPin.node.ioPins.push(ioPin);
  return network;
}
