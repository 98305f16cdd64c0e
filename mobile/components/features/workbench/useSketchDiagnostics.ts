import { isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import { compileSketch } from '@blinkbench/engine/simulation';
import { useEffect, useState } from 'react';

/** Long enough that a half-typed statement is not marked. */
const COMPILE_DEBOUNCE_MS = 900;

/** Returns the compiler's diagnostics as of the last pause in typing, errors first. */
export function useSketchDiagnostics(source: string): Diagnostic[] {
  const [diagnostics, setDiagnostics] = useState<readonly Diagnostic[]>([]);
  useEffect(() => {
    const timer = setTimeout(() => setDiagnostics(compileSketch(source).diagnostics), COMPILE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [source]);
  return [...diagnostics].sort((left, right) => Number(isErrorDiagnostic(right)) - Number(isErrorDiagnostic(left)));
}
