import type { CircuitContent } from '@blinkbench/contracts/records';

export const SORT_ORDERS = ['newest', 'oldest', 'title'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface StoredEntry {
  kind: 'draft' | 'saved';
  id: string;
  /** What opening the entry shows: for a saved circuit with a draft, the draft's. */
  content: CircuitContent;
  changedAt: string;
  /** Whether a saved circuit has unsaved changes. */
  hasDraft?: boolean;
  isConflictCopy?: boolean;
}

export type ListEntry = StoredEntry | { kind: 'example'; id: string; content: Omit<CircuitContent, 'program'> };

export type ListRow =
  | { type: 'heading'; key: ListEntry['kind']; entryCount: number }
  | { type: 'cards'; key: string; entries: ListEntry[]; firstIndex: number };

export function sortEntries(entries: StoredEntry[], order: SortOrder, language?: string): StoredEntry[] {
  if (order === 'title') {
    const collator = new Intl.Collator(language, { numeric: true });
    return [...entries].sort((left, right) => collator.compare(left.content.title, right.content.title));
  }
  const direction = order === 'newest' ? -1 : 1;
  return [...entries].sort((left, right) => direction * (Date.parse(left.changedAt) - Date.parse(right.changedAt)));
}

/** Returns a heading and rows of `columnCount` cards for `entries`, which are all of one kind. No entries give no rows. */
export function createSectionRows(entries: ListEntry[], columnCount: number): ListRow[] {
  if (entries.length === 0) return [];
  const { kind } = entries[0];
  const rows: ListRow[] = [{ type: 'heading', key: kind, entryCount: entries.length }];
  for (let firstIndex = 0; firstIndex < entries.length; firstIndex += columnCount) {
    rows.push({
      type: 'cards',
      key: `${kind}:${firstIndex}`,
      entries: entries.slice(firstIndex, firstIndex + columnCount),
      firstIndex,
    });
  }
  return rows;
}

/** Returns the lowest number from 1 for which `formatTitle` gives none of `titles`. */
export function findUnusedTitleNumber(titles: string[], formatTitle: (number: number) => string): number {
  let number = 1;
  while (titles.includes(formatTitle(number))) number++;
  return number;
}
