import type { ProfileName } from '@blinkbench/engine/c';
import {
  createOutline,
  findCallHint,
  listSuggestions,
  type CallHint,
  type Outline,
  type Suggestion,
} from '@blinkbench/engine/code-assist';
import { setFileText, type ProgramText } from '@blinkbench/engine/simulation';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { useEffect, useState } from 'react';

import type { EditorState, EditorStore } from '../editor.store';

/** What the edited text belongs to. Keep its identity stable while typing. */
export interface SourceContext {
  profile: ProfileName;
  /** Undefined for the main file. */
  fileName?: string;
  getProgram?: () => ProgramText;
}

interface Assistance {
  suggestions: readonly Suggestion[];
  hint?: CallHint;
}

/** One frame, in which the keystroke is drawn. */
const UPDATE_DELAY_MS = 17;
const NO_ASSISTANCE: Assistance = { suggestions: [] };

function isOutlineStale({ text, caret, lineCount, isTyping }: EditorState, previous: EditorState): boolean {
  return (
    caret.lineIndex !== previous.caret.lineIndex ||
    lineCount !== previous.lineCount ||
    (text !== previous.text && !isTyping)
  );
}

/**
 * Returns the suggestions and the hint for the caret. They are computed after a keystroke has been drawn, and the program
 * is parsed again only when the caret changes its line.
 */
export function useAssistance(
  store: EditorStore,
  { profile, fileName, getProgram }: SourceContext,
  wiredPinNumbers: readonly number[],
): Assistance {
  const [assistance, setAssistance] = useState(NO_ASSISTANCE);
  useEffect(
    () => watchCaret(store, { profile, fileName, getProgram }, wiredPinNumbers, setAssistance),
    [store, profile, fileName, getProgram, wiredPinNumbers],
  );
  return assistance;
}

function watchCaret(
  store: EditorStore,
  { profile, fileName, getProgram }: SourceContext,
  wiredPinNumbers: readonly number[],
  onChange: (assistance: Assistance) => void,
): () => void {
  let outline: Outline | undefined;
  let cancelTask: (() => void) | undefined;

  function* computeAssistance(): Generator<void, Assistance, void> {
    const program = setFileText(getProgram?.() ?? {}, fileName, store.getState().text);
    outline ??= yield* createOutline(program, profile, { file: fileName, line: store.getState().caret.lineIndex + 1 });
    const {
      text,
      selection: { start, end },
    } = store.getState();
    cancelTask = undefined;
    if (start !== end) return NO_ASSISTANCE;
    return {
      suggestions: listSuggestions(outline, text, end, wiredPinNumbers),
      hint: findCallHint(outline, text, end),
    };
  }

  cancelTask = scheduleTask(computeAssistance(), onChange);
  const unsubscribe = store.subscribe((state, previous) => {
    if (state.selection === previous.selection) return;
    if (isOutlineStale(state, previous)) {
      cancelTask?.();
      cancelTask = outline = undefined;
    }
    cancelTask ??= scheduleTask(computeAssistance(), onChange, UPDATE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    cancelTask?.();
  };
}
