import type { CircuitEditorHandle } from '@blinkbench/mobile/components/features/circuit-editor';
import { DebugToolsButton } from '@blinkbench/mobile/components/features/debugger';
import { SceneSwitch } from '@blinkbench/mobile/components/features/scenes';
import { hasSound } from '@blinkbench/mobile/components/features/simulation';
import { Screen, ScreenHeader } from '@blinkbench/mobile/components/layout';
import { RetainedView } from '@blinkbench/mobile/components/ui';
import { useIsKeyboardVisible } from '@blinkbench/mobile/src/hooks/useIsKeyboardVisible';
import { useIsNarrowLayout } from '@blinkbench/mobile/src/hooks/useIsNarrowLayout';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { hideToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useEffect, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ActionBar } from './ActionBar';
import { CircuitPane, type TaskOptions } from './CircuitPane';
import { HostHeader } from './HostHeader';
import { OpenProblemPanel } from './OpenProblemPanel';
import { PartProposalPrompt } from './PartProposalPrompt';
import { ProgramPane } from './ProgramPane';
import { ProgramTabs } from './ProgramTabs';
import { RunSidebar } from './RunSidebar';
import { SchematicProvider } from './SchematicProvider';
import { useWorkbench, type WorkbenchHandle, type WorkbenchOptions, type WorkbenchState } from './useWorkbench';
import { useWorkbenchLayout } from './useWorkbenchLayout';
import { useWorkbenchShortcuts } from './useWorkbenchShortcuts';
import { AddSceneButton, WorkbenchScene, WorkbenchSceneSheet } from './WorkbenchScene';
import { WorkbenchTitle, type TitleProps } from './WorkbenchTitle';
import { MuteButton, WorkbenchTools } from './WorkbenchTools';

/** The width of a title bar's buttons and padding, with the labelled scene switch. */
const TITLE_BAR_CONTROLS_PX = 282;
const TITLE_CHARACTER_PX = 9;
const RUN_STATUS_PX = 100;

interface WorkbenchProps extends WorkbenchOptions, TitleProps {
  onBack: () => void;
  onSave: () => void;
  /** Makes "Edit as C" work on a copy of the circuit, which the host opens with `source` as its program. */
  onCopyAsSketch?: (source: string) => void;
  /** Replaces the back button and title. On a phone, the tools then float over the canvas. */
  header?: ReactNode;
  /** A button at the end of the title bar. On a phone, a run's tools replace it. */
  trailing?: ReactNode;
  /** Shown between the top bar and the editors. */
  banner?: ReactNode;
  /** Ends the action bar in place of Save, which `header` must then offer. */
  lastButton?: ReactElement;
  task?: TaskOptions;
  ref?: Ref<WorkbenchHandle>;
}

function getProgramClasses({ isWide, isCodeVisible, hasScene }: WorkbenchState, canFitThreeColumns: boolean): string {
  if (!isWide) return 'absolute inset-0 bg-canvas';
  return mergeClasses(
    'border-l border-line bg-canvas',
    hasScene && !canFitThreeColumns ? 'w-[330px]' : 'w-[410px]',
    !isCodeVisible && 'absolute inset-y-0',
  );
}

/** A whole screen that edits and runs one circuit. Its host decides where the circuit is stored. */
export function Workbench({
  title,
  subtitle,
  onRename,
  onBack,
  onSave,
  onCopyAsSketch,
  header,
  trailing,
  banner,
  lastButton,
  task,
  ref,
  ...options
}: WorkbenchProps): ReactElement {
  const editorRef = useRef<CircuitEditorHandle>(null);
  const workbench = useWorkbench(options, editorRef);
  const { isWide, isCodeInFront } = workbench;
  const { actionBarPlacement, hasSidebar, hasToolRail } = useWorkbenchLayout();
  const isTitleTruncated = useIsNarrowLayout(
    TITLE_BAR_CONTROLS_PX + Math.max(RUN_STATUS_PX, title.length * TITLE_CHARACTER_PX),
  );
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  // The code editor's symbol toolbar replaces everything between it and the keyboard.
  const isTypingSketch = isKeyboardVisible && isCodeInFront && workbench.isTyped;

  useWorkbenchShortcuts(workbench, onSave);
  useImperativeHandle(ref, () => ({
    run: workbench.run,
    stop: workbench.stop,
    replay: workbench.replay,
    clearSelection: workbench.clearSelection,
    editCircuit: workbench.editCircuit,
    getLastRun: workbench.getLastRun,
  }));
  // A toast's action cannot outlive the editor that it acts on.
  useEffect(() => hideToast, []);

  const isSceneBeside = workbench.hasScene && isWide;
  const hasSceneSwitch = workbench.hasScene && !isWide && !isCodeInFront;
  const sceneSwitchPlacement = hasSceneSwitch ? (header ? 'tools' : 'titleBar') : undefined;
  const sceneAccess = task?.isSceneLocked ? 'none' : 'all';
  const isSceneSheetOpen = useStore(workbench.editorStore, (state) => state.isSceneSheetOpen);
  const isAudible = useStore(workbench.history, ({ value }) => hasSound(value));
  const areToolsFloating = (header !== undefined || workbench.hasScene) && !isWide && !hasToolRail;
  const isStopped = workbench.status === 'stopped';
  const hasFloatingUndo = useStore(
    workbench.history,
    ({ canUndo, canRedo }) => areToolsFloating && (canUndo || canRedo),
  );
  const fitView = (): void => editorRef.current?.fitView();
  const tools = (
    <WorkbenchTools workbench={workbench} sceneSwitchPlacement={sceneSwitchPlacement} onFitView={fitView} />
  );
  const actionBar = (
    <ActionBar workbench={workbench} placement={actionBarPlacement} lastButton={lastButton} onSave={onSave} />
  );

  const sidebar = (!isStopped || workbench.hasLastOutput) && <RunSidebar workbench={workbench} />;

  function renderTitleTools(): ReactNode {
    if (sceneSwitchPlacement !== 'titleBar') return !isWide && !hasToolRail && tools;
    return (
      <>
        <SceneSwitch
          className={isTitleTruncated ? 'w-[88px]' : 'w-[140px]'}
          isIconOnly={isTitleTruncated}
          isSceneSelected={workbench.isSceneInFront}
          onChange={workbench.setSceneInFront}
        />
        {!isStopped && !hasToolRail && (
          <DebugToolsButton controller={workbench.controller} instruments={workbench.instruments} />
        )}
      </>
    );
  }

  function renderCanvasOverlay(): ReactNode {
    if (!workbench.isSceneInFront) return null;
    return (
      <WorkbenchScene
        workbench={workbench}
        access={sceneAccess}
        tools={areToolsFloating && sceneSwitchPlacement === 'tools' && tools}
        runButton={areToolsFloating && sceneSwitchPlacement === 'titleBar' && isAudible && <MuteButton />}
      />
    );
  }

  function renderTitleBar(): ReactNode {
    if (header && !isCodeInFront) return null;
    return (
      <ScreenHeader
        backIcon={header ? 'cpu' : undefined}
        onBack={isCodeInFront ? () => workbench.setCodeVisible(false) : onBack}
        className={isCodeInFront || hasSceneSwitch ? 'gap-1.5' : undefined}
        trailing={
          <>
            {renderTitleTools()}
            {!isCodeInFront && (isWide || isStopped) && trailing}
          </>
        }
      >
        {isCodeInFront ? (
          <ProgramTabs workbench={workbench} />
        ) : (
          <WorkbenchTitle workbench={workbench} title={title} subtitle={subtitle} onRename={onRename} />
        )}
      </ScreenHeader>
    );
  }

  function renderProgramPanel(): ReactNode {
    const { openProblem } = workbench.problems;
    if (!isCodeInFront || isTypingSketch) return null;
    if (!openProblem) return task?.renderGoalPanel?.(workbench.status, true);
    return <OpenProblemPanel workbench={workbench} diagnostic={openProblem} areFixesEnabled={task?.areFixesEnabled} />;
  }

  return (
    <SchematicProvider workbench={workbench}>
      <Screen>
        <View className="flex-row">
          <View className="flex-1">
            {!isTypingSketch && (
              <HostHeader workbench={workbench} instructions={task?.instructions}>
                {header}
              </HostHeader>
            )}
            {renderTitleBar()}
          </View>
          {actionBarPlacement !== 'bottom' && (
            <View className="flex-row items-center border-b border-line pr-3">
              {isWide && tools}
              {actionBar}
            </View>
          )}
        </View>
        {banner}
        <View className="flex-1 flex-row overflow-hidden">
          {hasToolRail && <View className="border-r border-line px-0.5 pt-1">{tools}</View>}
          <View className="flex-1 flex-row">
            <RetainedView isVisible={!isCodeInFront} className={isWide ? 'z-10 flex-1' : 'absolute inset-0'}>
              <CircuitPane
                workbench={workbench}
                hasSidebar={hasSidebar || isSceneBeside}
                overlay={renderCanvasOverlay()}
                canvasAction={!task && <AddSceneButton workbench={workbench} />}
                tools={
                  areToolsFloating
                    ? (hasFloatingUndo || !isStopped || sceneSwitchPlacement === 'tools') && tools
                    : undefined
                }
                editorRef={editorRef}
                {...task}
              />
            </RetainedView>
            {isSceneBeside && (
              <View className="flex-1 border-l border-line">
                <WorkbenchScene workbench={workbench} access={sceneAccess} />
                {sidebar}
              </View>
            )}
            <RetainedView isVisible={workbench.isCodeVisible} className={getProgramClasses(workbench, hasSidebar)}>
              {isWide && (
                <View className="border-b border-line bg-page px-4 py-3">
                  <ProgramTabs workbench={workbench} />
                </View>
              )}
              <ProgramPane workbench={workbench} panel={renderProgramPanel()} onCopyAsSketch={onCopyAsSketch} />
            </RetainedView>
          </View>
          {hasSidebar && !isSceneBeside && sidebar}
        </View>
        {actionBarPlacement === 'bottom' && !isTypingSketch && actionBar}
        {actionBarPlacement !== 'bottom' && !isKeyboardVisible && <View style={{ height: insets.bottom }} />}
        {workbench.shouldProposeParts && <PartProposalPrompt workbench={workbench} onFitView={fitView} />}
        {isSceneSheetOpen && <WorkbenchSceneSheet workbench={workbench} isSceneFixed={task !== undefined} />}
      </Screen>
    </SchematicProvider>
  );
}
