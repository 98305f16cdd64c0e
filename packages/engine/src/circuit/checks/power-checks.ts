import type { Diagnostic } from '../../diagnostics';
import { createUnpoweredDiagnostic, type UnpoweredCause } from '../fault-diagnostics';
import { isSourceNode, isSupplyNode, type Branch, type NetworkNode } from '../network';
import { findRoutes, type Route } from '../routes';
import { canConduct, canDrive, type Side } from './conduction';
import { WIPER_SETTINGS, type StaticAnalysis } from './static-analysis';
import { findRail, isComponentWired } from './wiring-queries';

function findPowerRoute(load: Branch, side: Side, start: NetworkNode): Route | undefined {
  const routes = findRoutes(start, (branch, node) => branch.element.kind !== 'load' && canConduct(side, branch, node), [
    load.fromNode,
    load.toNode,
  ]);
  return routes.find((route) => canDrive(side, route.node));
}

function findUnpoweredCause(analysis: StaticAnalysis, load: Branch): UnpoweredCause | null {
  const { fromNode, toNode } = load;
  const source = findPowerRoute(load, 'source', fromNode);
  const sink = findPowerRoute(load, 'sink', toNode);
  if (source && sink) {
    if (source.node === sink.node) return 'both';
    // An output on a supply beside a power pin on an I/O pin means that the two wires are exchanged.
    const hasOutputOnSupply = fromNode.branches.some(
      (branch) =>
        branch.component === load.component && branch.element.kind === 'output' && isSupplyNode(branch.toNode),
    );
    if (hasOutputOnSupply && !isSupplyNode(source.node)) return 'supply';
    if (hasOutputOnSupply && !isSupplyNode(sink.node)) return 'ground';
    const canOperate = WIPER_SETTINGS.some(
      (setting) =>
        analysis.measureBranch(load, { source, sink }, setting).voltage >=
        (load.element.kind === 'load' ? load.element.minVoltage : 0),
    );
    return canOperate ? null : 'lowVoltage';
  }
  const deadNodes = [...(source ? [] : [fromNode]), ...(sink ? [] : [toNode])];
  if (deadNodes.every((node) => !isSourceNode(node) && findRail(analysis.network.netlist, node.net))) return 'rail';
  if (source || sink) return source ? 'ground' : 'supply';
  return canDrive('sink', fromNode) && canDrive('source', toNode) ? 'swapped' : 'both';
}

/** Reports `part-unpowered` for each wired active part that no pin or button state can power. */
export function checkPower(analysis: StaticAnalysis): Diagnostic[] {
  const { netlist, branches } = analysis.network;
  return branches.flatMap((branch) => {
    if (branch.element.kind !== 'load' || !isComponentWired(netlist, branch.component)) return [];
    const cause = findUnpoweredCause(analysis, branch);
    return cause ? createUnpoweredDiagnostic(branch.component, cause) : [];
  });
}
