import { createSketchZip } from '@blinkbench/contracts/archives';
import {
  CIRCUIT_FILE_EXTENSION,
  serializeCircuitFile,
  SKETCH_FILE_EXTENSION,
  type CircuitContent,
} from '@blinkbench/contracts/records';
import { EMPTY_BLOCK_PROGRAM, generateSketch, translateHelperComments } from '@blinkbench/engine/blocks';
import { normalizeTypography, type SourceFile } from '@blinkbench/engine/c';
import type { OutputFile } from '@blinkbench/mobile/src/adapters/file-transfer';

const FALLBACK_BASE_NAME = 'sketch';
const MAX_BASE_NAME_LENGTH = 63;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns a name that the Arduino sketch specification allows, and with it every file system. */
export function convertTitleToBaseName(title: string): string {
  const unaccentedTitle = title.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '');
  const baseName = unaccentedTitle.match(/[A-Za-z0-9]+/g)?.join('_') ?? FALLBACK_BASE_NAME;
  if (WINDOWS_DEVICE_NAME_PATTERN.test(baseName)) return `${baseName}_${FALLBACK_BASE_NAME}`;
  return baseName.slice(0, MAX_BASE_NAME_LENGTH);
}

type KeyTranslator = (messageKey: string) => string;

/** Returns the typed sketch, or else the C of the blocks. */
export function getMainFile(circuit: CircuitContent, translateKey: KeyTranslator): SourceFile {
  const { source, blocks } = circuit.program;
  return {
    name: convertTitleToBaseName(circuit.title) + SKETCH_FILE_EXTENSION,
    text:
      typeof source === 'string'
        ? normalizeTypography(source)
        : translateHelperComments(generateSketch(blocks ?? EMPTY_BLOCK_PROGRAM, circuit).source, translateKey),
  };
}

export function createSketchOutput(circuit: CircuitContent, translateKey: KeyTranslator): OutputFile {
  const { name, text } = getMainFile(circuit, translateKey);
  const files = circuit.program.files?.map((file) => ({ ...file, text: normalizeTypography(file.text) })) ?? [];
  if (files.length > 0) {
    const baseName = convertTitleToBaseName(circuit.title);
    return { name: `${baseName}.zip`, mimeType: 'application/zip', content: createSketchZip(baseName, text, files) };
  }
  // With text/plain, Android appends .txt to the name.
  return { name, mimeType: 'application/octet-stream', content: text };
}

export function createCircuitOutput(circuit: CircuitContent): OutputFile {
  return {
    name: convertTitleToBaseName(circuit.title) + CIRCUIT_FILE_EXTENSION,
    mimeType: 'application/json',
    content: serializeCircuitFile(circuit),
  };
}

export function createPartsListOutput(title: string, assemblyText: string): OutputFile {
  return {
    name: `${convertTitleToBaseName(title)}.txt`,
    mimeType: 'text/plain',
    content: `${title}\n\n${assemblyText}\n`,
  };
}
