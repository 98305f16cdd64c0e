import type { Component, Schematic, Wire } from '@blinkbench/engine/circuit';
import { createLayout, type SchematicLayout } from '@blinkbench/engine/layout';
import { useState } from 'react';

// Keyed by the two arrays, since the object that holds them changes with a circuit's title and program too.
const layoutCache = new WeakMap<Component[], WeakMap<Wire[], SchematicLayout>>();

function getLayout({ components, wires }: Schematic, previous?: SchematicLayout): SchematicLayout {
  const layoutsByWires = layoutCache.get(components) ?? new WeakMap<Wire[], SchematicLayout>();
  const layout = layoutsByWires.get(wires) ?? createLayout({ components, wires }, previous);
  layoutCache.set(components, layoutsByWires.set(wires, layout));
  return layout;
}

/** Returns the layout of `schematic`. Every caller shares it, and an undo gets the earlier one back. */
export function useSchematicLayout(schematic: Schematic): SchematicLayout {
  const [previous, setPrevious] = useState(() => getLayout(schematic));
  const layout = getLayout(schematic, previous);
  if (layout !== previous) setPrevious(layout);
  return layout;
}
