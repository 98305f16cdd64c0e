import { KIT_LIBRARIES } from '@blinkbench/engine/libraries';
import { expect, it } from 'vitest';
import { buildPartCircuit, PART_BLOCK_CASES } from '../unit/part-block-cases';
import { checkSketchSyntax } from './support/avr-gcc';

type KitLibrary = (typeof KIT_LIBRARIES)[number];

/** Returns the library as one C++ text, with its primitives declared and the kit's other headers inlined. */
function expandLibrary({ macros = {}, functions = [], source = '' }: KitLibrary): string {
  const text = (typeof source === 'string' ? source : source()).replace(/^#include <(.+)>$/gm, (_, header) =>
    KIT_LIBRARIES.filter(({ headers }) => headers.includes(header))
      .map(expandLibrary)
      .join('\n'),
  );
  const definitions = Object.entries(macros).map(([name, value]) => `#define ${name} ${value}`);
  return [...definitions, ...functions.map(({ signature }) => `${signature};`), text].join('\n');
}

it.each([
  ["the kit's libraries", KIT_LIBRARIES.filter(({ source }) => typeof source === 'string')],
  [
    'the blocks for parts',
    PART_BLOCK_CASES.map((blockCase) => ({ headers: [], source: buildPartCircuit(blockCase).program.generatedC })),
  ],
])('has avr-gcc accept the source of %s', async (_title, libraries) => {
  const primitives = KIT_LIBRARIES.filter(({ isImplicit }) => isImplicit).map(expandLibrary);
  const sources = libraries.map((library) => [...primitives, expandLibrary(library)].join('\n'));
  expect(await checkSketchSyntax(sources)).toBe('');
});
