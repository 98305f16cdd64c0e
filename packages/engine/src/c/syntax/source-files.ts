import { MAX_FILE_COUNT, MAX_SOURCE_BYTES } from './limits';

/** A file of a program other than its main one. `name` is relative to the main file, such as `src/Motor.h`. */
export interface SourceFile {
  name: string;
  text: string;
}

/** A 1-based line as users see it. The main file has no `file`. */
export interface FileLine {
  file?: string;
  line: number;
}

// Inside the compiler and the machine, a `line` also encodes its file: each file has its own range of numbers. The main
// file has the first range, the program's other files the next ones, and the libraries' sources the rest.
const LINES_PER_FILE = 2 * MAX_SOURCE_BYTES;
export const FIRST_LIBRARY_FILE_INDEX = MAX_FILE_COUNT;

export function getFirstLine(fileIndex: number): number {
  return fileIndex * LINES_PER_FILE + 1;
}

/** Returns 0 for the main file, and `index + 1` for `files[index]`. */
export function getFileIndex(line: number): number {
  return Math.floor(line / LINES_PER_FILE);
}

export function getLineInFile(line: number): number {
  return line % LINES_PER_FILE;
}

export function isLibraryLine(line: number): boolean {
  return line > FIRST_LIBRARY_FILE_INDEX * LINES_PER_FILE;
}

export function decodeLine(files: readonly SourceFile[], line: number): FileLine {
  return line < LINES_PER_FILE ? { line } : { file: files[getFileIndex(line) - 1].name, line: getLineInFile(line) };
}

/** Finds `name` beside `includingName`, then beside the main file, and then in any directory, as a library's header. */
export function findIncludedFile(
  files: readonly SourceFile[],
  name: string,
  includingName = '',
): SourceFile | undefined {
  const segments = includingName.split('/').slice(0, -1);
  for (const segment of name.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.') segments.push(segment);
  }
  const path = segments.join('/');
  return (
    files.find((file) => file.name === path) ??
    files.find((file) => file.name === name) ??
    files.find((file) => file.name.endsWith(`/${name}`))
  );
}

export function isSketchFile({ name }: SourceFile): boolean {
  return /\.(ino|pde)$/i.test(name);
}
