import { isBuiltInHeader } from '@blinkbench/engine/code-assist';
import type { Diagnostic, MessageParams } from '@blinkbench/engine/diagnostics';
import type { Program } from '@blinkbench/engine/simulation';
import { isSketchFile, type SourceFile } from '@blinkbench/engine/validation';
import { convertDiagram, type Conversion } from '@blinkbench/engine/wokwi';
import {
  checkFileNames,
  checkSketchFileSize,
  MAX_NOTE_LENGTH,
  parseSketchFile,
  SOURCE_NAME_PATTERN,
  type CircuitContent,
} from '../records';
import { ImportError, rejectFault } from './import-error';
import { areNamesPaired, isDiagramFile, type Project } from './project-grouping';
import {
  getDirectory,
  hasEntryPoint,
  isExample,
  listMainFiles,
  mergeFiles,
  selectSketchFiles,
  type SketchSelection,
} from './sketch-import';
import { DIAGRAM_NAME_PATTERN, parseWokwiDiagram } from './wokwi-diagram';
import { readZipFiles } from './zip';

const PROJECT_FILE_PATTERN = new RegExp(
  `${SOURCE_NAME_PATTERN.source}|${DIAGRAM_NAME_PATTERN.source}|wokwi\\.toml$`,
  'i',
);
/** Captures the sketch in a path of `wokwi.toml`, such as `build/lamp.ino.hex`. */
const FIRMWARE_NAME_PATTERN = /[/\\"']([^/\\"']+\.ino)\.(hex|elf)/;
/** The directories that PlatformIO builds. */
const PLATFORM_IO_PATH_PATTERN = /^(src|include|lib)\//;

export interface ImportedProject {
  circuit: Omit<CircuitContent, 'title'>;
  /** The path of the sketch's main file. */
  mainName?: string;
  /** Only a Wokwi project has it. */
  findRepair?: Conversion['findRepair'];
  /** What was omitted or changed. */
  notices: Diagnostic[];
}

function isSourceFile({ name }: SourceFile): boolean {
  return SOURCE_NAME_PATTERN.test(name);
}

// Each function below throws `ImportError` for a fault of its input.

export function unpackProject(name: string, zipBytes: Uint8Array): Project {
  const result = readZipFiles(zipBytes, PROJECT_FILE_PATTERN);
  if ('fault' in result) throw new ImportError(name, result.fault);
  return { name, files: result.files };
}

function selectSketch({ name, files }: Project): SketchSelection {
  const selection = selectSketchFiles(files.filter(isSourceFile), isBuiltInHeader);
  if ('fault' in selection) throw new ImportError(name, selection.fault);
  return selection;
}

function parseSource({ name, text }: SourceFile, project: Project): string {
  const result = parseSketchFile(text);
  if ('source' in result) return result.source;
  throw new ImportError(/\.zip$/i.test(project.name) ? `${project.name}/${name}` : name, result.diagnostic);
}

function addFiles(program: Program, addedFiles: readonly SourceFile[], project: Project): Program {
  const parsedFiles = addedFiles.map((file) => ({ ...file, text: file.text.trim() && parseSource(file, project) }));
  const files = mergeFiles(program.files ?? [], parsedFiles);
  const length = files.reduce((sum, { text }) => sum + text.length, program.source?.length ?? 0);
  rejectFault(project, checkFileNames(files.map(({ name }) => name)) ?? checkSketchFileSize(length));
  return files.length > 0 ? { ...program, files } : program;
}

/** Returns the typed `program` with the tabs or the library in `project`. */
export function addSupportFiles(program: Program, project: Project): Program {
  const { supportFiles } = selectSketch(project);
  if (supportFiles.length === 0) throw new ImportError(project.name, { messageKey: 'circuitFile:onlySketch' });
  return addFiles(program, supportFiles, project);
}

/** Reads the sketch of `project`, and ignores any diagram. */
export function importSketch(project: Project): { program: Program; mainName: string } {
  const { main, files } = selectSketch(project);
  if (!main) throw new ImportError(project.name, { messageKey: 'circuitFile:onlyLibrary' });
  const program = addFiles({ blocks: null, generatedC: '', source: parseSource(main, project) }, files, project);
  return { program, mainName: main.name };
}

/** Returns the diagram that is nearest to the root. One beside a library's example is not the project's. */
function findDiagram({ name, files }: Project): SourceFile | undefined {
  const getDepth = (file: SourceFile): number => file.name.split('/').length;
  const diagrams = files.filter((file) => isDiagramFile(file) && (!isExample(file) || files.every(isExample)));
  const nearest = diagrams.filter((file) => diagrams.every((other) => getDepth(other) >= getDepth(file)));
  if (nearest.length <= 1) return nearest.at(0);
  throw new ImportError(name, { messageKey: 'circuitFile:wokwi.severalProjects', params: { total: nearest.length } });
}

function createSketchNotice(cause: string, params?: MessageParams): Diagnostic {
  return { code: 'compile-warning', severity: 'info', messageKey: `circuitFile:wokwi.${cause}`, params };
}

/** Reads the sketch that Wokwi runs on the diagram, and adds to `notices` if there is none or more than one. */
function importWokwiSketch(
  { name, files }: Project,
  diagramFile: SourceFile,
  notices: Diagnostic[],
): { program: Program; mainName?: string } {
  // A custom chip's source is not compiled for the board. A project of `.cpp` files keeps an empty `sketch.ino`.
  const sourceFiles = files
    .filter(isSourceFile)
    .filter((file) => !/\.chip\.\w+$/i.test(file.name) && !(isSketchFile(file) && file.text.trim() === ''));
  const directory = getDirectory(diagramFile);
  const nearbyFiles = sourceFiles.filter((file) => file.name.startsWith(directory));
  const configText = files.find((file) => file.name === `${directory}wokwi.toml`)?.text ?? '';
  const platformIoFiles = nearbyFiles.filter(
    (file) => configText.includes('.pio') && PLATFORM_IO_PATH_PATTERN.test(file.name.slice(directory.length)),
  );
  const ownFiles = [platformIoFiles, nearbyFiles].find((group) => listMainFiles(group).length > 0) ?? sourceFiles;
  if (listMainFiles(ownFiles).length === 0) {
    notices.push(createSketchNotice('noSketch'));
    return { program: { blocks: null, generatedC: '' } };
  }
  const builtName = FIRMWARE_NAME_PATTERN.exec(configText)?.[1];
  const sketches = [...new Set([...listMainFiles(ownFiles), ...ownFiles.filter(isSketchFile)])].filter(hasEntryPoint);
  const main =
    sketches.find((file) => file.name === `${getDirectory(file)}${builtName}`) ??
    sketches.find((file) => areNamesPaired(file, diagramFile)) ??
    sketches.find((file) => getDirectory(file) === directory);
  const otherSketches = main ? sketches.filter((file) => file !== main) : [];
  if (otherSketches.length > 0) {
    notices.push(createSketchNotice('otherSketches', { names: otherSketches.map((file) => file.name).join(', ') }));
  }
  return importSketch({ name, files: ownFiles.filter((file) => !otherSketches.includes(file)) });
}

function importWokwiProject(project: Project, diagramFile: SourceFile): ImportedProject {
  const { name } = project;
  const diagram = parseWokwiDiagram(diagramFile.text, name);
  const conversion = convertDiagram(diagram);
  if (!conversion.ok) throw new ImportError(name, conversion.refusal);
  const { schematic, notices, findRepair } = conversion;
  const texts = diagram.parts.flatMap(({ type, attrs }) => (type === 'wokwi-text' && attrs.text) || []);
  const note = [...texts.join('\n')].slice(0, MAX_NOTE_LENGTH).join('');
  const { program, mainName } = importWokwiSketch(project, diagramFile, notices);
  return { circuit: { ...schematic, ...(note && { note }), program }, mainName, findRepair, notices };
}

/** Reads a Wokwi project, or a sketch on a bare board. */
export function importProject(project: Project): ImportedProject {
  const diagramFile = findDiagram(project);
  if (diagramFile) return importWokwiProject(project, diagramFile);
  const { program, mainName } = importSketch(project);
  const components: CircuitContent['components'] = [{ id: 'uno', type: 'uno', x: 0, y: 0, props: {} }];
  return { circuit: { components, wires: [], program }, mainName, notices: [] };
}
