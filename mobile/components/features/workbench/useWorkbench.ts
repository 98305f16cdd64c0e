import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import type { SceneState } from '@blinkbench/engine/scenes';
import { refreshGeneratedC } from '@blinkbench/engine/simulation';
import type { CircuitEditorHandle } from '@blinkbench/mobile/components/features/circuit-editor';
import { useInstruments, type Instruments } from '@blinkbench/mobile/components/features/debugger';
import {
  selectIsStepping,
  useProblems,
  useRunPreparation,
  useSimulationController,
  useStoredEeprom,
  type LastRun,
  type Problems,
  type ReplayScript,
  type RunnableCircuit,
  type RunStatus,
  type SimulationController,
} from '@blinkbench/mobile/components/features/simulation';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useUndoStore, type UndoStore } from '@blinkbench/mobile/src/hooks/useUndoHistory';
import { hideToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The editor that is in front on a phone. The wide layout shows both. */
export type WorkbenchView = 'circuit' | 'code';
export type ProgramTab = 'blocks' | 'code';
type SourcePosition = Pick<Diagnostic, 'file' | 'line' | 'column'>;

export interface WorkbenchHandle {
  run: () => void;
  stop: () => void;
  /** Runs the current circuit with scripted inputs. */
  replay: (script: ReplayScript) => void;
  /** Closes the panel of the selected part or wire, which uncovers the goal panel. */
  clearSelection: () => void;
  /** Records one undo step, or extends the previous one if it has the same `mergeKey`. */
  editCircuit: (changes: Partial<RunnableCircuit>, mergeKey?: string) => void;
  getLastRun: () => LastRun | undefined;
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
  /** Follows the Run or Step that starts a run, unless a problem blocked it. */
  onRun?: () => void;
  /** Otherwise a phone shows the scene only during a run, until the learner chooses. */
  isSceneInitiallyInFront?: boolean;
  /** Follows each frame of a run in a scene. */
  onSceneState?: (state: SceneState) => void;
  /** Replaces the device's setting. */
  isMuted?: boolean;
  /** The saved circuit whose EEPROM the runs use. Without it, the first run starts erased. */
  savedCircuitId?: string;
  /** Whether to propose the parts that a typed sketch uses. */
  shouldProposeParts?: boolean;
  /** Proposes them for `initialCircuit`. */
  hasImportedSketch?: boolean;
}

interface EditorState {
  programTab: ProgramTab;
  /** Where a typed sketch's editor is to put its caret. The editor clears it. */
  caretTarget: SourcePosition | null;
  /** The editor whose palette is open. */
  openPalette: WorkbenchView | null;
  /** True while the block palette or a slot picker replaces the goal panel. */
  isBlockSheetOpen: boolean;
  /** What triggered the pending proposal of the sketch's missing parts. */
  proposalTrigger: 'automatic' | 'requested' | null;
  isSceneSheetOpen: boolean;
}

const INITIAL_EDITOR_STATE: Omit<EditorState, 'proposalTrigger'> = {
  programTab: 'blocks',
  caretTarget: null,
  openPalette: null,
  isBlockSheetOpen: false,
  isSceneSheetOpen: false,
};

/** What changes while editing is in `history` and `editorStore`, so that only its subscribers render. */
export interface WorkbenchState extends WorkbenchHandle {
  history: UndoStore<RunnableCircuit>;
  editorStore: StoreApi<EditorState>;
  undo: () => void;
  redo: () => void;
  /** True if the program is a typed sketch, and false if it is blocks. */
  isTyped: boolean;
  shouldProposeParts: boolean;
  controller: SimulationController;
  instruments: Instruments;
  status: RunStatus;
  /** True while the run is paused or in slow motion. */
  isStepping: boolean;
  /** Whether a run that has stopped left serial output or a plot of pins. */
  hasLastOutput: boolean;
  problems: Problems;
  isWide: boolean;
  isCodeVisible: boolean;
  /** True while the program covers the circuit. */
  isCodeInFront: boolean;
  hasScene: boolean;
  /** True while the scene covers the circuit. The wide layout shows both. */
  isSceneInFront: boolean;
  setSceneInFront: (isInFront: boolean) => void;
  setCodeVisible: (isVisible: boolean) => void;
  setProgramTab: (tab: ProgramTab) => void;
  setCaretTarget: (position: SourcePosition | null) => void;
  setPaletteOpen: (editor: WorkbenchView, isOpen: boolean) => void;
  step: () => void;
  /** Stops the run, and returns to the code if the run was started there. */
  stopAndRestoreView: () => void;
}

/** The state that the workbench's bars and editors share. */
export function useWorkbench(
  {
    initialCircuit,
    onChange,
    view,
    onViewChange,
    isCodeColumnInitiallyOpen = true,
    isSceneInitiallyInFront,
    onSceneState,
    onRun,
    isMuted,
    savedCircuitId,
    shouldProposeParts = false,
    hasImportedSketch,
  }: WorkbenchOptions,
  editorRef: RefObject<CircuitEditorHandle | null>,
): WorkbenchState {
  const isWide = useIsWideLayout();
  const controller = useSimulationController(isMuted);
  useStoredEeprom(controller, savedCircuitId);
  const instruments = useInstruments(controller);
  const hasPinPlot = instruments.isPlotterVisible && instruments.plottedPinNames.length > 0;
  const [isCodeColumnOpen, setIsCodeColumnOpen] = useState(isCodeColumnInitiallyOpen);
  const viewBeforeRunRef = useRef(view);
  const [editorStore] = useState(() =>
    createStore<EditorState>(() => ({
      ...INITIAL_EDITOR_STATE,
      proposalTrigger: hasImportedSketch ? 'automatic' : null,
    })),
  );

  const history = useUndoStore(initialCircuit, (changedCircuit) => {
    // The Undo of an earlier toast would now revert a different edit.
    hideToast();
    controller.reset(changedCircuit.program);
    controller.runCache.pruneInputs(changedCircuit);
    onChange(changedCircuit);
  });
  useRunPreparation(controller, history);
  const { edit, undo, redo } = history.getState();
  const isTyped = useStore(history, ({ value }) => typeof value.program.source === 'string');
  const editCircuit = (changes: Partial<RunnableCircuit>, mergeKey?: string): void =>
    edit((current) => refreshGeneratedC({ ...current, ...changes }), mergeKey);

  const status = useStore(controller.store, (state) => state.status);
  const problems = useProblems(controller);
  // A replay of a test that names no scene runs without it.
  const isRunWithoutScene = useStore(controller.store, ({ frame }) => frame !== null && !frame.scene);
  const hasScene = useStore(history, ({ value }) => value.scene !== undefined) && !isRunWithoutScene;
  const [isSceneChosen, setIsSceneChosen] = useState(isSceneInitiallyInFront);
  useEffect(
    () => onSceneState && controller.store.subscribe(({ frame }) => frame?.scene && onSceneState(frame.scene)),
    [controller, onSceneState],
  );

  const setPaletteOpen = (editor: WorkbenchView, isOpen: boolean): void => {
    if (isOpen) {
      controller.stop();
      if (editor === 'circuit') setIsSceneChosen(undefined);
      editorStore.setState({ openPalette: editor, ...(editor === 'code' && { programTab: 'blocks' }) });
    } else if (editorStore.getState().openPalette === editor) {
      editorStore.setState({ openPalette: null });
    }
  };

  function clearSelection(): void {
    editorRef.current?.clearSelection();
  }

  function setCodeVisible(isVisible: boolean): void {
    editorStore.setState({ openPalette: null });
    clearSelection();
    if (isWide) setIsCodeColumnOpen(isVisible);
    else onViewChange(isVisible ? 'code' : 'circuit');
  }

  function setSceneInFront(isInFront: boolean): void {
    editorStore.setState({ openPalette: null });
    clearSelection();
    if (isInFront) problems.close();
    setIsSceneChosen(isInFront);
  }

  function revealCanvas(): void {
    viewBeforeRunRef.current = view;
    hideToast();
    editorStore.setState({ openPalette: null });
    if (view === 'code') onViewChange('circuit');
  }

  function advanceRun(action: 'run' | 'step'): void {
    const isResuming = controller.store.getState().status !== 'stopped';
    controller[action](history.getState().value);
    const { status, diagnostics } = controller.store.getState();
    const hasSourceError = isTyped && diagnostics.at(0)?.code === 'compile-error';
    if (!hasSourceError && !isResuming) revealCanvas();
    if (status !== 'stopped' && !isResuming) onRun?.();
  }

  return {
    history,
    editorStore,
    undo,
    redo,
    isTyped,
    shouldProposeParts,
    editCircuit,
    getLastRun: () => controller.getLastRun(instruments.plottedPinNames),
    controller,
    status,
    isStepping: useStore(controller.store, selectIsStepping),
    instruments,
    hasLastOutput: useStore(
      controller.store,
      ({ status, serialLines, outputTimeMs }) =>
        status === 'stopped' && (serialLines.length > 0 || (hasPinPlot && outputTimeMs > 0)),
    ),
    problems,
    isWide,
    isCodeVisible: isWide ? isCodeColumnOpen : view === 'code',
    isCodeInFront: !isWide && view === 'code',
    hasScene,
    isSceneInFront: hasScene && !isWide && !problems.openProblem && (isSceneChosen ?? status !== 'stopped'),
    setSceneInFront,
    setCodeVisible,
    setProgramTab: (programTab) => editorStore.setState({ programTab }),
    setCaretTarget: (caretTarget) => editorStore.setState({ caretTarget }),
    setPaletteOpen,
    clearSelection,
    run: () => advanceRun('run'),
    stop: () => controller.stop(),
    stopAndRestoreView: () => {
      controller.stop();
      if (!isWide && viewBeforeRunRef.current === 'code') setCodeVisible(true);
    },
    step: () => advanceRun('step'),
    replay: (script) => {
      revealCanvas();
      controller.replay(history.getState().value, script);
    },
  };
}
