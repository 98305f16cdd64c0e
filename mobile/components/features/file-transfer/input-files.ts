import {
  appendToTitle,
  checkCircuitFileSize,
  checkSketchFileSize,
  getCircuitContent,
  parseCircuitFile,
  parseSketchFile,
  type CircuitContent,
} from '@blinkbench/contracts/records';
import type { Message } from '@blinkbench/engine/diagnostics';
import type { PickedFile } from '@blinkbench/mobile/src/adapters/file-transfer';

// Notepad and messaging apps append .txt, and a repeated download is named "NAME.circuit (1).json".
const SKETCH_NAME_PATTERN = /\.(ino|pde)(\.txt)?$/i;
const CIRCUIT_NAME_PATTERN = /\.json(\.txt)?$/i;
const CONTROL_CHARACTERS_PATTERN = /[^ -\uffff]+/g;

/** The picked file cannot be imported. */
export class ImportError extends Error {
  override name = 'ImportError';

  constructor(
    readonly fileName: string,
    readonly reason: Message,
  ) {
    super(`Cannot import ${fileName}: ${reason.messageKey}`);
  }
}

function readWithinLimit(file: PickedFile, checkSize: (sizeBytes: number) => Message | undefined): Promise<string> {
  const sizeFault = checkSize(file.sizeBytes);
  if (sizeFault) throw new ImportError(file.name, sizeFault);
  return file.readText();
}

/** A title is one line, and the server refuses a NUL in it. */
function createTitle(text: string, file: PickedFile): string {
  return appendToTitle(text.replace(CONTROL_CHARACTERS_PATTERN, ' ').trim() || file.name, '');
}

/** Returns the sketch on a bare board, titled after its file. Rejects with `ImportError`. */
export async function readSketch(file: PickedFile): Promise<CircuitContent> {
  if (!SKETCH_NAME_PATTERN.test(file.name)) {
    throw new ImportError(file.name, { messageKey: 'fileTransfer:errors.notSketch' });
  }
  const result = parseSketchFile(await readWithinLimit(file, checkSketchFileSize));
  if ('diagnostic' in result) throw new ImportError(file.name, result.diagnostic);
  return {
    title: createTitle(file.name.replace(SKETCH_NAME_PATTERN, '').replaceAll('_', ' '), file),
    components: [{ id: 'uno', type: 'uno', x: 0, y: 0, props: {} }],
    wires: [],
    program: { blocks: null, generatedC: '', source: result.source },
  };
}

/** Reads a circuit file or a sketch, according to its name. Rejects with `ImportError`. */
export async function readCircuitOrSketch(file: PickedFile): Promise<CircuitContent> {
  if (SKETCH_NAME_PATTERN.test(file.name)) return readSketch(file);
  if (!CIRCUIT_NAME_PATTERN.test(file.name)) {
    throw new ImportError(file.name, { messageKey: 'fileTransfer:errors.unknownType' });
  }
  const result = parseCircuitFile(await readWithinLimit(file, checkCircuitFileSize));
  if ('diagnostic' in result) throw new ImportError(file.name, result.diagnostic);
  return { ...getCircuitContent(result.circuit), title: createTitle(result.circuit.title, file) };
}
