import { MAX_WIRES_PER_PIN, type Rect } from '../../circuit';
import { createUniqueId } from '../../circuit/edits/edit-result';
import type { PlannedNet } from '../planning/circuit-plan';
import type { Junction, Occupancy, Port } from './occupancy';
import { estimateWireLength, getManhattanDistance } from './wire-length';

// Costs are in canvas units of wire length.
const SHARED_PIN_COST = 40;
const SHARED_HOLE_COST = 3000;
const BLOCKED_PORT_COST = { pin: 4000, strip: Infinity, rail: Infinity };
/** Where a rail carries a net, each part takes its own wire to the rail. */
const RAIL_BYPASS_COST = 1500;
/** A wire in a rail hole is in the way of the wire that leaves the strip in line with that hole. */
const OBSTRUCTION_COST = 35;

interface Link {
  junctions: [Junction, Junction];
  ports?: [Port, Port];
  cost: number;
}

function isFreeSocket({ component, ports }: Junction): boolean {
  return component.type === 'uno' && ports[0].wireCount === 0;
}

/** Joins the islands of one net with a minimum spanning tree of wires. */
class NetWirer {
  private readonly hasRail: boolean;
  private readonly obstructedPorts: Set<Port>;

  constructor(
    private readonly occupancy: Occupancy,
    private readonly junctions: Junction[],
    private readonly obstacles: Rect[],
  ) {
    const rails = junctions.filter(({ kind }) => kind === 'rail');
    this.hasRail = rails.length > 0;
    this.obstructedPorts = new Set(
      rails.flatMap(({ ports, net }) => {
        const strips = occupancy.strips.filter((strip) => strip.kind === 'strip' && strip.net && strip.net !== net);
        return ports.filter((port) => strips.some(({ bounds }) => bounds.x === port.x || bounds.y === port.y));
      }),
    );
  }

  /** Kruskal's algorithm. A link's cost only rises as ports fill up, so it is updated when the link is next. */
  addWires(): void {
    const { junctions, occupancy } = this;
    const isNeeded = ([first, second]: Link['junctions']): boolean =>
      occupancy.islands.findRoot(first) !== occupancy.islands.findRoot(second);
    let links = junctions
      .flatMap((first, index) => junctions.slice(index + 1).map((second): Link['junctions'] => [first, second]))
      .filter(isNeeded)
      .map((pair) => this.createLink(pair));
    while (links.length > 0) {
      const link = links.reduce((best, other) => (other.cost < best.cost ? other : best));
      const { ports, cost } = this.createLink(link.junctions);
      if (ports && cost > link.cost) {
        link.cost = cost;
        continue;
      }
      if (ports) {
        occupancy.addWire({ id: createUniqueId('w', occupancy.wires), fromPin: ports[0].pinId, toPin: ports[1].pinId });
      }
      links = links.filter((other) => other !== link && isNeeded(other.junctions));
    }
  }

  private getPortCost({ kind }: Junction, port: Port): number {
    if (port.wireCount >= MAX_WIRES_PER_PIN) return Infinity;
    if (port.isBlocked) return BLOCKED_PORT_COST[kind];
    if (kind === 'pin') return SHARED_PIN_COST * port.wireCount;
    return SHARED_HOLE_COST * port.wireCount + (this.obstructedPorts.has(port) ? OBSTRUCTION_COST : 0);
  }

  /** A part beside the breadboard may chain its own pins, and take a board's socket if another remains for the rail. */
  private bypassesRail(first: Junction, second: Junction): boolean {
    if (!this.hasRail || first.kind === 'rail' || second.kind === 'rail') return false;
    if (first.kind === 'strip' || second.kind === 'strip') return true;
    if (first.component === second.component) return false;
    const sockets = this.junctions.filter(({ component, ports }) => component.type === 'uno' && !ports[0].isBlocked);
    return sockets.length < 2 || !(isFreeSocket(first) || isFreeSocket(second));
  }

  private createLink(junctions: Link['junctions']): Link {
    const [first, second] = junctions;
    const link: Link = { junctions, ports: undefined, cost: Infinity };
    const baseCost = this.bypassesRail(first, second) ? RAIL_BYPASS_COST : 0;
    const endCosts = second.ports.map((port) => this.getPortCost(second, port));
    for (const start of first.ports) {
      const startCost = baseCost + this.getPortCost(first, start);
      for (let index = 0; index < endCosts.length; index++) {
        const end = second.ports[index];
        if (startCost + endCosts[index] + getManhattanDistance(start, end) >= link.cost) continue;
        const cost = startCost + endCosts[index] + estimateWireLength(start, end, this.obstacles);
        if (cost >= link.cost) continue;
        link.cost = cost;
        link.ports = [start, end];
      }
    }
    return link;
  }
}

function countIslands({ islands }: Occupancy, junctions: readonly Junction[]): number {
  return islands.groupKeys(junctions).length;
}

/** Uses a rail on each breadboard that has a strip of `net`, and one in any case. */
function assignRails(occupancy: Occupancy, net: PlannedNet, junctions: readonly Junction[]): void {
  const rails = occupancy.listRails(net);
  const usedRails = rails.filter((rail) => junctions.some(({ component }) => component === rail.component));
  for (const rail of usedRails.length > 0 ? usedRails : rails.slice(0, 1)) occupancy.assignNet(rail, net);
}

/** Adds the wires that each net of the plan lacks. Returns false if a net has no pin left that takes another wire. */
export function wireNets(occupancy: Occupancy): boolean {
  const obstacles = occupancy.obstacles.map(({ outline }) => outline);
  return [...occupancy.junctionsByNet].every(([net, junctions]) => {
    if (junctions.length < 2 || countIslands(occupancy, junctions) < 2) return true;
    assignRails(occupancy, net, junctions);
    // A blocked pin takes a wire only if its island has no other port.
    const usableJunctions = occupancy.islands.groupKeys(occupancy.junctionsByNet.get(net) ?? []).flatMap((island) => {
      const open = island.filter(({ ports }) => ports.some((port) => !port.isBlocked));
      return open.length > 0 ? open : island;
    });
    new NetWirer(occupancy, usableJunctions, obstacles).addWires();
    return countIslands(occupancy, junctions) === 1;
  });
}
