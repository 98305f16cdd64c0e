import {
  buildNetlist,
  createPinId,
  findBoard,
  getPartDefinition,
  listTerminalPins,
  parsePinId,
  type Component,
  type ComponentProps,
  type PartType,
  type PinId,
  type Schematic,
  type Wire,
} from '../../circuit';
import { createComponent } from '../../circuit/edits/create-component';
import { isWireAttached } from '../../layout';

export interface PlannedPin {
  id: PinId;
  name: string;
  component: Component;
}

/** All pins of a net share one array, whose identity represents the net. */
export type PlannedNet = readonly PlannedPin[];

/** A circuit as parts and nets. `buildPlannedSchematic` gives the unplaced parts positions, and the nets their missing wires. */
export class CircuitPlan implements Schematic {
  readonly components: Component[] = [];
  readonly unplacedComponents = new Set<Component>();
  /** Unconnected parts that `acquireComponent` uses before it adds new ones. */
  spareComponents: Component[] = [];
  /** Whether a placed leg may join its net by taking a strip that already carries it. */
  canShareStrips = true;
  wires: Wire[];
  private readonly netsByPin = new Map<PinId, PlannedPin[]>();

  constructor(schematic: Schematic) {
    this.wires = schematic.wires;
    for (const component of schematic.components) {
      this.components.push(component);
      this.createNets(component);
    }
    for (const { pinIds } of buildNetlist(schematic).nets) {
      for (const pinId of pinIds) this.joinPins(pinIds[0], pinId);
    }
  }

  getNet(pinId: PinId): PlannedNet {
    return this.getMutableNet(pinId);
  }

  findBoardNet(pinName: string): PlannedNet | undefined {
    const board = findBoard(this);
    return board && this.getNet(createPinId(board.id, pinName));
  }

  joinPins(firstPinId: PinId, secondPinId: PinId): void {
    const net = this.getMutableNet(firstPinId);
    const otherNet = this.getMutableNet(secondPinId);
    if (net === otherNet) return;
    net.push(...otherNet);
    for (const pin of otherNet) this.netsByPin.set(pin.id, net);
  }

  /** Whether the pin reaches no other part. */
  isPinOpen(component: Component, pinName: string): boolean {
    return this.getNet(createPinId(component.id, pinName)).every((pin) => pin.component === component);
  }

  isUnconnected(component: Component): boolean {
    return listTerminalPins(component).every((pinId) => this.isPinOpen(component, parsePinId(pinId).pinName));
  }

  addComponent(type: PartType, props: ComponentProps = {}, label?: string): Component {
    const component = { ...createComponent(this, type, { x: 0, y: 0 }, props), ...(label && { label }) };
    this.components.push(component);
    this.unplacedComponents.add(component);
    this.createNets(component);
    return component;
  }

  acquireComponent(type: PartType, props: ComponentProps = {}): Component {
    const spare = this.spareComponents.find(
      (component) => component.type === type && component.props.resistanceOhms === props.resistanceOhms,
    );
    if (!spare) return this.addComponent(type, props);
    this.spareComponents = this.spareComponents.filter((component) => component !== spare);
    this.unplaceComponent(spare);
    return spare;
  }

  /** Frees an unconnected part from its position, its wires and any strip that joins its own legs. */
  unplaceComponent(component: Component): void {
    const componentIds = new Set([component.id]);
    this.wires = this.wires.filter((wire) => !isWireAttached(wire, componentIds));
    this.unplacedComponents.add(component);
    this.createNets(component);
  }

  private getMutableNet(pinId: PinId): PlannedPin[] {
    const net = this.netsByPin.get(pinId);
    if (!net) throw new RangeError(`pinId must be a leg or a board pin of the plan, received ${pinId}`);
    return net;
  }

  private createNets(component: Component): void {
    if (component.type === 'breadboard') return;
    const { pins, joinedPins } = getPartDefinition(component.type);
    for (const name of Object.keys(pins)) {
      const id = createPinId(component.id, name);
      this.netsByPin.set(id, [{ id, name, component }]);
    }
    for (const names of joinedPins) {
      for (const name of names) this.joinPins(createPinId(component.id, names[0]), createPinId(component.id, name));
    }
  }
}

/** Whether `net` holds a supply or ground pin of a board. */
export function isPowerNet(net: PlannedNet): boolean {
  return net.some(({ component, name }) => component.type === 'uno' && name in getPartDefinition('uno').supplyVoltages);
}
