import { getPartDefinition, type PartType } from '@blinkbench/engine/circuit';
import type { TFunction } from 'i18next';

interface PinGuideEntry {
  pinNames: string[];
  text: string;
}

/**
 * Explains each pin of `type`, with one entry for the pins that share a text. The part's own texts are keyed by lists of
 * pin names, and any other pin gets the text of its role.
 */
export function listPinGuide(type: PartType, t: TFunction): PinGuideEntry[] {
  if (type === 'breadboard') return [];
  const ownTexts = Object.entries(t(`parts:types.${type}.pins`, { returnObjects: true, defaultValue: {} }));
  const pinNamesByText = new Map<string, string[]>();
  for (const [pinName, { role }] of Object.entries(getPartDefinition(type).pins)) {
    const [ownNames, ownText] = ownTexts.find(([names]) => names.split(' ').includes(pinName)) ?? [];
    const text = String(ownText ?? t(`parts:pinRoles.${role}`));
    pinNamesByText.set(text, ownNames?.split(' ') ?? [...(pinNamesByText.get(text) ?? []), pinName]);
  }
  return Array.from(pinNamesByText, ([text, pinNames]) => ({ pinNames, text }));
}
