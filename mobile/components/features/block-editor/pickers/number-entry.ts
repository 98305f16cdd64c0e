import { MAX_NUMBER_MAGNITUDE } from '@blinkbench/engine/blocks';

export type NumberEntryResult = { value: number } | { error: 'invalid' | 'tooLarge' };

/**
 * Reads a typed number, with a point or a comma as its decimal mark. In English, commas that separate groups of three
 * digits are thousands separators. A point never is: the number pad and the blocks write decimals with it, as C does.
 */
export function parseNumberEntry(text: string, language: string): NumberEntryResult {
  const compactText = text.replace(/\s/g, '').replace('−', '-');
  const isGrouped = language === 'en' && /^[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(compactText);
  const numberText = isGrouped ? compactText.replace(/,/g, '') : compactText.replace(',', '.');
  if (!/^[-+]?(\d+\.?\d*|\.\d+)(e-\d+)?$/.test(numberText)) return { error: 'invalid' };
  // Adding 0 turns -0 into 0.
  const value = Number(numberText) + 0;
  return Math.abs(value) > MAX_NUMBER_MAGNITUDE ? { error: 'tooLarge' } : { value };
}

export interface NumberEntry {
  text: string;
  /** The part of `text` that the learner entered. The next digit follows it, and replaces the slot's earlier digits. */
  typedText: string;
}

export function createTypedEntry(text: string): NumberEntry {
  return { text, typedText: text };
}

/** Returns the entry after a key of the number pad. */
export function applyNumberKey({ text, typedText }: NumberEntry, key: string): NumberEntry {
  if (key === 'backspace') return createTypedEntry(text.slice(0, -1));
  if (key === 'sign') {
    const sign = text.startsWith('-') ? '' : '-';
    return { text: text.replace(/^-?/, sign), typedText: typedText.replace(/^-?/, sign) };
  }
  if (key !== 'point') return createTypedEntry(typedText.replace(/^(-?)0$/, '$1') + key);
  return createTypedEntry(/[.,]/.test(typedText) ? typedText : `${typedText}${/\d/.test(typedText) ? '' : '0'}.`);
}
