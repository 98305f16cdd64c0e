import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import type { Program } from '@blinkbench/engine/simulation';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { useEffect, useState } from 'react';

/** Long enough that a half-typed statement is not marked. */
const COMPILE_DEBOUNCE_MS = 900;

/** Returns the compiler's error, or else its warnings, as of the last pause in typing. */
export function useSketchDiagnostics({ runCache }: SimulationController, program: Program): readonly Diagnostic[] {
  const [diagnostics, setDiagnostics] = useState<readonly Diagnostic[]>([]);
  useEffect(() => {
    const task = runCache.compileInSteps(program);
    return scheduleTask(task, (compilation) => setDiagnostics(compilation.diagnostics), COMPILE_DEBOUNCE_MS);
  }, [runCache, program]);
  return diagnostics;
}
