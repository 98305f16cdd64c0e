import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addWire, areRectsOverlapping, moveComponent, type Point, type Schematic } from '../../circuit';
import { applyEdits, buildSchematic, editSequenceArbitrary, unwrapEdit } from '../../circuit/testing';
import { getBodyBounds } from '../part-shapes';
import { getDistanceToPolyline, listSegmentRects } from '../polyline';
import { createLayout, locatePin } from '../schematic-layout';
import { BLINK, buildLargeSchematic, NIGHT_LIGHT, PARKING_SENSOR, placePart } from '../testing/schematics';
import { isWireAttached, routeMovedWires, routeWires, type WireRoute } from './route-wires';

/** Names each grid edge that a polyline covers. */
function listEdges(points: Point[]) {
  return listSegmentRects(points).flatMap(({ x, y, width, height }) =>
    Array.from({ length: (width + height) / 10 }, (_, step) =>
      width > 0 ? `h ${x + step * 10} ${y}` : `v ${x} ${y + step * 10}`,
    ),
  );
}

function expectPinsJoined(schematic: Schematic, routes: ReadonlyMap<string, WireRoute>) {
  for (const { id, fromPin, toPin } of schematic.wires) {
    const { points, pathData } = routes.get(id)!;
    expect([points[0], points.at(-1)]).toEqual([fromPin, toPin].map((pin) => locatePin(schematic, pin)!.position));
    expect(listSegmentRects(points).filter(({ width, height }) => width > 0 && height > 0)).toEqual([]);
    expect(pathData).not.toContain('NaN');
  }
}

describe.each(Object.entries({ BLINK, NIGHT_LIGHT, PARKING_SENSOR }))('routes of %s', (_name, schematic) => {
  const routes = routeWires(schematic);

  it('go around the board and every part', () => {
    const bodies = schematic.components.filter(({ type }) => type !== 'breadboard').map(getBodyBounds);
    for (const { id, fromPin, toPin } of schematic.wires) {
      // The segment from a header starts on the board.
      const segments = listSegmentRects(routes.get(id)!.points).slice(
        fromPin.startsWith('uno:') ? 1 : 0,
        toPin.startsWith('uno:') ? -1 : undefined,
      );
      expect(segments.filter((segment) => bodies.some((body) => areRectsOverlapping(segment, body)))).toEqual([]);
    }
  });

  it('keep off the pin labels, which are on the inner side of each header', () => {
    const labelledArea = { x: 0, y: 11, width: 290, height: 188 };
    const segments = [...routes.values()].flatMap(({ points }) => listSegmentRects(points));
    expect(segments.filter((segment) => areRectsOverlapping(segment, labelledArea))).toEqual([]);
  });

  it('never lie on one another, or pass over the end of another', () => {
    const edges = [...routes.values()].flatMap(({ points }) => listEdges(points));
    expect(new Set(edges).size).toBe(edges.length);
    for (const route of routes.values()) {
      const otherEnds = [...routes.values()]
        .filter((other) => other !== route)
        .flatMap(({ points }) => [points[0], points.at(-1)!]);
      expect(otherEnds.filter((end) => getDistanceToPolyline(end, route.points) === 0)).toEqual([]);
    }
  });
});

describe('routeWires', () => {
  it('draws aligned pins as a straight line, and rounds a corner', () => {
    expect(routeWires(NIGHT_LIGHT).get('w1')!.pathData).toBe('M130 10L130 -80');
    const schematic = buildSchematic({ r: placePart('resistor', 190, -60) }, 'uno:13-r:1');
    expect(routeWires(schematic).get('w1')!.pathData).toBe('M130 10L130 -42Q130 -50 138 -50L200 -50');
  });

  it('goes around a breadboard that the wire is not plugged into', () => {
    const schematic = buildSchematic(
      { b: placePart('breadboard', 0, -260), d: placePart('led', 120, -360) },
      'uno:13-d:anode',
    );
    const segments = listSegmentRects(routeWires(schematic).get('w1')!.points);
    expect(segments.filter((segment) => areRectsOverlapping(segment, getBodyBounds(schematic.components[1])))).toEqual(
      [],
    );
  });

  it('joins the pins of any schematic with horizontal and vertical segments', () => {
    const property = fc.property(editSequenceArbitrary, (edits) => {
      const schematic = applyEdits(edits, BLINK);
      expectPinsJoined(schematic, routeWires(schematic));
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it.each([
    ['off the grid', 133.5, -97.25],
    ['too far away for a routing grid', 9e8, -9e8],
  ])('joins a part that is %s', (_name, x, y) => {
    const schematic = buildSchematic({ d: placePart('led', x, y) }, 'uno:13-d:anode d:cathode-uno:GND2');
    expectPinsJoined(schematic, routeWires(schematic));
  });

  it('routes a small schematic the same way whatever its history', () => {
    const moved = unwrapEdit(moveComponent(BLINK, 'd', { x: 320, y: 40 }));
    expect(routeWires(moved, createLayout(BLINK))).toEqual(routeWires(moved));
  });
});

describe('with 60 parts and 150 wires', () => {
  const layout = createLayout(buildLargeSchematic());
  const listAttachedWires = (componentId: string) =>
    layout.schematic.wires.filter((wire) => isWireAttached(wire, new Set([componentId])));
  const listChangedIds = (routes: Map<string, WireRoute>) =>
    [...routes.keys()].filter((id) => routes.get(id) !== layout.routes.get(id));

  it('keeps most wires apart although more of them reach the breadboard than fit around it', () => {
    expectPinsJoined(layout.schematic, layout.routes);
    const edges = [...layout.routes.values()].flatMap(({ points }) => listEdges(points));
    expect(new Set(edges).size / edges.length).toBeGreaterThan(0.85);
  });

  it('routes only the wires of a dragged part', () => {
    const moved = unwrapEdit(moveComponent(layout.schematic, 'd0', { x: -400, y: -400 }));
    const routes = routeMovedWires(moved, listAttachedWires('d0'), layout);
    expectPinsJoined(moved, new Map([...layout.routes, ...routes]));
    expect(listChangedIds(routes).sort()).toEqual(['w8', 'w9']);
  });

  it('still joins every pin when a drag exceeds its work limit', () => {
    const moved = unwrapEdit(moveComponent(layout.schematic, 'b', { x: 400, y: 300 }));
    expectPinsJoined(moved, new Map([...layout.routes, ...routeMovedWires(moved, listAttachedWires('b'), layout)]));
  });

  it('keeps the routes of distant wires when a wire is added', () => {
    const wired = unwrapEdit(addWire(layout.schematic, 'uno:A0', 'd0:anode'));
    const routes = routeWires(wired, layout);
    expectPinsJoined(wired, routes);
    expect(listChangedIds(routes).length).toBeLessThanOrEqual(4);
  });

  it('moves the wires that a dropped part lands on', () => {
    const target = layout.routes.get('w9')!.points[2];
    const moved = unwrapEdit(moveComponent(layout.schematic, 'r28', { x: target.x - 30, y: target.y - 10 }));
    expect(getDistanceToPolyline(target, routeWires(moved, layout).get('w9')!.points)).toBeGreaterThanOrEqual(10);
  });
});
