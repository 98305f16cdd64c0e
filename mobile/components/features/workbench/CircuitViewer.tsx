import { CircuitEditor, type CircuitEditorHandle } from '@blinkbench/mobile/components/features/circuit-editor';
import { SceneSwitch } from '@blinkbench/mobile/components/features/scenes';
import {
  hasSensorControls,
  SerialMonitor,
  SimulationPane,
  useAutomaticRun,
  WarningRow,
  type PaneTab,
  type RunnableCircuit,
} from '@blinkbench/mobile/components/features/simulation';
import { Screen, ScreenHeader } from '@blinkbench/mobile/components/layout';
import { IconButton, Panel, ToolbarButton } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useRef, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { OpenProblemPanel } from './OpenProblemPanel';
import { RunningProgram } from './RunningProgram';
import { useCircuit, useHasSerialCalls, useOperableSchematic, useSchematic } from './useCircuit';
import { useWorkbench } from './useWorkbench';
import { useWorkbenchLayout } from './useWorkbenchLayout';
import { WorkbenchScene } from './WorkbenchScene';
import { WorkbenchTitle } from './WorkbenchTitle';

const MIN_BOTTOM_PADDING = 12;

interface CircuitViewerProps extends PropsWithChildren {
  title: string;
  /** Read once. */
  circuit: RunnableCircuit;
  /** The main button of the bottom bar. */
  action: ReactNode;
  onClose: () => void;
}

function ignoreChange(): void {}

/** A whole screen that runs a circuit at once, muted, and cannot edit it. Children go in the panel above the bar. */
export function CircuitViewer({ title, circuit, action, onClose, children }: CircuitViewerProps): ReactElement {
  const { t } = useTranslation('workbench');
  const insets = useSafeAreaInsets();
  const { hasSidebar } = useWorkbenchLayout();
  const editorRef = useRef<CircuitEditorHandle>(null);
  const [isMuted, setIsMuted] = useState(true);
  const [paneTab, setPaneTab] = useState<PaneTab>();
  const workbench = useWorkbench(
    {
      initialCircuit: circuit,
      isMuted,
      isSceneInitiallyInFront: true,
      view: 'circuit',
      onChange: ignoreChange,
      onViewChange: ignoreChange,
    },
    editorRef,
  );
  const { controller, problems, status, hasScene, isSceneInFront } = workbench;
  const operableSchematic = useOperableSchematic(workbench);
  const usesSerial = useHasSerialCalls(workbench);
  const scene = <WorkbenchScene workbench={workbench} access="drag" />;
  const schematic = useSchematic(workbench);
  const hasOutput = useStore(controller.store, ({ serialLines }) => serialLines.length > 0);
  const isRunning = status === 'running';

  useAutomaticRun(controller, useCircuit(workbench));

  function setCodeVisible(isVisible: boolean): void {
    problems.close();
    setPaneTab(isVisible ? 'program' : undefined);
  }

  function renderPanel(): ReactElement {
    if (paneTab) {
      return (
        <SimulationPane
          controller={controller}
          schematic={operableSchematic}
          problems={problems}
          programView={<RunningProgram workbench={workbench} size="compact" />}
          usesSerial={usesSerial}
          selectedTab={paneTab}
          onSelectTab={setPaneTab}
        />
      );
    }
    return (
      <Panel contentClassName="pb-1">
        <WarningRow problems={problems} />
        {children}
        {hasOutput && (
          <SerialMonitor
            controller={controller}
            className={workbench.isWide ? 'h-72 flex-none basis-auto' : 'h-[68px] flex-none basis-auto'}
          />
        )}
      </Panel>
    );
  }

  const panel = problems.openProblem ? (
    <OpenProblemPanel
      workbench={{ ...workbench, setCodeVisible }}
      diagnostic={problems.openProblem}
      areFixesEnabled={false}
    />
  ) : (
    renderPanel()
  );
  const bar = (
    <View
      role="toolbar"
      className="flex-row gap-2 bg-card px-4 pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      <ToolbarButton
        variant="secondary"
        icon="code"
        label={t('actions.code')}
        isOn={paneTab !== undefined}
        onPress={() => setCodeVisible(paneTab === undefined)}
      />
      <ToolbarButton
        variant={isRunning ? 'dangerTint' : 'tint'}
        icon={isRunning ? 'ion:stop' : 'ion:play'}
        label={t(isRunning ? 'actions.stop' : 'actions.run')}
        onPress={isRunning ? () => controller.stop() : workbench.run}
      />
      <View className="flex-[2.9]">{action}</View>
    </View>
  );

  return (
    <Screen>
      <ScreenHeader
        backIcon="x"
        onBack={onClose}
        trailing={
          <>
            {hasSensorControls(operableSchematic) && (
              <IconButton
                variant="ghost"
                icon="sliders"
                label={t('run:tabs.sensors')}
                onPress={() => setPaneTab(paneTab === 'sensors' ? undefined : 'sensors')}
              />
            )}
            <IconButton
              variant="ghost"
              icon={isMuted ? 'volume-x' : 'volume-2'}
              label={t(isMuted ? 'actions.unmute' : 'actions.mute')}
              onPress={() => setIsMuted(!isMuted)}
            />
            {!workbench.isWide && !isSceneInFront && (
              <IconButton
                variant="ghost"
                icon="maximize"
                label={t('actions.fitView')}
                onPress={() => editorRef.current?.fitView()}
              />
            )}
          </>
        }
      >
        <WorkbenchTitle workbench={workbench} title={title} subtitle={t('sharing:received.stopped')} />
      </ScreenHeader>
      {hasScene && !workbench.isWide && (
        <SceneSwitch className="mx-4 my-1" isSceneSelected={isSceneInFront} onChange={workbench.setSceneInFront} />
      )}
      <View className="flex-1 flex-row overflow-hidden">
        <View className="flex-1">
          <CircuitEditor
            isReadOnly
            ref={editorRef}
            schematic={schematic}
            onChange={ignoreChange}
            onUndo={ignoreChange}
            isPaletteOpen={false}
            onPaletteOpenChange={ignoreChange}
            live={status === 'stopped' ? undefined : controller}
            highlight={problems.highlight}
            panel={hasSidebar ? undefined : panel}
            overlay={isSceneInFront && scene}
            isCanvasHidden={isSceneInFront}
          />
        </View>
        {hasScene && workbench.isWide && <View className="flex-1 border-l border-line">{scene}</View>}
        {hasSidebar && (
          <View className="w-[380px] justify-between overflow-hidden border-l border-line bg-card">
            {panel}
            {bar}
          </View>
        )}
      </View>
      {!hasSidebar && bar}
    </Screen>
  );
}
