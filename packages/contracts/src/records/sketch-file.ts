import { tokenizeLines } from '@blinkbench/engine/c/highlighting';
import type { Diagnostic, Message } from '@blinkbench/engine/diagnostics';
import { MAX_SOURCE_BYTES, MAX_SOURCE_KILOBYTES } from '@blinkbench/engine/validation';
import { checkDecodedText } from './decoded-text';

export const SKETCH_FILE_EXTENSION = '.ino';
/** Captures the name in each `#include`. */
export const INCLUDE_PATTERN = /^[ \t]*#[ \t]*include[ \t]*["<“]([^">”\n]+)[">”]/gm;

/** Returns why a file of `sizeBytes` is refused, so that it need not be read. */
export function checkSketchFileSize(sizeBytes: number): Message | undefined {
  if (sizeBytes <= MAX_SOURCE_BYTES) return undefined;
  return { messageKey: 'circuitFile:sketchTooLarge', params: { maxKilobytes: MAX_SOURCE_KILOBYTES } };
}

function removeComments(source: string): string {
  return tokenizeLines(source.split('\n'))
    .map((spans) => spans.map(({ kind, text }) => (kind === 'comment' ? '' : text)).join(''))
    .join('\n');
}

function checkSource(source: string): Message | undefined {
  if (source.trim() === '') return { messageKey: 'circuitFile:emptySketch' };
  // A character that was lost from a comment does not change the program, and the Arduino IDE accepts it too.
  return checkSketchFileSize(source.length) ?? (checkDecodedText(source) && checkDecodedText(removeComments(source)));
}

/** Returns the source of an `.ino` file, with LF line ends and no byte order mark. It may still fail to compile. */
export function parseSketchFile(text: string): { source: string } | { diagnostic: Diagnostic } {
  const source = text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const fault = checkSource(source);
  return fault ? { diagnostic: { ...fault, code: 'compile-error', severity: 'error' } } : { source };
}
