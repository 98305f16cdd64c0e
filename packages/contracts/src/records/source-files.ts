import type { Message } from '@blinkbench/engine/diagnostics';
import { MAX_FILE_COUNT } from '@blinkbench/engine/validation';
import { z } from 'zod';
import { createEngineIssue } from './engine-issue';

export const SOURCE_NAME_PATTERN = /\.(ino|pde|h|hh|hpp|tpp|ipp|inc|c|cc|cpp|cxx)$/i;

const MAX_NAME_LENGTH = 120;
/** A path segment that is empty, hidden or a parent, or that Windows refuses. */
const INVALID_SEGMENT_PATTERN = /^$|^[. ]|[. ]$|[\\:*?"<>|]|[^ -\uffff]|^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns why a program cannot have files with `names` beside its main file. */
export function checkFileNames(names: readonly string[]): Message | undefined {
  if (names.length >= MAX_FILE_COUNT) return { messageKey: 'syntax:tooManyFiles', params: { limit: MAX_FILE_COUNT } };
  // Windows and macOS ignore the case of a name.
  const lowerCaseNames = names.map((name) => name.toLowerCase());
  for (const [index, name] of names.entries()) {
    const params = { name: name.slice(0, MAX_NAME_LENGTH), maxLength: MAX_NAME_LENGTH };
    if (name.length > MAX_NAME_LENGTH || name.split('/').some((segment) => INVALID_SEGMENT_PATTERN.test(segment))) {
      return { messageKey: 'circuitFile:invalidFileName', params };
    }
    if (!SOURCE_NAME_PATTERN.test(name)) return { messageKey: 'circuitFile:unknownFileExtension', params };
    if (lowerCaseNames.indexOf(lowerCaseNames[index]) < index) {
      return { messageKey: 'circuitFile:duplicateFileName', params };
    }
  }
  return undefined;
}

/** As for `source`, the compiler limits the size of the texts, so that a program past the limit can still be saved. */
export const sourceFilesSchema = z
  .array(z.object({ name: z.string(), text: z.string() }))
  .superRefine((files, context) => {
    const fault = checkFileNames(files.map(({ name }) => name));
    if (fault) context.addIssue(createEngineIssue(fault));
  })
  .readonly();
