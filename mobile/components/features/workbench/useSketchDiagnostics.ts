import type { FileLine } from '@blinkbench/engine/c';
import { listIndependentErrors } from '@blinkbench/engine/code-assist';
import { isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import type { Task } from '@blinkbench/engine/grading';
import type { Program } from '@blinkbench/engine/simulation';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { WorkbenchState } from './useWorkbench';

/** Longer than the gaps between keystrokes. */
const COMPILE_DEBOUNCE_MS = 700;

interface SketchDiagnostics {
  /** The compiler's errors, or else its warnings, as of the last pause in typing. */
  diagnostics: readonly Diagnostic[];
  /** Drops the diagnostics of an edited line, and moves those below it, until the next compilation. */
  applyLineEdit: (position: FileLine, addedLineCount: number) => void;
}

function* listDiagnostics({ runCache }: SimulationController, program: Program): Task<readonly Diagnostic[]> {
  const { diagnostics } = yield* runCache.compileInSteps(program);
  const error = diagnostics.find(isErrorDiagnostic);
  return error ? yield* listIndependentErrors(program, error) : diagnostics;
}

function moveDiagnostics(
  diagnostics: readonly Diagnostic[],
  edited: FileLine,
  addedLineCount: number,
): readonly Diagnostic[] {
  const moved = diagnostics.flatMap((diagnostic) => {
    const { file, line = 0 } = diagnostic;
    if (file !== edited.file || line < edited.line) return diagnostic;
    if (line === edited.line || line + addedLineCount < 1) return [];
    return addedLineCount === 0 ? diagnostic : { ...diagnostic, line: line + addedLineCount };
  });
  return shallow(moved, diagnostics) ? diagnostics : moved;
}

export function useSketchDiagnostics({ controller, history }: WorkbenchState): SketchDiagnostics {
  const [diagnostics, setDiagnostics] = useState<readonly Diagnostic[]>([]);
  useEffect(() => {
    const scheduleCompilation = (): (() => void) =>
      scheduleTask(listDiagnostics(controller, history.getState().value.program), setDiagnostics, COMPILE_DEBOUNCE_MS);
    let cancelTask = scheduleCompilation();
    const unsubscribe = history.subscribe(({ value }, previous) => {
      if (value.program === previous.value.program) return;
      cancelTask();
      cancelTask = scheduleCompilation();
    });
    return () => {
      unsubscribe();
      cancelTask();
    };
  }, [controller, history]);
  return {
    diagnostics,
    applyLineEdit: (position, addedLineCount) => setDiagnostics(moveDiagnostics(diagnostics, position, addedLineCount)),
  };
}
