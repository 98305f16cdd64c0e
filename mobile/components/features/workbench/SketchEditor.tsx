import { isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import { CodeEditor, type CodeEditorHandle } from '@blinkbench/mobile/components/features/code-editor';
import { useBreakpoints } from '@blinkbench/mobile/components/features/simulation';
import { Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useEffect, useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useCircuit } from './useCircuit';
import { useSketchDiagnostics } from './useSketchDiagnostics';
import type { WorkbenchState } from './useWorkbench';

/** Keystrokes closer together than this are one undo step. */
const UNDO_GROUP_TIMEOUT_MS = 1500;

function DiagnosticRow({ diagnostic, onPress }: { diagnostic: Diagnostic; onPress: () => void }): ReactElement {
  const { t } = useTranslation('workbench');
  const { formatMessage } = useFormatters();
  const isError = isErrorDiagnostic(diagnostic);
  return (
    <SpringPressable
      pressedScale={0.99}
      aria-live="polite"
      className="min-h-11 flex-row items-center gap-2.5 bg-code-raised px-3 py-2"
      onPress={onPress}
    >
      <Icon name={isError ? 'x-circle' : 'alert-triangle'} size={16} color={isError ? 'danger' : 'warning'} />
      <Text variant="caption" numberOfLines={4} className="flex-1 text-code-ink">
        {t('sketch.diagnostic', { line: diagnostic.line ?? 1, message: formatMessage(diagnostic) })}
      </Text>
      <Icon name="chevron-right" size={16} color="codeMuted" />
    </SpringPressable>
  );
}

/** Edits a typed sketch, above its first error or warning. */
export function SketchEditor({ workbench }: { workbench: WorkbenchState }): ReactElement {
  const { problems, setCaretTarget } = workbench;
  const { program } = useCircuit(workbench);
  const caretTarget = useStore(workbench.editorStore, (state) => state.caretTarget);
  const breakpoints = useBreakpoints(workbench.controller, program);
  const editorRef = useRef<CodeEditorHandle>(null);
  const undoGroupRef = useRef({ startMs: 0, lastEditMs: -Infinity });
  const compilerDiagnostics = useSketchDiagnostics(workbench.controller, program);
  // The last run's diagnostics include the compiler's, and an edit clears them.
  const runDiagnostics = problems.diagnostics.filter(({ line }) => line !== undefined);
  const diagnostics = runDiagnostics.length > 0 ? runDiagnostics : compilerDiagnostics;
  const shownDiagnostic = diagnostics.find((diagnostic) => diagnostic === problems.markedProblem) ?? diagnostics.at(0);

  useEffect(() => {
    if (!caretTarget) return;
    editorRef.current?.focusPosition(caretTarget.line ?? 1, caretTarget.column);
    setCaretTarget(null);
  }, [caretTarget, setCaretTarget]);

  function editSource(editedSource: string): void {
    const undoGroup = undoGroupRef.current;
    const nowMs = performance.now();
    if (nowMs - undoGroup.lastEditMs > UNDO_GROUP_TIMEOUT_MS) undoGroup.startMs = nowMs;
    undoGroup.lastEditMs = nowMs;
    workbench.editCircuit({ program: { ...program, source: editedSource } }, `source:${undoGroup.startMs}`);
  }

  return (
    <CodeEditor
      ref={editorRef}
      source={program.source ?? ''}
      onChange={editSource}
      diagnostics={diagnostics}
      breakpoints={breakpoints}
      footer={
        shownDiagnostic &&
        !problems.openProblem && (
          <DiagnosticRow diagnostic={shownDiagnostic} onPress={() => setCaretTarget(shownDiagnostic)} />
        )
      }
    />
  );
}
