import { generateSketch } from '@blinkbench/engine/blocks';
import { fromByteArray, toByteArray } from 'base64-js';
import crc32 from 'crc-32';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { circuitContentSchema, getCircuitContent, hasAllKeys, parseJson, type CircuitContent } from '../records';

const LINK_FORMAT_VERSION = 1;
const MAX_FRAGMENT_LENGTH = 32_000;
const MAX_INFLATED_BYTES = 1_000_000;
const CHECKSUM_LENGTH = 8;
/** A link inside a message, with the query that a messaging app may have added. */
const LINK_PATTERN = /\/shared\/?(?:\?[^#]*)?(?:#([\w.=%-]*)|$)/;

export type LinkFault = 'truncated' | 'damaged' | 'newer' | 'oversized';
export type CircuitLinkResult = { circuit: CircuitContent } | { fault: LinkFault };

function computeChecksum(payload: string): string {
  return (crc32.str(payload) >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

/** Returns `SITE/shared#VERSION.PAYLOAD.CHECKSUM`, or undefined if `circuit` exceeds the limits of `parseLinkFragment`. */
export function createCircuitLink(siteUrl: string, circuit: CircuitContent): string | undefined {
  // The receiver generates the C of a block program again.
  const program = circuit.program.blocks ? { ...circuit.program, generatedC: undefined } : circuit.program;
  const bytes = strToU8(JSON.stringify({ ...getCircuitContent(circuit), program }));
  if (bytes.length > MAX_INFLATED_BYTES) return undefined;
  const payload = fromByteArray(deflateSync(bytes, { level: 9 }))
    .replaceAll('+', '-')
    .replaceAll('/', '_');
  const fragment = [LINK_FORMAT_VERSION, payload, computeChecksum(payload)].join('.');
  return fragment.length > MAX_FRAGMENT_LENGTH ? undefined : `${siteUrl}/shared#${fragment}`;
}

/** Returns the fragment of the link in pasted `text`, whose lines a mail program may have wrapped. */
export function findLinkFragment(text: string): string | undefined {
  const match = LINK_PATTERN.exec(text.replace(/\s/g, ''));
  return match ? (match[1] ?? '') : undefined;
}

/** Returns at most one byte more than `MAX_INFLATED_BYTES`, and none if `payload` is invalid. */
function inflatePayload(payload: string): Uint8Array {
  try {
    return inflateSync(toByteArray(payload), { out: new Uint8Array(MAX_INFLATED_BYTES + 1) });
  } catch {
    return new Uint8Array();
  }
}

/** Ignores what follows the checksum, such as the full stop of a sentence. */
export function parseLinkFragment(fragment: string): CircuitLinkResult {
  const [version, payload = '', checksum = ''] = fragment.replace(/%3D/gi, '=').split('.', 3);
  if (Number(version) > LINK_FORMAT_VERSION) return { fault: 'newer' };
  if (payload.length > MAX_FRAGMENT_LENGTH) return { fault: 'oversized' };
  if (fragment !== '' && Number(version) !== LINK_FORMAT_VERSION) return { fault: 'damaged' };
  if (checksum.length < CHECKSUM_LENGTH) return { fault: 'truncated' };
  if (!checksum.startsWith(computeChecksum(payload))) return { fault: 'damaged' };

  const bytes = inflatePayload(payload);
  if (bytes.length > MAX_INFLATED_BYTES) return { fault: 'oversized' };
  const json = parseJson(strFromU8(bytes));
  if (typeof json !== 'object' || json === null || !('components' in json)) return { fault: 'damaged' };
  // The checksum shows that the sender wrote this, so what the schema refuses or drops comes from a newer app.
  const circuit = circuitContentSchema.safeParse(json).data;
  if (!circuit || !hasAllKeys(circuit, json)) return { fault: 'newer' };
  if (circuit.program.blocks) circuit.program.generatedC = generateSketch(circuit.program.blocks, circuit).source;
  return { circuit };
}
