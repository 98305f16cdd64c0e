import { isSupplyNode, type Branch, type NetworkNode } from '../network';

/** The side of a branch that a search starts from: towards a source of current, or towards a sink. */
export type Side = 'source' | 'sink';

/** Whether current can pass `branch` on the way from `node` to that side. Buttons count as pressed. */
export function canConduct(side: Side, branch: Branch, node: NetworkNode): boolean {
  const { kind } = branch.element;
  if (kind === 'resistor' || kind === 'switch') return true;
  return kind !== 'output' && node === (side === 'sink' ? branch.fromNode : branch.toNode);
}

/** A source is a positive supply or an I/O pin; a sink is ground or an I/O pin. */
export function canDrive(side: Side, node: NetworkNode): boolean {
  if (!isSupplyNode(node)) return node.ioPins.length > 0;
  return side === (node.supplies[0].voltage > 0 ? 'source' : 'sink');
}
