import { findIncludedFile, type SourceFile } from '@blinkbench/engine/validation';
import { INCLUDE_PATTERN, SKETCH_FILE_EXTENSION } from '../records';
import { createZip } from './zip';

/** The IDE compiles `.ino` files only beside the main one, and no directory other than `src`. */
function getExportedName(name: string): string {
  if (name.endsWith(SKETCH_FILE_EXTENSION)) return name.replaceAll('/', '_');
  return name.includes('/') && !name.startsWith('src/') ? `src/lib/${name}` : name;
}

function getRelativePath(fromName: string, toName: string): string {
  const directories = fromName.split('/').slice(0, -1);
  const segments = toName.split('/');
  while (directories.length > 0 && directories[0] === segments[0]) {
    directories.shift();
    segments.shift();
  }
  return '../'.repeat(directories.length) + segments.join('/');
}

/**
 * The IDE finds a sketch's own header only by a quoted, relative path, whereas the engine finds it as a library's too.
 */
function rewriteIncludes({ name, text }: SourceFile, files: readonly SourceFile[]): string {
  return text.replace(INCLUDE_PATTERN, (directive, includedName: string) => {
    const header = findIncludedFile(files, includedName, name);
    return header ? `#include "${getRelativePath(getExportedName(name), getExportedName(header.name))}"` : directive;
  });
}

/** Returns a zip of one directory with the name of its main file, which is how the Arduino IDE stores a sketch. */
export function createSketchZip(baseName: string, source: string, files: readonly SourceFile[]): Uint8Array {
  const mainName = baseName + SKETCH_FILE_EXTENSION;
  if (files.some(({ name }) => name.toLowerCase() === mainName.toLowerCase())) {
    return createSketchZip(`${baseName}_main`, source, files);
  }
  const allFiles = [{ name: mainName, text: source }, ...files];
  return createZip(
    allFiles.map((file) => ({ name: `${baseName}/${getExportedName(file.name)}`, text: rewriteIncludes(file, files) })),
  );
}
