import { RECORD_KINDS, type RecordKind } from '@blinkbench/contracts/records';

/** The owner id of the partition that never syncs. */
export const GUEST_OWNER_ID = 'guest';

/** `backups` holds unreadable values whose key was needed for a readable one. */
const SECTIONS = [...RECORD_KINDS, 'documents', 'cursors', 'backups'] as const;
export type Section = (typeof SECTIONS)[number];

export interface StorageAddress {
  section: Section;
  id: string;
}

const PARTITIONS_PREFIX = 'blinkbench/users/';

/** A `work` record is stored under the key of the document that it holds. */
export function getEntrySection(kind: RecordKind): Section {
  return kind === 'work' ? 'documents' : kind;
}

export function getPartitionPrefix(ownerId: string): string {
  return `${PARTITIONS_PREFIX}${ownerId}/`;
}

export function listOwnerIds(keys: readonly string[]): string[] {
  const partitionKeys = keys.filter((key) => key.startsWith(PARTITIONS_PREFIX));
  return [...new Set(partitionKeys.map((key) => key.slice(PARTITIONS_PREFIX.length).split('/')[0]))];
}

export function formatStorageKey(ownerId: string, { section, id }: StorageAddress): string {
  return `${getPartitionPrefix(ownerId)}${section}/${id}`;
}

/** Returns null if `key` is outside the partition of `ownerId`, or in a section that this version does not know. */
export function parseStorageKey(ownerId: string, key: string): StorageAddress | null {
  const prefix = getPartitionPrefix(ownerId);
  if (!key.startsWith(prefix)) return null;
  const [sectionName, ...idSegments] = key.slice(prefix.length).split('/');
  const section = SECTIONS.find((candidate) => candidate === sectionName);
  return section ? { section, id: idSegments.join('/') } : null;
}
