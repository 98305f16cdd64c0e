import type { Message } from '@blinkbench/engine/diagnostics';

/** A UTF-8 decoder puts this in place of each invalid byte. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

/** Returns why `text` did not come from a UTF-8 text file. */
export function checkDecodedText(text: string): Message | undefined {
  if (text.includes('\0')) return { messageKey: 'circuitFile:notText' };
  const index = text.indexOf(REPLACEMENT_CHARACTER);
  if (index < 0) return undefined;
  return { messageKey: 'circuitFile:invalidCharacter', params: { line: text.slice(0, index).split('\n').length } };
}
