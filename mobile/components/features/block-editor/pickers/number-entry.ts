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

/** Returns `text` after a key of the number pad. While `isPristine`, a digit starts a new number. */
export function applyNumberKey(text: string, key: string, isPristine: boolean): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === 'sign') return text.startsWith('-') ? text.slice(1) : `-${text}`;
  const keptText = isPristine ? '' : text;
  if (key !== 'point') return keptText.replace(/^(-?)0$/, '$1') + key;
  return /[.,]/.test(keptText) ? keptText : `${keptText}${/\d/.test(keptText) ? '' : '0'}.`;
}
