import {
  createPinId,
  findBoard,
  getComponentBounds,
  getComponentDefinition,
  getPinPosition,
  type Component,
  type PinId,
  type Point,
  type Rect,
  type Wire,
} from '../../circuit';
import { DisjointSets } from '../../circuit/disjoint-sets';
import { expandRect, getDistanceToRect, getEnclosingRect, getOutlineBounds, getRectCenter } from '../../layout';
import { getPinExitPoint } from '../../layout/part-shapes';
import { getHoleColumn, getRailSupplyPinName } from '../../parts/breadboard';
import type { CircuitPlan, PlannedNet } from '../planning/circuit-plan';
import { getKeepOut } from './keep-out';
import type { Airwire } from './wire-length';

/** Holes this near to a part's outline are hidden by it. */
const COVER_MARGIN = 3;
/** These duplicate 5V, A4 and A5, which are the pins that sketches and guides name. */
const DUPLICATE_BOARD_PINS = ['IOREF', 'SDA', 'SCL'];

/** A pin or a hole, at the point where a wire leaves it. */
export interface Port extends Point {
  pinId: PinId;
  wireCount: number;
  /** Set for a covered hole and for a plugged leg. */
  isBlocked: boolean;
}

/** One pin of a part, or the holes that a breadboard joins. */
export interface Junction {
  kind: 'pin' | 'strip' | 'rail';
  component: Component;
  ports: Port[];
  bounds: Rect;
  /** Undefined for an unused strip or rail. */
  net?: PlannedNet;
  /** The net that the marking of a rail represents. */
  markedNet?: PlannedNet;
}

interface Obstacle {
  component: Component;
  outline: Rect;
  /** The outline with space for the part's wires. */
  keepOut: Rect;
}

function getPositionKey(x: number, y: number): number {
  return Math.round(x) * 0x4000 + Math.round(y);
}

/** What the placed parts and the wires of a plan occupy. */
export class Occupancy {
  readonly obstacles: Obstacle[] = [];
  /** The strips and rails of all breadboards. */
  readonly strips: Junction[] = [];
  readonly junctionsByNet = new Map<PlannedNet, Junction[]>();
  /** Groups the junctions that are already connected. */
  readonly islands = new DisjointSets<Junction>();
  /** The signal connections between placed parts. */
  readonly airwires: Airwire[] = [];
  readonly wires: Wire[] = [];
  private readonly holesByPosition = new Map<number, { strip: Junction; port: Port }>();
  private readonly portsByPin = new Map<PinId, { junction: Junction; port: Port }>();

  constructor(readonly plan: CircuitPlan) {
    const placed = plan.components.filter((component) => !plan.unplacedComponents.has(component));
    for (const component of placed) if (component.type === 'breadboard') this.addComponent(component);
    for (const component of placed) if (component.type !== 'breadboard') this.addComponent(component);
    for (const wire of plan.wires) this.addWire(wire);

    const netsByIsland = new Map<Junction, PlannedNet>();
    for (const [net, junctions] of this.junctionsByNet) {
      for (const junction of junctions) netsByIsland.set(this.islands.findRoot(junction), net);
    }
    for (const strip of this.strips) {
      if (strip.ports.some(({ wireCount }) => wireCount > 0)) {
        this.assignNet(strip, netsByIsland.get(this.islands.findRoot(strip)) ?? []);
      }
    }
  }

  findStripAt(x: number, y: number): Junction | undefined {
    const hole = this.holesByPosition.get(getPositionKey(x, y));
    return hole && Math.abs(hole.port.x - x) < 1 ? hole.strip : undefined;
  }

  getPort(pinId: PinId): { junction: Junction; port: Port } {
    const entry = this.portsByPin.get(pinId);
    if (!entry) throw new RangeError(`pinId must belong to a placed component, received ${pinId}`);
    return entry;
  }

  findObstacle(componentId: string | undefined): Obstacle | undefined {
    return this.obstacles.find(({ component }) => component.id === componentId);
  }

  /** Lists each breadboard's rails that carry `net`, or else its free rail of that marking nearest to the board. */
  listRails(net: PlannedNet): Junction[] {
    const rails = this.strips.filter((strip) => strip.kind === 'rail' && (strip.net ?? strip.markedNet) === net);
    const board = rails.length > 0 && this.findObstacle(findBoard(this.plan)?.id);
    if (!board) return rails;
    const getRank = (rail: Junction): number =>
      rail.net ? -1 : getDistanceToRect(getRectCenter(board.outline), rail.bounds) - rail.bounds.y / 1000;
    return rails.filter((rail) =>
      rails.every((other) => other.component !== rail.component || getRank(other) >= getRank(rail)),
    );
  }

  assignNet(junction: Junction, net: PlannedNet): void {
    if (junction.net) return;
    junction.net = net;
    this.junctionsByNet.set(net, [...(this.junctionsByNet.get(net) ?? []), junction]);
  }

  addComponent(component: Component): void {
    const isBreadboard = component.type === 'breadboard';
    const outline = isBreadboard ? getComponentBounds(component) : getOutlineBounds(component);
    if (isBreadboard) this.addStrips(component);
    const isPlugged = !isBreadboard && this.addPins(component);
    this.obstacles.push({ component, outline, keepOut: isPlugged ? outline : getKeepOut(this.plan, [component]) });
    if (isBreadboard) return;
    for (const strip of this.listStripsUnder(outline)) {
      for (const port of strip.ports) port.isBlocked ||= isCovered(port, outline);
    }
  }

  addWire(wire: Wire): void {
    const [from, to] = [this.getPort(wire.fromPin), this.getPort(wire.toPin)];
    from.port.wireCount++;
    to.port.wireCount++;
    this.islands.mergeSets(from.junction, to.junction);
    this.wires.push(wire);
  }

  listStripsUnder(outline: Rect): Junction[] {
    const { x, y, width, height } = expandRect(outline, COVER_MARGIN);
    return this.strips.filter(
      ({ bounds }) =>
        bounds.x <= x + width &&
        bounds.x + bounds.width >= x &&
        bounds.y <= y + height &&
        bounds.y + bounds.height >= y,
    );
  }

  private addJunction(kind: Junction['kind'], component: Component, ports: Port[]): Junction {
    const junction: Junction = { kind, component, ports, bounds: getEnclosingRect(ports), net: undefined };
    for (const port of ports) this.portsByPin.set(port.pinId, { junction, port });
    return junction;
  }

  private addStrips(breadboard: Component): void {
    for (const holeNames of getComponentDefinition(breadboard).joinedPins) {
      const ports = holeNames
        .map((name) => createPort(breadboard, name, getPinPosition(breadboard, name), false))
        .sort((first, second) => first.y - second.y || first.x - second.x);
      const isRail = getHoleColumn(holeNames[0]) === null;
      const strip = this.addJunction(isRail ? 'rail' : 'strip', breadboard, ports);
      if (isRail) strip.markedNet = this.plan.findBoardNet(getRailSupplyPinName(holeNames[0]));
      this.strips.push(strip);
      for (const port of ports) this.holesByPosition.set(getPositionKey(port.x, port.y), { strip, port });
    }
  }

  /** Returns whether a leg is plugged into a breadboard. */
  private addPins(component: Component): boolean {
    const { pins, hasLegs, joinedPins } = getComponentDefinition(component);
    let isPlugged = false;
    for (const name of Object.keys(pins)) {
      const { x, y } = getPinPosition(component, name);
      const strip = hasLegs ? this.findStripAt(x, y) : undefined;
      const isBlocked = strip !== undefined || (component.type === 'uno' && DUPLICATE_BOARD_PINS.includes(name));
      const port = createPort(component, name, getPinExitPoint(component, name), isBlocked);
      const junction = this.addJunction('pin', component, [port]);
      const net = this.plan.getNet(port.pinId);
      this.assignNet(junction, net);
      if (!strip) continue;
      isPlugged = true;
      this.assignNet(strip, net);
      this.islands.mergeSets(strip, junction);
    }
    for (const names of joinedPins) {
      const junctions = names.map((name) => this.getPort(createPinId(component.id, name)).junction);
      for (const junction of junctions) this.islands.mergeSets(junctions[0], junction);
    }
    return isPlugged;
  }
}

function createPort(component: Component, pinName: string, { x, y }: Point, isBlocked: boolean): Port {
  return { x, y, pinId: createPinId(component.id, pinName), wireCount: 0, isBlocked };
}

export function isCovered(port: Port, outline: Rect): boolean {
  return getDistanceToRect(port, outline) <= COVER_MARGIN;
}
