export * from './hit-test';
export { getBodyBounds, getOutlineBounds, isBoardType, listPinNames, sortByDrawOrder } from './part-shapes';
export * from './pin-groups';
export * from './placement';
export * from './rects';
export { isWireAttached, routeMovedWires, type RoutedSchematic, type WireRoute } from './routing/route-wires';
export * from './schematic-layout';
export * from './viewport';
export { WIRE_COLORS, type WireColor } from './wire-colors';
