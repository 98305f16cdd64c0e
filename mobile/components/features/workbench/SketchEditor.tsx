import { findSourceFix, type SourceFix } from '@blinkbench/engine/code-assist';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import { getFileText, setFileText, type Program } from '@blinkbench/engine/simulation';
import { CodeEditor, ProblemRow, type CodeEditorHandle } from '@blinkbench/mobile/components/features/code-editor';
import { useBreakpoints } from '@blinkbench/mobile/components/features/simulation';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { SketchFileBar } from './SketchFileBar';
import { useActiveFile } from './useActiveFile';
import { useCircuit, useSchematic } from './useCircuit';
import { useSketchDiagnostics } from './useSketchDiagnostics';
import type { WorkbenchState } from './useWorkbench';

/** Keystrokes closer together than this are one undo step. */
const UNDO_GROUP_TIMEOUT_MS = 1500;
const NO_DIAGNOSTICS = { all: [], inFile: [] };

function findFix(program: Program, diagnostic: Diagnostic | undefined): SourceFix | undefined {
  return diagnostic && findSourceFix(getFileText(program, diagnostic.file) ?? '', diagnostic);
}

/** The last run's diagnostics come first, and an edit clears them. The line being typed gets none from the compiler. */
function useShownDiagnostics(
  { problems }: WorkbenchState,
  compilerDiagnostics: readonly Diagnostic[],
  fileName?: string,
  typedLine?: number,
): Record<'all' | 'inFile', Diagnostic[]> {
  const runDiagnostics = problems.diagnostics.filter(({ line }) => line !== undefined);
  const takenLines = [...runDiagnostics, { file: fileName, line: typedLine ?? 0 }];
  const all = runDiagnostics.concat(
    compilerDiagnostics.filter(
      ({ file, line }) => !takenLines.some((taken) => taken.file === file && taken.line === line),
    ),
  );
  return all.length === 0 ? NO_DIAGNOSTICS : { all, inFile: all.filter(({ file }) => file === fileName) };
}

/** Edits the files of a typed sketch, above one of its errors or warnings. */
export function SketchEditor({ workbench }: { workbench: WorkbenchState }): ReactElement {
  const { history, problems, setCaretTarget } = workbench;
  const { program } = useCircuit(workbench);
  const schematic = useSchematic(workbench);
  const [fileName, setFileName] = useActiveFile(workbench);
  const [typedLine, setTypedLine] = useState<number>();
  const [selectedDiagnostic, setSelectedDiagnostic] = useState<Diagnostic>();
  const caretTarget = useStore(workbench.editorStore, (state) => state.caretTarget);
  const breakpoints = useBreakpoints(workbench.controller, program, fileName);
  const editorRef = useRef<CodeEditorHandle>(null);
  const undoGroupRef = useRef({ startMs: 0, lastEditMs: -Infinity });
  const compiler = useSketchDiagnostics(workbench);
  const diagnostics = useShownDiagnostics(workbench, compiler.diagnostics, fileName, typedLine);
  const shownDiagnostic =
    [selectedDiagnostic, problems.markedProblem].find(
      (diagnostic) => diagnostic && diagnostics.all.includes(diagnostic),
    ) ?? diagnostics.all.at(0);
  // Without its text, the fix keeps its identity while another line is typed.
  const fixLabel = useStore(
    history,
    useShallow(({ value }) => {
      const fix = findFix(value.program, shownDiagnostic);
      return fix && { kind: fix.kind, code: fix.code };
    }),
  );

  useEffect(() => {
    if (!caretTarget) return;
    const hasFile = getFileText(history.getState().value.program, caretTarget.file) !== undefined;
    if (hasFile && caretTarget.file !== fileName) return setFileName(caretTarget.file);
    if (hasFile) editorRef.current?.focusPosition(caretTarget.line ?? 1, caretTarget.column);
    setCaretTarget(null);
  }, [history, caretTarget, setCaretTarget, fileName, setFileName]);

  const getProgram = (): Program => history.getState().value.program;

  const editFile = useLatestCallback((file: string | undefined, text: string, line: number, mergeKey?: string) => {
    const previousText = getFileText(getProgram(), file) ?? '';
    compiler.applyLineEdit({ file, line }, text.split('\n').length - previousText.split('\n').length);
    workbench.editCircuit({ program: setFileText(getProgram(), file, text) }, mergeKey);
  });

  function editSource(text: string, line: number): void {
    const undoGroup = undoGroupRef.current;
    const nowMs = performance.now();
    if (nowMs - undoGroup.lastEditMs > UNDO_GROUP_TIMEOUT_MS) undoGroup.startMs = nowMs;
    undoGroup.lastEditMs = nowMs;
    editFile(fileName, text, line, `source:${fileName}:${undoGroup.startMs}`);
  }

  function applyFix(diagnostic: Diagnostic): void {
    const fix = findFix(getProgram(), diagnostic);
    if (fix) editFile(diagnostic.file, fix.text, diagnostic.line ?? 1);
  }

  function selectDiagnostic(diagnostic: Diagnostic): void {
    setSelectedDiagnostic(diagnostic);
    setCaretTarget(diagnostic);
  }

  return (
    <>
      <SketchFileBar
        workbench={workbench}
        activeName={fileName}
        diagnostics={diagnostics.all}
        onSelect={setFileName}
        onToggleFind={() => editorRef.current?.toggleFind()}
      />
      <CodeEditor
        key={fileName ?? ''}
        ref={editorRef}
        source={getFileText(program, fileName) ?? ''}
        context={{ profile: 'sketch', fileName, getProgram }}
        schematic={schematic}
        diagnostics={diagnostics.inFile}
        breakpoints={breakpoints}
        footer={
          shownDiagnostic &&
          !problems.openProblem && (
            <ProblemRow
              diagnostics={diagnostics.all}
              diagnostic={shownDiagnostic}
              fix={fixLabel}
              onSelect={selectDiagnostic}
              onApplyFix={() => applyFix(shownDiagnostic)}
            />
          )
        }
        onChange={editSource}
        onTypedLineChange={setTypedLine}
      />
    </>
  );
}
