import {
  checkZipSize,
  mergeFiles,
  readZipFiles,
  selectSketchFiles,
  type SketchSelection,
} from '@blinkbench/contracts/archives';
import {
  appendToTitle,
  checkCircuitFileSize,
  checkFileNames,
  checkSketchFileSize,
  getCircuitContent,
  parseCircuitFile,
  parseSketchFile,
  SOURCE_NAME_PATTERN,
  type CircuitContent,
} from '@blinkbench/contracts/records';
import type { SourceFile } from '@blinkbench/engine/c';
import { isBuiltInHeader } from '@blinkbench/engine/code-assist';
import type { Message } from '@blinkbench/engine/diagnostics';
import type { Program } from '@blinkbench/engine/simulation';
import type { PickedFile } from '@blinkbench/mobile/src/adapters/file-transfer';

// Notepad and messaging apps append .txt, and a repeated download is named "NAME.circuit (1).json".
const TEXT_SUFFIX_PATTERN = /\.txt$/i;
const CIRCUIT_NAME_PATTERN = /\.json(\.txt)?$/i;
const ZIP_NAME_PATTERN = /\.zip$/i;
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

function rejectFault({ name }: { name: string }, fault: Message | undefined): void {
  if (fault) throw new ImportError(name, fault);
}

async function readText(file: PickedFile, checkSize: (sizeBytes: number) => Message | undefined): Promise<string> {
  rejectFault(file, checkSize(file.sizeBytes));
  return new TextDecoder().decode(await file.readBytes());
}

/** A title is one line, and the server refuses a NUL in it. */
function createTitle(text: string, file: PickedFile): string {
  return appendToTitle(text.replace(CONTROL_CHARACTERS_PATTERN, ' ').trim() || file.name, '');
}

function hasCode({ name }: PickedFile): boolean {
  return ZIP_NAME_PATTERN.test(name) || SOURCE_NAME_PATTERN.test(name.replace(TEXT_SUFFIX_PATTERN, ''));
}

async function unpackFile(file: PickedFile): Promise<SourceFile[]> {
  if (!ZIP_NAME_PATTERN.test(file.name)) {
    return [{ name: file.name.replace(TEXT_SUFFIX_PATTERN, ''), text: await readText(file, checkSketchFileSize) }];
  }
  rejectFault(file, checkZipSize(file.sizeBytes));
  const result = readZipFiles(await file.readBytes(), SOURCE_NAME_PATTERN);
  if ('fault' in result) throw new ImportError(file.name, result.fault);
  return result.files;
}

/** Ignores the files without code, such as a README that was picked with the rest of its directory. */
async function readSelection(pickedFiles: readonly PickedFile[]): Promise<SketchSelection> {
  const codeFiles = pickedFiles.filter(hasCode);
  if (codeFiles.length === 0) {
    throw new ImportError(pickedFiles[0].name, { messageKey: 'fileTransfer:errors.notSketch' });
  }
  const selection = selectSketchFiles((await Promise.all(codeFiles.map(unpackFile))).flat(), isBuiltInHeader);
  if ('fault' in selection) throw new ImportError(codeFiles[0].name, selection.fault);
  return selection;
}

function parseSource({ name, text }: SourceFile): string {
  const result = parseSketchFile(text);
  if ('diagnostic' in result) throw new ImportError(name, result.diagnostic);
  return result.source;
}

function addFiles(program: Program, addedFiles: readonly SourceFile[], origin: PickedFile): Program {
  const parsedFiles = addedFiles.map((file) => ({ name: file.name, text: file.text.trim() && parseSource(file) }));
  const files = mergeFiles(program.files ?? [], parsedFiles);
  const length = files.reduce((sum, { text }) => sum + text.length, program.source?.length ?? 0);
  rejectFault(origin, checkFileNames(files.map(({ name }) => name)) ?? checkSketchFileSize(length));
  return files.length > 0 ? { ...program, files } : program;
}

/** Returns the sketch in `pickedFiles` on a bare board, titled after its main file. Rejects with `ImportError`. */
export async function readSketch(pickedFiles: readonly PickedFile[]): Promise<CircuitContent> {
  const [origin] = pickedFiles;
  const { main, files } = await readSelection(pickedFiles);
  if (!main) throw new ImportError(origin.name, { messageKey: 'fileTransfer:errors.onlyLibrary' });
  return {
    title: createTitle(main.name.replace(/^.*\/|\.\w+$/g, '').replaceAll('_', ' '), origin),
    components: [{ id: 'uno', type: 'uno', x: 0, y: 0, props: {} }],
    wires: [],
    program: addFiles({ blocks: null, generatedC: '', source: parseSource(main) }, files, origin),
  };
}

/** Returns the typed `program` with the tabs or the library in `pickedFiles`. Rejects with `ImportError`. */
export async function addPickedFiles(program: Program, pickedFiles: readonly PickedFile[]): Promise<Program> {
  const { supportFiles } = await readSelection(pickedFiles);
  if (supportFiles.length === 0) {
    throw new ImportError(pickedFiles[0].name, { messageKey: 'fileTransfer:errors.onlySketch' });
  }
  return addFiles(program, supportFiles, pickedFiles[0]);
}

/** Reads a sketch's files or one circuit file, according to their names. Rejects with `ImportError`. */
export async function readCircuitOrSketch(pickedFiles: readonly PickedFile[]): Promise<CircuitContent> {
  if (pickedFiles.some(hasCode)) return readSketch(pickedFiles);
  const [file, ...others] = pickedFiles.filter(({ name }) => CIRCUIT_NAME_PATTERN.test(name));
  if (!file) throw new ImportError(pickedFiles[0].name, { messageKey: 'fileTransfer:errors.unknownType' });
  if (others.length > 0) throw new ImportError(file.name, { messageKey: 'fileTransfer:errors.severalCircuits' });
  const result = parseCircuitFile(await readText(file, checkCircuitFileSize));
  if ('diagnostic' in result) throw new ImportError(file.name, result.diagnostic);
  return { ...getCircuitContent(result.circuit), title: createTitle(result.circuit.title, file) };
}
