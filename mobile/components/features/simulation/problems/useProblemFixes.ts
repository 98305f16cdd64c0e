import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import { canHaveFix, findProblemFixes, type ProblemFix } from '@blinkbench/engine/simulation';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { useEffect } from 'react';

import type { RunnableCircuit } from '../run/run-cache';
import type { Problems } from './useProblems';

/** Searches for the fixes of `diagnostic`, the open problem, between frames. Returns undefined until that ends. */
export function useProblemFixes(
  { fixes, setFixSearchResult }: Problems,
  circuit: RunnableCircuit,
  diagnostic: Diagnostic,
  isEnabled: boolean,
): ProblemFix[] | undefined {
  const shouldSearch = isEnabled && canHaveFix(circuit, diagnostic);
  useEffect(() => {
    if (!shouldSearch) return;
    return scheduleTask(findProblemFixes(circuit, diagnostic), (foundFixes) =>
      setFixSearchResult({ diagnostic, fixes: foundFixes }),
    );
  }, [shouldSearch, circuit, diagnostic, setFixSearchResult]);
  return shouldSearch ? fixes : [];
}
