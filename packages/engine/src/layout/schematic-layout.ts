import {
  buildNetlist,
  findComponent,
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
} from '../circuit';
import { getOutlineBounds } from './part-shapes';
import { getEnclosingRect } from './rects';
import { routeWires, type RoutedSchematic } from './routing/route-wires';
import { assignWireColors, type WireColor } from './wire-colors';

/** Everything that is derived from a schematic in order to draw it and to hit-test it. */
export interface SchematicLayout extends RoutedSchematic {
  netlist: Netlist;
  /** By wire id. */
  wireColors: ReadonlyMap<string, WireColor>;
  /** Of the parts and wires together. Null for an empty schematic. */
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

/** `previous` is the layout before the latest edit. It saves most of the routing work in a large schematic. */
export function createLayout(schematic: Schematic, previous?: SchematicLayout): SchematicLayout {
  const netlist = buildNetlist(schematic);
  const routes = routeWires(schematic, previous);
  const rects = [
    ...schematic.components.map(getComponentBounds),
    ...Array.from(routes.values(), (route) => route.bounds),
  ];
  const bounds = rects.length > 0 ? getEnclosingRect(rects) : null;
  return { schematic, netlist, routes, wireColors: assignWireColors(schematic, netlist), bounds };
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
