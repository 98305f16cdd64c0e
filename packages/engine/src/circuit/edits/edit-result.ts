import type { Refusal } from '../circuit-message';
import type { Schematic } from '../schematic';

/** `createdId` is the id of the component or wire that the edit added. */
export type EditResult = { ok: true; schematic: Schematic; createdId?: string } | Refusal;

/** Returns `prefix` followed by the lowest positive integer that no item uses. */
export function createUniqueId(prefix: string, items: readonly { id: string }[]): string {
  const usedIds = new Set(items.map((item) => item.id));
  let suffix = 1;
  while (usedIds.has(`${prefix}${suffix}`)) suffix++;
  return `${prefix}${suffix}`;
}
