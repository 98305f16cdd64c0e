import { createHash } from 'node:crypto';
import { crc32, deflateRawSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { getCircuitContent } from '../records';
import { RECORD_BUILDERS } from '../testing';
import { createCircuitLink, findLinkFragment, parseLinkFragment } from './circuit-link';

const SITE_URL = 'https://blinkbench.example.com';
const RECORD = RECORD_BUILDERS.circuits({
  title: '<b>Semáforo</b> 🚦',
  note: 'Paso 1\n¿Qué pasa?',
  program: { blocks: null, generatedC: '', source: 'void setup() {}\nvoid loop() {}\n' },
});
const CIRCUIT = getCircuitContent(RECORD);
const LINK = createCircuitLink(SITE_URL, RECORD);
const FRAGMENT = new URL(LINK).hash.slice(1);

/** Encodes the documented format with Node's zlib. */
function encodeFragment(text) {
  const payload = deflateRawSync(text).toString('base64').replaceAll('+', '-').replaceAll('/', '_');
  return `1.${payload}.${crc32(payload).toString(16).padStart(8, '0')}`;
}

const encodeCircuit = (changes) => encodeFragment(JSON.stringify({ ...CIRCUIT, ...changes }));
const createWithSource = (source) => createCircuitLink(SITE_URL, { ...CIRCUIT, program: { blocks: null, source } });

it('carries the content and the note in the fragment, without the id', () => {
  expect(LINK.split('#')[0]).toBe(`${SITE_URL}/shared`);
  expect(parseLinkFragment(FRAGMENT)).toEqual({ circuit: { ...CIRCUIT, note: RECORD.note } });
  expect(parseLinkFragment(encodeCircuit({}))).toEqual({ circuit: CIRCUIT });
});

it.each([
  ['a sentence', `Try this: ${LINK}. See you!`],
  ['brackets', `<${LINK}>`],
  ['wrapped lines', LINK.replace(/.{72}/g, '$&\r\n')],
  ['a tracking query', LINK.replace('#', '?utm_source=chat#')],
  ['escaped padding', LINK.replaceAll('=', '%3D')],
  ["the app's scheme", `blinkbench://shared#${FRAGMENT}`],
])('reads a pasted link with %s', (_, text) => {
  expect(parseLinkFragment(findLinkFragment(text))).toEqual({ circuit: CIRCUIT });
});

it('finds no fragment in another address', () => {
  expect(findLinkFragment(`${SITE_URL}/circuits/${RECORD.id}`)).toBeUndefined();
});

it('reports every prefix as truncated, and every changed character as damage', () => {
  for (let index = 0; index < FRAGMENT.length; index++) {
    expect(parseLinkFragment(FRAGMENT.slice(0, index))).toEqual({ fault: 'truncated' });
    if (FRAGMENT[index] === '.') continue;
    const changed = FRAGMENT.slice(0, index) + (FRAGMENT[index] === 'x' ? 'y' : 'x') + FRAGMENT.slice(index + 1);
    expect(parseLinkFragment(changed)).toEqual({ fault: 'damaged' });
  }
});

it.each([
  ['newer', 'a later version', '2.anything'],
  ['newer', 'an unknown field', encodeCircuit({ hologram: true })],
  ['newer', 'an unknown part', encodeCircuit({ components: [{ id: 'a', type: 'hologram', x: 0, y: 0 }], wires: [] })],
  ['damaged', 'text that is no circuit', encodeFragment('hello')],
  ['oversized', 'too many characters', `1.${'A'.repeat(40_000)}.00000000`],
  ['oversized', 'a payload that inflates to 5 MB', encodeFragment(' '.repeat(5_000_000))],
])('reports "%s" for %s', (fault, _, fragment) => {
  expect(parseLinkFragment(fragment)).toEqual({ fault });
});

it('creates no link that the receiver would refuse', () => {
  expect(createWithSource(createHash('shake256', { outputLength: 30_000 }).digest('hex'))).toBeUndefined();
  expect(createWithSource(' '.repeat(1_000_000))).toBeUndefined();
});

it("carries a sketch's other files and the scene", () => {
  const files = [{ name: 'src/pins.h', text: 'const int lamp = 9;\n' }];
  const circuit = { ...CIRCUIT, program: { ...CIRCUIT.program, files }, scene: { type: 'bedroom' } };
  expect(parseLinkFragment(findLinkFragment(createCircuitLink(SITE_URL, circuit)))).toEqual({ circuit });
});
