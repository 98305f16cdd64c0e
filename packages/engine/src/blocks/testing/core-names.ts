import { getLibraryIndex } from '../../c/check/names/library-index';
import { PROFILES } from '../../c/types';
import { SKETCH_LIBRARIES } from '../../simulation/library';
import { type BlockProgram, MAX_NAME_LENGTH, MAX_VARIABLE_COUNT } from '../block-program';
import { parseBlockNotation } from '../notation/parse-notation';

/** Returns every macro, type, constant, function, object and register that the engine defines for a sketch. */
export function listCoreNames(): string[] {
  const index = getLibraryIndex(SKETCH_LIBRARIES, PROFILES.sketch);
  const libraries = index.getVisibleLibraries(
    SKETCH_LIBRARIES.flatMap(({ headers }) => headers),
    true,
  );
  return [...index.entries.keys(), ...[...libraries].flatMap((library) => index.listMacroNames(library))];
}

/** Returns programs that include Servo.h and together set and print a variable of each of `names`. */
export function createProgramsWithVariables(names: readonly string[]): BlockProgram[] {
  // Names that differ only in case or underscores go to different programs, where neither gets a numeric suffix.
  const batches: Map<string, string>[] = [];
  for (const name of new Set(names.filter(({ length }) => length <= MAX_NAME_LENGTH))) {
    const key = name.toLowerCase().replaceAll('_', '');
    const batch = batches.find((candidate) => candidate.size < MAX_VARIABLE_COUNT && !candidate.has(key));
    if (batch) batch.set(key, name);
    else batches.push(new Map([[key, name]]));
  }
  return batches.map((batch) => {
    const lines = [...batch.values()].flatMap((name) => [`  set \`${name}\` = 1`, `  print(\`${name}\`)`]);
    return parseBlockNotation(['setup:', '  servoWrite(9, 90)', ...lines].join('\n'));
  });
}
