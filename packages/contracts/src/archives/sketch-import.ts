import type { Message } from '@blinkbench/engine/diagnostics';
import { findIncludedFile, isSketchFile, type SourceFile } from '@blinkbench/engine/validation';
import { INCLUDE_PATTERN } from '../records';

/** What a set of imported files holds. */
export interface SketchSelection {
  /** The main file, with its path. For a library, it is the first example, if there is one. */
  main?: SourceFile;
  /** The other files, named relative to `main`. */
  files: SourceFile[];
  /** What another sketch can use: all but an example, and a main file that has an entry point. */
  supportFiles: SourceFile[];
}

const EXAMPLE_PATH_PATTERN = /(^|\/)examples?\//i;
const UNCOMPILED_PATH_PATTERN = /(^|\/)(examples?|extras|tests?|docs?|build)\//i;
const LIBRARY_ROOT_PATTERN = /^(.*\/)?src\/|^(.*\/)?(libraries|lib)\/[^/]+\//;
const ENTRY_POINT_PATTERN = /\bvoid\s+setup\s*\(|\bint\s+main\s*\(/;
const MAX_LISTED_NAME_COUNT = 3;

/** Includes the final slash, and is empty at the top level. */
export function getDirectory({ name }: SourceFile): string {
  return name.slice(0, name.lastIndexOf('/') + 1);
}

function getParentDirectory(directory: string): string {
  return directory.replace(/[^/]*\/$/, '');
}

function listFilesUnder(directory: string, files: readonly SourceFile[]): SourceFile[] {
  return files
    .filter(({ name }) => name.startsWith(directory))
    .map(({ name, text }) => ({ name: name.slice(directory.length), text }));
}

export function isExample({ name }: SourceFile): boolean {
  return EXAMPLE_PATH_PATTERN.test(name);
}

export function hasEntryPoint({ text }: SourceFile): boolean {
  return ENTRY_POINT_PATTERN.test(text);
}

/** Returns the main file of each directory that has a sketch. A PlatformIO project has a `.cpp` file in its place. */
export function listMainFiles(files: readonly SourceFile[]): SourceFile[] {
  const sketches = files.filter(isSketchFile);
  if (sketches.length === 0) return files.filter(({ name }) => /\.c(pp)?$/.test(name)).filter(hasEntryPoint);
  return [...new Set(sketches.map(getDirectory))].map((directory) => {
    const tabs = sketches.filter((file) => getDirectory(file) === directory);
    return tabs.find(({ name }) => /(^|\/)([^/]+)\/\2\.\w+$/.test(name)) ?? tabs.find(hasEntryPoint) ?? tabs[0];
  });
}

/** Returns the files of each library, named relative to the directory of its headers. */
function groupLibraries(files: readonly SourceFile[]): SourceFile[][] {
  const roots = [...new Set(files.map((file) => LIBRARY_ROOT_PATTERN.exec(file.name)?.[0] ?? getDirectory(file)))];
  return roots
    .filter((root) => !roots.some((other) => other !== root && root.startsWith(other)))
    .map((root) => listFilesUnder(root, files));
}

export function listIncludedNames({ text }: SourceFile): string[] {
  return Array.from(text.matchAll(INCLUDE_PATTERN), ([, name]) => name);
}

/**
 * Finds the one sketch in `allFiles`, which have their paths in an archive or were picked together. It takes the files
 * that the Arduino IDE compiles with it, and each other library that it includes, unless `isBuiltInHeader` has that.
 */
export function selectSketchFiles(
  allFiles: readonly SourceFile[],
  isBuiltInHeader: (name: string) => boolean,
): SketchSelection | { fault: Message } {
  const sortedFiles = [...allFiles].sort((left, right) => (left.name < right.name ? -1 : 1));
  // A directory that holds every file may have any name, such as "test".
  let root = sortedFiles.length > 0 ? getDirectory(sortedFiles[0]) : '';
  while (listFilesUnder(root, sortedFiles).length < sortedFiles.length) root = getParentDirectory(root);
  const compiledFiles = sortedFiles.filter(({ name }) => !UNCOMPILED_PATH_PATTERN.test(name.slice(root.length)));
  const mainFiles = listMainFiles(compiledFiles);
  if (mainFiles.length > 1) {
    const names = mainFiles.slice(0, MAX_LISTED_NAME_COUNT).map((file) => file.name.slice(getDirectory(file).length));
    return {
      fault: {
        messageKey: 'circuitFile:severalSketches',
        params: { total: mainFiles.length, names: names.join(', ') },
      },
    };
  }
  const main = mainFiles.at(0) ?? listMainFiles(sortedFiles.filter(isExample)).at(0);
  const directory = main && getDirectory(main);
  const isInSketch = ({ name }: SourceFile): boolean =>
    directory !== undefined && name.startsWith(directory) && /^(src\/.*|[^/]*)$/.test(name.slice(directory.length));
  const files = listFilesUnder(
    directory ?? '',
    sortedFiles.filter((file) => file !== main && isInSketch(file)),
  );
  const libraries = groupLibraries(compiledFiles.filter((file) => !isInSketch(file)));
  if (mainFiles.length === 0) {
    const libraryFiles = libraries.flat();
    if (libraryFiles.length === 0) return { fault: { messageKey: 'circuitFile:noSourceFiles' } };
    return { main, files: mergeFiles(libraryFiles, files), supportFiles: libraryFiles };
  }

  const selectedFiles = [mainFiles[0], ...files];
  for (const file of selectedFiles) {
    for (const name of listIncludedNames(file)) {
      if (findIncludedFile(selectedFiles, name, file.name) || isBuiltInHeader(name)) continue;
      const findHeader = (root: string): SourceFile | undefined =>
        findIncludedFile(listFilesUnder(root, sortedFiles), name, file.name);
      const ownHeader =
        findHeader(directory ?? '') ??
        (name.startsWith('../') ? findHeader(getParentDirectory(directory ?? '')) : undefined);
      selectedFiles.push(
        ...(libraries.find((library) => findIncludedFile(library, name)) ?? (ownHeader ? [ownHeader] : [])),
      );
    }
  }
  const otherFiles = selectedFiles.slice(1);
  const mainAsTab = listFilesUnder(directory ?? '', mainFiles).filter((file) => !hasEntryPoint(file));
  return { main, files: otherFiles, supportFiles: [...mainAsTab, ...otherFiles] };
}

/** An added file replaces the one with its name. */
export function mergeFiles(files: readonly SourceFile[], addedFiles: readonly SourceFile[]): SourceFile[] {
  return [...new Map([...files, ...addedFiles].map((file) => [file.name.toLowerCase(), file])).values()];
}
