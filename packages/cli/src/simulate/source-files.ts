import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, dirname, join, parse, posix, resolve } from 'node:path';
import { INCLUDE_PATTERN, parseSketchFile } from '@blinkbench/contracts/records';
import type { SourceFile } from '@blinkbench/engine/c';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';

const HEADER_SUFFIX_PATTERN = /\.(h|hpp)$/;

/** The file is missing, unreadable or of a kind that cannot be simulated. */
export class FileOpenError extends Error {}

export function readTextFile(path: string): string {
  try {
    // Unlike readFileSync's own decoding, TextDecoder drops a byte order mark.
    return new TextDecoder().decode(readFileSync(path));
  } catch (error) {
    throw new FileOpenError(`Cannot open ${path}: ${error instanceof Error ? error.message : error}`, { cause: error });
  }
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
