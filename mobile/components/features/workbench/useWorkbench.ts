import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import type { CircuitEditorHandle } from '@blinkbench/mobile/components/features/circuit-editor';
import { useInstruments, type Instruments } from '@blinkbench/mobile/components/features/debugger';
import {
  selectIsStepping,
  useProblems,
  useSimulationController,
  type Problems,
  type ReplayScript,
  type RunnableCircuit,
  type RunStatus,
  type SimulationController,
} from '@blinkbench/mobile/components/features/simulation';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useUndoHistory, type UndoControls } from '@blinkbench/mobile/src/hooks/useUndoHistory';
import { hideToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useCallback, useState, type RefObject } from 'react';
import { useStore } from 'zustand';

/** The editor that is in front on a phone. The wide layout shows both. */
export type WorkbenchView = 'circuit' | 'code';
type ProgramTab = 'blocks' | 'code';
type SourcePosition = Pick<Diagnostic, 'line' | 'column'>;

export interface WorkbenchHandle {
  /** Runs the current circuit with scripted inputs. */
  replay: (script: ReplayScript) => void;
  /** Closes the panel of the selected part or wire, which uncovers the goal panel. */
  clearSelection: () => void;
  /** Records one undo step, or extends the previous one if it has the same `mergeKey`. */
  editCircuit: (changes: Partial<RunnableCircuit>, mergeKey?: string) => void;
}

export interface WorkbenchOptions {
  /** Read once. Change the component's `key` to load another circuit. */
  initialCircuit: RunnableCircuit;
  /** Follows every edit, undo and redo. */
  onChange: (circuit: RunnableCircuit) => void;
  view: WorkbenchView;
  onViewChange: (view: WorkbenchView) => void;
  /** Whether the wide layout starts with the program beside the circuit. True by default. */
  isCodeColumnInitiallyOpen?: boolean;
  /** Follows a press of Run, or a first Step, that no problem blocked. */
  onRun?: () => void;
}

export interface WorkbenchState extends WorkbenchHandle {
  circuit: RunnableCircuit;
  history: UndoControls<RunnableCircuit>;
  controller: SimulationController;
  instruments: Instruments;
  status: RunStatus;
  /** True while the run is paused or in slow motion. */
  isStepping: boolean;
  hasSerialOutput: boolean;
  problems: Problems;
  isWide: boolean;
  isCodeVisible: boolean;
  /** True while the program covers the circuit. */
  isCodeInFront: boolean;
  setCodeVisible: (isVisible: boolean) => void;
  programTab: ProgramTab;
  setProgramTab: (tab: ProgramTab) => void;
  /** Where a typed sketch's editor is to put its caret. The editor clears it. */
  caretTarget: SourcePosition | null;
  setCaretTarget: (position: SourcePosition | null) => void;
  /** The editor whose palette is open. */
  openPalette: WorkbenchView | null;
  setPaletteOpen: (editor: WorkbenchView, isOpen: boolean) => void;
  run: () => void;
  step: () => void;
}

/** The state that the workbench's bars and editors share. */
export function useWorkbench(
  { initialCircuit, onChange, view, onViewChange, isCodeColumnInitiallyOpen = true, onRun }: WorkbenchOptions,
  editorRef: RefObject<CircuitEditorHandle | null>,
): WorkbenchState {
  const isWide = useIsWideLayout();
  const controller = useSimulationController();
  const [isCodeColumnOpen, setIsCodeColumnOpen] = useState(isCodeColumnInitiallyOpen);
  const [programTab, setProgramTab] = useState<ProgramTab>('blocks');
  const [caretTarget, setCaretTarget] = useState<SourcePosition | null>(null);
  const [openPalette, setOpenPalette] = useState<WorkbenchView | null>(null);

  const history = useUndoHistory(initialCircuit, (changedCircuit) => {
    // The Undo of an earlier toast would now revert a different edit.
    hideToast();
    controller.reset(changedCircuit.program);
    onChange(changedCircuit);
  });
  const { value: circuit, edit } = history;
  const editCircuit = useCallback(
    (changes: Partial<RunnableCircuit>, mergeKey?: string) => edit((current) => ({ ...current, ...changes }), mergeKey),
    [edit],
  );

  const setPaletteOpen = useCallback(
    (editor: WorkbenchView, isOpen: boolean) => {
      if (!isOpen) return setOpenPalette((current) => (current === editor ? null : current));
      controller.stop();
      if (editor === 'code') setProgramTab('blocks');
      setOpenPalette(editor);
    },
    [controller],
  );

  function clearSelection(): void {
    editorRef.current?.clearSelection();
  }

  function setCodeVisible(isVisible: boolean): void {
    setOpenPalette(null);
    clearSelection();
    if (isWide) setIsCodeColumnOpen(isVisible);
    else onViewChange(isVisible ? 'code' : 'circuit');
  }

  function revealCanvas(): void {
    hideToast();
    setOpenPalette(null);
    if (view === 'code') onViewChange('circuit');
  }

  function advanceRun(action: 'run' | 'step'): void {
    const isNextStep = action === 'step' && controller.store.getState().status !== 'stopped';
    controller[action](circuit);
    const { status, diagnostics } = controller.store.getState();
    const hasSourceError = typeof circuit.program.source === 'string' && diagnostics.at(0)?.code === 'compile-error';
    if (!hasSourceError && !isNextStep) revealCanvas();
    if (status !== 'stopped' && !isNextStep) onRun?.();
  }

  return {
    circuit,
    history,
    editCircuit,
    controller,
    status: useStore(controller.store, (state) => state.status),
    isStepping: useStore(controller.store, selectIsStepping),
    instruments: useInstruments(controller),
    hasSerialOutput: useStore(controller.store, (state) => state.serialLines.length > 0),
    problems: useProblems(controller),
    isWide,
    isCodeVisible: isWide ? isCodeColumnOpen : view === 'code',
    isCodeInFront: !isWide && view === 'code',
    setCodeVisible,
    programTab,
    setProgramTab,
    caretTarget,
    setCaretTarget,
    openPalette,
    setPaletteOpen,
    clearSelection,
    run: () => advanceRun('run'),
    step: () => advanceRun('step'),
    replay: (script) => {
      revealCanvas();
      controller.replay(circuit, script);
    },
  };
}
