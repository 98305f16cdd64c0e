import type { PartType } from '@blinkbench/engine/circuit';
import type { CanvasHighlight } from '@blinkbench/mobile/components/features/circuit-canvas';
import { CircuitEditor, type CircuitEditorHandle } from '@blinkbench/mobile/components/features/circuit-editor';
import { Plotter, StepPanel, useProbe } from '@blinkbench/mobile/components/features/debugger';
import { usePanelHeight } from '@blinkbench/mobile/components/features/goals';
import {
  hasSensorControls,
  LastOutputSwitch,
  SerialOutputPanel,
  SimulationPane,
  WarningRow,
  type RunStatus,
} from '@blinkbench/mobile/components/features/simulation';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useStore } from 'zustand';

import { OpenProblemPanel } from './OpenProblemPanel';
import { RunningProgram } from './RunningProgram';
import { useHasSerialCalls, useOperableSchematic, useSchematic } from './useCircuit';
import { usePaneTab } from './usePaneTab';
import type { WorkbenchState } from './useWorkbench';

/** What a lesson or challenge adds to the circuit editor, or takes away. */
export interface TaskOptions {
  allowedParts?: PartType[];
  /** Whether a problem offers one-tap fixes. True by default. */
  areFixesEnabled?: boolean;
  /** Keeps the learner from changing the scene or dragging anything in it. */
  isSceneLocked?: boolean;
  /** Whether the editor offers to connect parts and to tidy the circuit. True by default. */
  hasWiringHelp?: boolean;
  /** Marks the canvas while no problem does. Keep its identity stable. */
  hint?: CanvasHighlight;
  /** The task in a few lines, shown while an editing panel hides the goal panel. */
  instructions?: ReactNode;
  /** Renders a panel above the bar. `isCompact` is true where it shares that space with a pane or the program. */
  renderGoalPanel?: (status: RunStatus, isCompact: boolean) => ReactNode;
}

interface CircuitPaneProps extends TaskOptions {
  workbench: WorkbenchState;
  /** True when a sidebar shows the sensors and the serial monitor. */
  hasSidebar: boolean;
  /** Buttons that float at the left edge of the canvas. */
  tools?: ReactNode;
  /** The scene while it is in front. */
  overlay?: ReactNode;
  canvasAction?: ReactNode;
  editorRef: Ref<CircuitEditorHandle>;
}

/** The circuit editor, with the panel that fits the state of the run. */
export function CircuitPane({
  workbench,
  hasSidebar,
  tools,
  overlay,
  canvasAction,
  editorRef,
  allowedParts,
  areFixesEnabled,
  hasWiringHelp = true,
  hint,
  instructions,
  renderGoalPanel,
}: CircuitPaneProps): ReactElement {
  const { controller, instruments, problems, status, setPaletteOpen } = workbench;
  const schematic = useSchematic(workbench);
  const hasProgram = useStore(workbench.history, ({ value }) =>
    Boolean(value.program.source ?? value.program.blocks?.roots.length),
  );
  const usesSerial = useHasSerialCalls(workbench);
  const isPaletteOpen = useStore(workbench.editorStore, ({ openPalette }) => openPalette === 'circuit');
  const operableSchematic = useOperableSchematic(workbench);
  const hasSensors = hasSensorControls(operableSchematic);
  const [paneTab, setPaneTab] = usePaneTab(workbench, hasSensors);
  const hasPaneContent = hasProgram || hasSensors || instruments.isPlotterVisible;
  const hasPane = !hasSidebar && (!renderGoalPanel || hasPaneContent);
  const { isShortWindow } = usePanelHeight();
  const isActive = status !== 'stopped';
  const isPaneVisible = hasPane && isActive && !workbench.isCodeInFront && !problems.openProblem;
  const isProgramBeside = workbench.isWide && workbench.isCodeVisible;

  const probe = useProbe(controller, schematic);
  const setPartsPaletteOpen = (isOpen: boolean): void => setPaletteOpen('circuit', isOpen);
  const plotter = instruments.isPlotterVisible && <Plotter controller={controller} instruments={instruments} />;

  function renderLastOutput(goalPanel: ReactNode): ReactElement {
    if (goalPanel) {
      return (
        <LastOutputSwitch controller={controller} plotter={plotter}>
          {goalPanel}
        </LastOutputSwitch>
      );
    }
    return <SerialOutputPanel controller={controller} plotter={plotter} onClose={() => controller.clearLastOutput()} />;
  }

  function renderPane(): ReactElement {
    return (
      <SimulationPane
        controller={controller}
        schematic={operableSchematic}
        problems={problems}
        programView={!isProgramBeside && <RunningProgram workbench={workbench} size="compact" />}
        stepPanel={workbench.isStepping && <StepPanel controller={controller} hasValues />}
        plotter={plotter}
        usesSerial={usesSerial}
        isCollapsePreferred={workbench.isSceneInFront && isShortWindow && Boolean(renderGoalPanel?.(status, true))}
        selectedTab={paneTab}
        onSelectTab={setPaneTab}
      />
    );
  }

  function renderPanel(): ReactNode {
    // A hidden panel would take Android's back button.
    if (workbench.isCodeInFront) return undefined;
    if (problems.openProblem) {
      return (
        <OpenProblemPanel workbench={workbench} diagnostic={problems.openProblem} areFixesEnabled={areFixesEnabled} />
      );
    }
    const goalPanel = renderGoalPanel?.(status, isPaneVisible);
    if (hasSidebar) return goalPanel;
    if (!isActive) return workbench.hasLastOutput ? renderLastOutput(goalPanel) : goalPanel;
    return (
      <>
        {!hasPane && <WarningRow problems={problems} className="mx-3 mb-2 rounded-panel bg-card" />}
        {goalPanel}
      </>
    );
  }

  return (
    <CircuitEditor
      ref={editorRef}
      schematic={schematic}
      onChange={workbench.editCircuit}
      onUndo={workbench.undo}
      allowedParts={allowedParts}
      hasWiringHelp={hasWiringHelp}
      isPaletteOpen={isPaletteOpen}
      onPaletteOpenChange={setPartsPaletteOpen}
      isReadOnly={isActive}
      live={isActive ? instruments.liveCircuit : undefined}
      highlight={(problems.openProblem ? undefined : probe.highlight) ?? problems.highlight ?? hint}
      onProbe={probe.setTarget}
      tools={tools}
      overlay={overlay}
      canvasAction={canvasAction}
      isCanvasHidden={workbench.isSceneInFront}
      instructions={instructions}
      panel={
        <>
          {isPaneVisible && renderPane()}
          {renderPanel()}
        </>
      }
    />
  );
}
