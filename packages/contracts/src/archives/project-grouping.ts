import { findIncludedFile, isSketchFile, type SourceFile } from '@blinkbench/engine/validation';
import { hasEntryPoint, isExample, listIncludedNames, listMainFiles } from './sketch-import';

/** The files of one sketch or Wokwi project. */
export interface Project {
  /** The name of the picked file that represents the project in messages. */
  name: string;
  /** Source files, Wokwi diagrams as `.json` files, and any `wokwi.toml`. */
  files: readonly SourceFile[];
}

export function isDiagramFile({ name }: SourceFile): boolean {
  return /\.json$/i.test(name);
}

/** Whether the names differ only as `sketch (1).ino` and `diagram (1).json` do, or `lamp.ino` and `lamp.diagram.json`. */
export function areNamesPaired(first: SourceFile, second: SourceFile): boolean {
  const [firstKey, secondKey] = [first, second].map(({ name }) =>
    name.toLowerCase().replace(/\.\w+$|sketch|diagram|[ ._-]/g, ''),
  );
  return firstKey === secondKey;
}

function isLibrary({ files }: Project): boolean {
  const ownFiles = files.filter((file) => !isExample(file));
  return !ownFiles.some(isDiagramFile) && listMainFiles(ownFiles).length === 0;
}

/** Returns `sketch` with the headers that it includes, and the `.cpp` or `.c` file of each. */
function collectIncludes(sketch: SourceFile, files: readonly SourceFile[]): SourceFile[] {
  const collectedFiles = new Set([sketch]);
  for (const file of collectedFiles) {
    for (const name of listIncludedNames(file)) {
      for (const extension of ['$&', '.cpp', '.c']) {
        const includedFile = findIncludedFile(files, name.replace(/\.\w+$/, extension));
        if (includedFile) collectedFiles.add(includedFile);
      }
    }
  }
  return [...collectedFiles];
}

function splitUnarchivedFiles(files: readonly SourceFile[]): Project[] {
  const sketches = files.filter(isSketchFile);
  const diagrams = files.filter(isDiagramFile);
  if (sketches.filter(hasEntryPoint).length <= 1 && diagrams.length <= 1) {
    const origin = diagrams.at(0) ?? sketches.find(hasEntryPoint) ?? files.at(0);
    return origin ? [{ name: origin.name, files }] : [];
  }
  const projects = sketches.map((sketch) => {
    const pair = [...sketches, ...diagrams].filter((file) => areNamesPaired(file, sketch));
    const ownDiagrams = pair.length === 2 ? pair.filter(isDiagramFile) : [];
    return { name: sketch.name, files: [...collectIncludes(sketch, files), ...ownDiagrams] };
  });
  const otherFiles = files.filter((file) => !projects.some((project) => project.files.includes(file)));
  return [...projects, ...otherFiles.map((file) => ({ name: file.name, files: [file] }))];
}

/**
 * Sorts what was picked together into projects. Loose files are one project unless they hold several sketches or
 * diagrams. Each archive is one too, except a library that a loose sketch includes.
 */
export function groupProjects(unarchivedFiles: readonly SourceFile[], archives: readonly Project[]): Project[] {
  const usedLibraries = new Set<Project>();
  const projects = splitUnarchivedFiles(unarchivedFiles).map(({ name, files }) => {
    const includedNames = files.flatMap(listIncludedNames);
    const isIncluded = (file: SourceFile): boolean => includedNames.some((end) => `/${file.name}`.endsWith(`/${end}`));
    const libraries = archives.filter((archive) => isLibrary(archive) && archive.files.some(isIncluded));
    for (const library of libraries) usedLibraries.add(library);
    return { name, files: [...files, ...libraries.flatMap((library) => library.files)] };
  });
  return [...projects, ...archives.filter((archive) => !usedLibraries.has(archive))];
}
