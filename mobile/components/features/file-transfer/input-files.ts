import {
  addSupportFiles,
  checkZipSize,
  groupProjects,
  ImportError,
  importProject,
  importSketch,
  isWokwiDiagram,
  rejectFault,
  unpackProject,
  type Project,
} from '@blinkbench/contracts/archives';
import {
  appendToTitle,
  checkCircuitFileSize,
  checkSketchFileSize,
  getCircuitContent,
  parseCircuitFile,
  SOURCE_NAME_PATTERN,
  type CircuitContent,
} from '@blinkbench/contracts/records';
import type { SourceFile } from '@blinkbench/engine/c';
import type { Message } from '@blinkbench/engine/diagnostics';
import type { Program } from '@blinkbench/engine/simulation';
import type { SchematicRepair } from '@blinkbench/engine/wokwi';
import type { PickedFile } from '@blinkbench/mobile/src/adapters/file-transfer';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';

// Notepad and messaging apps append .txt, and a repeated download is named "NAME.circuit (1).json".
const TEXT_SUFFIX_PATTERN = /\.txt$/i;
const JSON_NAME_PATTERN = /\.json(\.txt)?$/i;
const ZIP_NAME_PATTERN = /\.zip$/i;
/** Files that lie beside a sketch, and hold nothing to import. */
const AUXILIARY_NAME_PATTERN =
  /^\.|^(readme|licen[cs]e)(\.\w+)?$|^(wokwi(-project)?|librar(y|ies)|keywords)\.(txt|toml|properties)$/i;

export interface ImportedCircuit {
  fileName: string;
  content: CircuitContent;
  isFromWokwi: boolean;
  /** What was omitted or changed. */
  notices: readonly Message[];
  repair?: SchematicRepair;
}

function hasCode({ name }: PickedFile): boolean {
  return ZIP_NAME_PATTERN.test(name) || SOURCE_NAME_PATTERN.test(name.replace(TEXT_SUFFIX_PATTERN, ''));
}

async function readTextFile(file: PickedFile): Promise<SourceFile> {
  rejectFault(file, (hasCode(file) ? checkSketchFileSize : checkCircuitFileSize)(file.sizeBytes));
  return { name: file.name.replace(TEXT_SUFFIX_PATTERN, ''), text: new TextDecoder().decode(await file.readBytes()) };
}

async function unpackFile(file: PickedFile): Promise<Project> {
  if (!ZIP_NAME_PATTERN.test(file.name)) return { name: file.name, files: [await readTextFile(file)] };
  rejectFault(file, checkZipSize(file.sizeBytes));
  return unpackProject(file.name, await file.readBytes());
}

/** Ignores the files without code, such as a README that was picked with the rest of its directory. */
async function readAsOneProject(pickedFiles: readonly PickedFile[]): Promise<Project> {
  const projects = await Promise.all(pickedFiles.filter(hasCode).map(unpackFile));
  if (projects.length === 0) {
    throw new ImportError(pickedFiles[0].name, { messageKey: 'fileTransfer:errors.notSketch' });
  }
  return { name: projects[0].name, files: projects.flatMap(({ files }) => files) };
}

/** Returns the one sketch in `pickedFiles`. Rejects with `ImportError`. */
export async function readSketch(pickedFiles: readonly PickedFile[]): Promise<{ program: Program }> {
  return importSketch(await readAsOneProject(pickedFiles));
}

/** Returns the typed `program` with the tabs or the library in `pickedFiles`. Rejects with `ImportError`. */
export async function addPickedFiles(program: Program, pickedFiles: readonly PickedFile[]): Promise<Program> {
  return addSupportFiles(program, await readAsOneProject(pickedFiles));
}

/** A title is one line, and the server refuses a NUL in it. */
function createTitle(text: string, fileName: string): string {
  return appendToTitle(text.replace(/[^ -\uffff]+/g, ' ').trim() || fileName, '');
}

function createTitleFromPath(path: string, fileName = path): string {
  return createTitle(path.replace(/^.*\/|\.(circuit|diagram)\b|\.\w+$/gi, '').replaceAll('_', ' '), fileName);
}

function importCircuitFile({ name, text }: SourceFile): ImportedCircuit {
  const result = parseCircuitFile(text);
  if ('diagnostic' in result) throw new ImportError(name, result.diagnostic);
  const content = { ...getCircuitContent(result.circuit), title: createTitle(result.circuit.title, name) };
  return { fileName: name, content, isFromWokwi: false, notices: [] };
}

async function convertProject(project: Project): Promise<ImportedCircuit> {
  const fileName = project.name;
  const { circuit, mainName = fileName, findRepair, notices } = importProject(project);
  const isFromWokwi = findRepair !== undefined;
  // Wokwi names the zip after the project, and every sketch "sketch.ino".
  const title = createTitleFromPath(isFromWokwi && ZIP_NAME_PATTERN.test(fileName) ? fileName : mainName, fileName);
  const repair = isFromWokwi
    ? await new Promise<SchematicRepair | undefined>((resolve) => scheduleTask(findRepair(), resolve))
    : undefined;
  return { fileName, content: { title, ...circuit }, isFromWokwi, notices, repair };
}

/** Copies of one starter circuit differ only in the names of their files. */
function distinguishTitles(circuits: readonly ImportedCircuit[]): ImportedCircuit[] {
  return circuits.map((circuit) => {
    const { content, fileName } = circuit;
    const isShared = circuits.some((other) => other !== circuit && other.content.title === content.title);
    return isShared ? { ...circuit, content: { ...content, title: createTitleFromPath(fileName) } } : circuit;
  });
}

/** Reads every circuit file, sketch and Wokwi project in `pickedFiles`. A failure affects no other. */
export async function readCircuits(
  pickedFiles: readonly PickedFile[],
): Promise<{ circuits: ImportedCircuit[]; failures: ImportError[] }> {
  const circuits: ImportedCircuit[] = [];
  const failures: ImportError[] = [];
  const unarchivedFiles: SourceFile[] = [];
  const archives: Project[] = [];
  const isSupported = (file: PickedFile): boolean => hasCode(file) || JSON_NAME_PATTERN.test(file.name);

  async function classifyFile(file: PickedFile): Promise<void> {
    if (ZIP_NAME_PATTERN.test(file.name)) {
      archives.push(await unpackFile(file));
    } else if (isSupported(file)) {
      const textFile = await readTextFile(file);
      if (hasCode(file) || isWokwiDiagram(textFile)) unarchivedFiles.push(textFile);
      else circuits.push(importCircuitFile(textFile));
    } else if (!AUXILIARY_NAME_PATTERN.test(file.name) || !pickedFiles.some(isSupported)) {
      throw new ImportError(file.name, { messageKey: 'fileTransfer:errors.unknownType' });
    }
  }

  function recordFailure(fileName: string, error: unknown): void {
    const reason = { messageKey: 'fileTransfer:errors.importMessage' };
    failures.push(error instanceof ImportError ? error : new ImportError(fileName, reason));
  }

  for (const file of pickedFiles) await classifyFile(file).catch((error: unknown) => recordFailure(file.name, error));
  for (const project of groupProjects(unarchivedFiles, archives)) {
    try {
      circuits.push(await convertProject(project));
    } catch (error) {
      recordFailure(project.name, error);
    }
  }
  return { circuits: distinguishTitles(circuits), failures };
}
