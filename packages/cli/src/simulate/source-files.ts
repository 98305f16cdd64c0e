import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, dirname, join, parse, posix, resolve, sep } from 'node:path';
import { INCLUDE_PATTERN, parseSketchFile, SOURCE_NAME_PATTERN } from '@blinkbench/contracts/records';
import type { SourceFile } from '@blinkbench/engine/c';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';

const SOURCE_DIRECTORY_PATTERN = /^(src|include|lib|sketch.*)$/;
const HEADER_SUFFIX_PATTERN = /\.(h|hpp)$/;

/** The file is missing, unreadable or of a kind that cannot be simulated. */
export class FileOpenError extends Error {}

export function readFileBytes(path: string): Uint8Array {
  try {
    return readFileSync(path);
  } catch (error) {
    throw new FileOpenError(`Cannot open ${path}: ${error instanceof Error ? error.message : error}`, { cause: error });
  }
}

export function readTextFile(path: string): string {
  // Unlike readFileSync's own decoding, TextDecoder drops a byte order mark.
  return new TextDecoder().decode(readFileBytes(path));
}

/** Reads a Wokwi diagram, and the source files beside it or in the directories of a PlatformIO project. */
export function readDiagramFiles(diagramPath: string): SourceFile[] {
  const diagram = { name: basename(diagramPath), text: readTextFile(diagramPath) };
  const directory = dirname(diagramPath);
  const sourceNames = readdirSync(directory, { withFileTypes: true })
    .flatMap((entry) =>
      entry.isDirectory() && SOURCE_DIRECTORY_PATTERN.test(entry.name)
        ? readdirSync(join(directory, entry.name), { recursive: true }).map((name) => `${entry.name}/${name}`)
        : entry.name,
    )
    .map((name) => name.replaceAll(sep, '/'))
    .filter((name) => SOURCE_NAME_PATTERN.test(name) && statSync(join(directory, name)).isFile());
  return [diagram, ...sourceNames.map((name) => ({ name, text: readTextFile(join(directory, name)) }))];
}

/** A directory with the name of its `.ino` file is one sketch, as in the Arduino IDE. Any other may hold many. */
function listSketchTabs(mainPath: string): string[] {
  const { dir, name, ext } = parse(resolve(mainPath));
  const isSketchDirectory = ext.toLowerCase() === '.ino' && basename(dir) === name;
  return isSketchDirectory ? readdirSync(dir).filter((tabName) => /\.(ino|cpp|c)$/.test(tabName)) : [];
}

/** Reads the program's main file, the headers beside it that it includes, and their `.cpp` or `.c` files. */
export function readSourceFiles(
  mainPath: string,
): { source: string; files: SourceFile[] } | { diagnostic: Diagnostic } {
  const mainName = basename(mainPath);
  const names = new Set([mainName, ...listSketchTabs(mainPath)]);
  const files: SourceFile[] = [];
  for (const name of names) {
    const path = join(dirname(mainPath), name);
    if (name !== mainName && !statSync(path, { throwIfNoEntry: false })?.isFile()) continue;
    const text = readTextFile(path);
    const result = name === mainName || text.trim() !== '' ? parseSketchFile(text) : { source: '' };
    if ('diagnostic' in result) {
      return { diagnostic: { ...result.diagnostic, file: name === mainName ? undefined : name } };
    }
    files.push({ name, text: result.source });
    for (const [, includedName] of result.source.matchAll(INCLUDE_PATTERN)) {
      names.add(posix.join(posix.dirname(name), includedName)).add(posix.normalize(includedName));
    }
    for (const suffix of ['.cpp', '.c']) names.add(name.replace(HEADER_SUFFIX_PATTERN, suffix));
  }
  return { source: files[0].text, files: files.slice(1) };
}
