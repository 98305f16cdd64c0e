import {
  buildNetlist,
  findComponent,
  findLegContacts,
  getComponentBounds,
  getPinPosition,
  hasPin,
  parsePinId,
  type Component,
  type Netlist,
  type PinId,
  type Point,
  type Rect,
  type Schematic,
  type Wire,
} from '../circuit';
import { placeLabels, type PartLabel } from './labels';
import { getOutlineBounds } from './part-shapes';
import { getEnclosingRect } from './rects';
import { routeAddedWires, routeWires, type RoutedSchematic } from './routing/route-wires';
import { assignWireColors, findWirePolarities, type Polarity, type WireColor } from './wire-colors';

/** What depends on the connections alone, and not on positions. */
interface Connectivity {
  netlist: Netlist;
  /** By wire id. */
  wireColors: ReadonlyMap<string, WireColor>;
  /** By wire id, for power wires only. */
  wirePolarities: ReadonlyMap<string, Polarity>;
}

/** Everything that is derived from a schematic in order to draw it and to hit-test it. */
export interface SchematicLayout extends RoutedSchematic, Connectivity {
  labels: PartLabel[];
  /** Of the parts, wires and labels together. Null for an empty schematic. */
  bounds: Rect | null;
}

/** A subset of a schematic. A `Diagnostic` has this shape. */
export interface ElementIds {
  componentIds?: readonly string[];
  pinIds?: readonly PinId[];
  wireIds?: readonly string[];
}

export interface PinLocation {
  component: Component;
  pinName: string;
  position: Point;
}

function formatPartsKey(schematic: Schematic): string {
  return JSON.stringify([schematic.components.map(({ id, type }) => [id, type]), findLegContacts(schematic)]);
}

function getConnectivity(schematic: Schematic, previous?: SchematicLayout): Connectivity {
  if (
    previous?.schematic.wires === schematic.wires &&
    formatPartsKey(previous.schematic) === formatPartsKey(schematic)
  ) {
    const { netlist, wireColors, wirePolarities } = previous;
    const componentsById = new Map(schematic.components.map((component) => [component.id, component]));
    return { netlist: { ...netlist, componentsById }, wireColors, wirePolarities };
  }
  const netlist = buildNetlist(schematic);
  const wirePolarities = findWirePolarities(netlist);
  return { netlist, wireColors: assignWireColors(schematic, netlist, wirePolarities), wirePolarities };
}

/** `previous` is the layout before the latest edit. It saves most of the work in a large schematic. */
export function createLayout(schematic: Schematic, previous?: SchematicLayout): SchematicLayout {
  const routes = routeWires(schematic, previous);
  const labels = placeLabels({ schematic, routes });
  const rects = [
    ...labels.map(({ rect }) => rect),
    ...schematic.components.map(getComponentBounds),
    ...Array.from(routes.values(), (route) => route.bounds),
  ];
  const bounds = rects.length > 0 ? getEnclosingRect(rects) : null;
  return { schematic, routes, labels, bounds, ...getConnectivity(schematic, previous) };
}

/** What an edit would add or move, laid out over the present drawing. */
export interface ProposalLayout extends SchematicLayout {
  changedComponents: Component[];
  addedWires: Wire[];
}

export function createProposalLayout(schematic: Schematic, present: SchematicLayout): ProposalLayout {
  return {
    ...present,
    ...getConnectivity(schematic),
    schematic,
    routes: routeAddedWires(schematic, present),
    changedComponents: schematic.components.filter((component) => !present.schematic.components.includes(component)),
    addedWires: schematic.wires.filter((wire) => !present.schematic.wires.includes(wire)),
  };
}

export function locatePin(schematic: Schematic, pinId: PinId): PinLocation | undefined {
  const { componentId, pinName } = parsePinId(pinId);
  const component = findComponent(schematic, componentId);
  if (!component || !hasPin(component.type, pinName)) return undefined;
  return { component, pinName, position: getPinPosition(component, pinName) };
}

/** Returns the bounds of the elements that exist in the schematic, or null if none does. */
export function getElementBounds({ schematic, routes }: RoutedSchematic, elementIds: ElementIds): Rect | null {
  const { componentIds = [], pinIds = [], wireIds = [] } = elementIds;
  const shapes = [
    ...componentIds.flatMap((id) => findComponent(schematic, id) ?? []).map(getOutlineBounds),
    ...pinIds.flatMap((id) => locatePin(schematic, id)?.position ?? []),
    ...wireIds.flatMap((id) => routes.get(id)?.bounds ?? []),
  ];
  return shapes.length > 0 ? getEnclosingRect(shapes) : null;
}
