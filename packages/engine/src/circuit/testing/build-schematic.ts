import type { EditResult } from '../edits';
import { getPartDefinition } from '../../parts';
import type { Component, ComponentProps, PartType, Schematic } from '../schematic';

/** A part type, a type with props and a position, or a number as shorthand for a resistor of that many ohms. */
export type PartSpec = PartType | number | [PartType, ComponentProps & { x?: number; y?: number }];

const ROW_SPACING = 400;

function createComponent(id: string, spec: PartSpec, index: number): Component {
  if (typeof spec === 'number') return createComponent(id, ['resistor', { resistanceOhms: spec }], index);
  if (typeof spec === 'string') return createComponent(id, [spec, {}], index);
  const [type, { x = 0, y = index * ROW_SPACING, ...props }] = spec;
  return { id, type, x, y, props: { ...getPartDefinition(type).defaultProps, ...props } };
}

/** Builds a board with the id `uno` plus `parts`. `wiring` lists wires `w1`, `w2`, … as `uno:13-r1:1 r1:2-d1:anode`. */
export function buildSchematic(parts: Record<string, PartSpec> = {}, wiring = ''): Schematic {
  const specs: Record<string, PartSpec> = { uno: 'uno', ...parts };
  return {
    components: Object.entries(specs).map(([id, spec], index) => createComponent(id, spec, index)),
    wires: (wiring.match(/\S+/g) ?? []).map((pair, index) => {
      const [fromPin, toPin] = pair.split('-');
      return { id: `w${index + 1}`, fromPin, toPin };
    }),
  };
}

/** Builds LEDs `dROW_COLUMN`. Rows are anodes, through 220 Ω from pins 0 and up; the column pins follow the rows. */
export function buildLedMatrix(size: number): Schematic {
  const parts: Record<string, PartSpec> = { b: 'breadboard' };
  const wires: string[] = [];
  for (let row = 0; row < size; row++) {
    parts[`r${row}`] = 220;
    wires.push(`uno:${row}-r${row}:1`);
    for (let column = 0; column < size; column++) {
      const id = `d${row}_${column}`;
      parts[id] = 'led';
      wires.push(`${column === 0 ? `r${row}:2` : `d${row}_${column - 1}:anode`}-${id}:anode`);
      wires.push(`${row === 0 ? `uno:${size + column}` : `d${row - 1}_${column}:cathode`}-${id}:cathode`);
    }
  }
  return buildSchematic(parts, wires.join(' '));
}

export function unwrapEdit(result: EditResult): Schematic {
  if (!result.ok) throw new Error(`Edit was refused with ${result.refusal.messageKey}`);
  return result.schematic;
}
