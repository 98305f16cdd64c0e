import { getCircuitContent, hasProgram, type CircuitContent } from '@blinkbench/contracts/records';
import { deferWrite, flushDeferredWrites } from '@blinkbench/mobile/src/services/deferred-writes';
import { getDocument } from '@blinkbench/mobile/src/services/documents.service';
import { discardDraft, DRAFTS, saveConflictDraft, saveDraft } from '@blinkbench/mobile/src/services/drafts.service';
import { getRecord, getSaveErrorKey, saveCircuit } from '@blinkbench/mobile/src/services/records.service';
import { hasSameContent } from '@blinkbench/mobile/src/services/records/record-writes';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface CircuitSession {
  content: CircuitContent;
  /** The i18next key that explains why the latest write failed. Null once a write succeeds. */
  errorKey: string | null;
  /** Applies `changes` and defers a write of the result as a draft. */
  edit: (changes: Partial<CircuitContent>) => void;
  /** Resolves to whether the circuit was stored. */
  save: () => Promise<boolean>;
}

/** Opens the draft of `circuitId`, or else the saved circuit, or else what `createContent` returns. */
export function openCircuitSession(circuitId: string, createContent: () => CircuitContent): StoreApi<CircuitSession> {
  const draft = getDocument(DRAFTS, circuitId);
  const record = getRecord('circuits', circuitId);
  let baseUpdatedAt = draft ? draft.baseUpdatedAt : record?.updatedAt;
  // The draft as this session last read or wrote it.
  let ownDraft = draft;
  let lastWrite = Promise.resolve(true);

  return createStore<CircuitSession>((setState, getState) => {
    /** Writes run one at a time, so that each sees the `baseUpdatedAt` that the previous one left. */
    function enqueueWrite(write: (content: CircuitContent) => Promise<unknown>): Promise<boolean> {
      lastWrite = lastWrite
        .then(async () => {
          await preserveForeignDraft();
          await write(getState().content);
          ownDraft = getDocument(DRAFTS, circuitId);
        })
        .then(() => null, getSaveErrorKey)
        .then((errorKey) => {
          if (errorKey !== getState().errorKey) setState({ errorKey });
          return errorKey === null;
        });
      return lastWrite;
    }

    /** Another browser tab may have edited the same circuit, and the next write would replace its draft. */
    async function preserveForeignDraft(): Promise<void> {
      const storedDraft = getDocument(DRAFTS, circuitId);
      if (!storedDraft || (ownDraft && hasSameContent(storedDraft.content, ownDraft.content))) return;
      if (!hasSameContent(storedDraft.content, getState().content)) await saveConflictDraft(storedDraft.content);
      ownDraft = storedDraft;
    }

    function writeDraft(content: CircuitContent): Promise<unknown> {
      const savedCircuit = getRecord('circuits', circuitId);
      const isRedundant = savedCircuit ? hasSameContent(content, savedCircuit) : isBlankCircuit(content, createContent);
      return isRedundant ? discardDraft(circuitId) : saveDraft(circuitId, content, baseUpdatedAt);
    }

    async function writeCircuit(content: CircuitContent): Promise<void> {
      baseUpdatedAt = (await saveCircuit({ ...content, id: circuitId }, { baseUpdatedAt })).updatedAt;
      await discardDraft(circuitId);
    }

    return {
      content: getCircuitContent(draft?.content ?? record ?? createContent()),
      errorKey: null,
      edit(changes) {
        setState({ content: { ...getState().content, ...changes } });
        deferWrite(circuitId, () => enqueueWrite(writeDraft));
      },
      save() {
        void flushDeferredWrites();
        return enqueueWrite(writeCircuit);
      },
    };
  });
}

/** A name that the learner typed counts as work. */
function isBlankCircuit(content: CircuitContent, createContent: () => CircuitContent): boolean {
  return content.components.length === 0 && !hasProgram(content) && content.title === createContent().title;
}
