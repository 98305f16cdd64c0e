import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import { compileSketch } from '@blinkbench/engine/simulation';
import { useEffect, useState } from 'react';

/** Long enough that a half-typed statement is not marked. */
const COMPILE_DEBOUNCE_MS = 900;

/** Returns the compiler's error, or else its warnings, as of the last pause in typing. */
export function useSketchDiagnostics(source: string): readonly Diagnostic[] {
  const [diagnostics, setDiagnostics] = useState<readonly Diagnostic[]>([]);
  useEffect(() => {
    const timer = setTimeout(() => setDiagnostics(compileSketch(source).diagnostics), COMPILE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [source]);
  return diagnostics;
}
