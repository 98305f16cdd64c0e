import { workSchema, type RecordKind } from '@blinkbench/contracts/records';
import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import isDeepEqual from 'fast-deep-equal';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { parseCachedDocument } from './document-cache';
import { createEditedEntry, createTimestamp, type VersionContext } from './entry-versions';
import {
  EMPTY_PARTITION_STATE,
  applyStoredValues,
  type PartitionState,
  type StoredValue,
  type WorkingCopy,
} from './partition-state';
import { SaveError } from './save-error';
import {
  formatStorageKey,
  getEntrySection,
  getPartitionPrefix,
  parseStorageKey,
  type StorageAddress,
} from './storage-keys';
import {
  extractDocumentText,
  getLiveRecord,
  parseDocument,
  parseEntry,
  serializeEntry,
  type Entry,
  type RecordEntry,
} from './stored-formats';
import { isWorkPath } from './work-rules';

type KeyValueStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'getItem' | 'multiGet' | 'multiRemove' | 'setItem'>;

/** Android cannot read back a row above 2 MB, and a UTF-16 code unit takes up to 3 bytes there. */
const MAX_VALUE_LENGTH = 650_000;

/** The reads and writes of one transaction. Reads come from storage, which another browser tab may have changed. */
export interface Transaction {
  readText(address: StorageAddress): Promise<string | null>;
  /** Writes `text`, or removes the key if `text` is null. */
  writeText(address: StorageAddress, text: string | null): Promise<void>;
  readEntry<Kind extends RecordKind>(kind: Kind, id: string): Promise<RecordEntry<Kind> | undefined>;
  writeEntry(kind: RecordKind, id: string, entry: Entry | null): Promise<void>;
  writeDocument(schema: z.ZodType, id: string, text: string | null): Promise<void>;
}

/** Everything that one user, or the guest, keeps on this device, with an observable copy in memory. */
export class Partition {
  readonly store = createStore<PartitionState>(() => EMPTY_PARTITION_STATE);
  /** By document path. */
  readonly workingCopies = createStore<Partial<Record<string, WorkingCopy<unknown>>>>(() => ({}));
  private lastTransaction: Promise<unknown> = Promise.resolve();
  /** True once the partition was destroyed. */
  isClosed = false;
  /** It is known to be readable, which saves parsing it before the next edit replaces it. */
  private lastDocumentText: string | null = null;

  private readonly transaction: Transaction = {
    readText: (address) => this.readText(address),
    writeText: (address, text) => this.writeText(address, text),
    readEntry: async (kind, id) => {
      const text = await this.readText({ section: getEntrySection(kind), id });
      return text === null ? undefined : parseEntry(kind, id, text);
    },
    writeEntry: async (kind, id, entry) => {
      const address = { section: getEntrySection(kind), id };
      const text = entry && serializeEntry(entry);
      await this.backUpUnreadableValue(
        address,
        (oldText) => oldText === text || parseEntry(kind, id, oldText) !== undefined,
      );
      await this.writeText(address, text);
    },
    writeDocument: async (schema, id, text) => {
      await this.backUpUnreadableValue({ section: 'documents', id }, (storedText) => {
        const oldText = extractDocumentText(id, storedText);
        return (
          oldText === null ||
          oldText === this.lastDocumentText ||
          parseCachedDocument(schema, id, oldText) !== undefined
        );
      });
      await (isWorkPath(id) ? this.writeWork(id, text) : this.writeText({ section: 'documents', id }, text));
      this.lastDocumentText = text;
    },
  };

  constructor(
    private readonly storage: KeyValueStorage,
    readonly ownerId: string,
    readonly versionContext: VersionContext,
  ) {}

  /** Runs `operation` after every earlier one has settled. Each write is atomic by itself; there is no rollback. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const result = this.lastTransaction.then(() => operation(this.transaction));
    this.lastTransaction = Promise.allSettled([result]);
    return result;
  }

  /** Replaces the copy in memory with what is in storage. */
  load(): Promise<void> {
    return this.runTransaction(async () => {
      const values = await this.readValues(await this.listKeys());
      this.store.setState(applyStoredValues(EMPTY_PARTITION_STATE, values));
    });
  }

  /** Reads `key` again after another browser tab has changed it. */
  reloadKey(key: string): Promise<void> {
    return this.runTransaction(async () => {
      const values = await this.readValues([key]);
      if (values.length > 0) this.store.setState((state) => applyStoredValues(state, values));
    });
  }

  /** Adds a document to `unreadablePaths` unless `text` has been replaced. It is asynchronous, so a render may call it. */
  markDocumentUnreadable(id: string, text: string): Promise<void> {
    return this.runTransaction(async () => {
      const { documents, unreadablePaths } = this.store.getState();
      const path = `documents/${id}`;
      if (documents.get(id) !== text || unreadablePaths.has(path)) return;
      this.store.setState({ unreadablePaths: new Set(unreadablePaths).add(path) });
    });
  }

  clear(): Promise<void> {
    return this.runTransaction(async () => {
      const keys = await this.listKeys();
      if (keys.length > 0) await this.storage.multiRemove(keys);
      this.workingCopies.setState({}, true);
      this.store.setState(EMPTY_PARTITION_STATE);
    });
  }

  /** Clears the partition and discards later writes, such as the reply to a request that was still in flight. */
  destroy(): Promise<void> {
    this.isClosed = true;
    return this.clear();
  }

  private async listKeys(): Promise<string[]> {
    const prefix = getPartitionPrefix(this.ownerId);
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private async readValues(keys: string[]): Promise<StoredValue[]> {
    if (keys.length === 0) return [];
    return (await this.storage.multiGet(keys)).flatMap(([key, text]) => {
      const address = parseStorageKey(this.ownerId, key);
      return address ? [{ ...address, text }] : [];
    });
  }

  private readText(address: StorageAddress): Promise<string | null> {
    return this.storage.getItem(formatStorageKey(this.ownerId, address));
  }

  /** Stores a document as the next version of its `work` record. An unchanged value makes no version. */
  private async writeWork(id: string, text: string | null): Promise<void> {
    const value = text === null ? null : parseDocument(workSchema.shape.value, text);
    const previous = await this.transaction.readEntry('work', id);
    if (previous ? isDeepEqual(getLiveRecord(previous)?.value, value) : value === null) return;
    const record = { id, value, updatedAt: createTimestamp(this.versionContext, previous?.record) };
    await this.transaction.writeEntry('work', id, createEditedEntry(this.versionContext, record, previous));
  }

  private async backUpUnreadableValue(address: StorageAddress, isReadable: (text: string) => boolean): Promise<void> {
    const text = await this.readText(address);
    if (text === null || isReadable(text)) return;
    await this.writeText({ section: 'backups', id: `${address.section}/${address.id}` }, text);
  }

  private async writeText(address: StorageAddress, text: string | null): Promise<void> {
    if (this.isClosed) return;
    const key = formatStorageKey(this.ownerId, address);
    if (text !== null && text.length > MAX_VALUE_LENGTH) {
      throw new SaveError('tooLarge', `The value of ${key} has length ${text.length}, above ${MAX_VALUE_LENGTH}`);
    }
    try {
      await (text === null ? this.storage.multiRemove([key]) : this.storage.setItem(key, text));
    } catch (cause) {
      throw new SaveError('storageFull', `Storage rejected the write of ${key}`, { cause });
    }
    this.store.setState((state) => applyStoredValues(state, [{ ...address, text }]));
  }
}
