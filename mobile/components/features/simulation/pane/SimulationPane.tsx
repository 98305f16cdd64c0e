import type { Schematic } from '@blinkbench/engine/circuit';
import { ConsoleInput, IconButton, Panel, RetainedView, SegmentedTabs } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { memo, useEffect, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { ModuleController, useHasLinkedModule } from '../inputs/ModuleController';
import { PrerenderGate } from '../PrerenderGate';
import { countSensorControls, SensorControls } from '../inputs/SensorControls';
import { SerialMonitor } from '../serial/SerialMonitor';
import type { SimulationController } from '../run/simulation-controller';
import { usePaneContentHeight } from './usePaneContentHeight';
import type { Problems } from '../problems/useProblems';
import { IsPageVisibleContext } from '../useVisibleRunState';
import { WarningRow } from '../problems/WarningRow';

const TABS = [
  { value: 'program', icon: 'layers' },
  { value: 'serial', icon: 'terminal' },
  { value: 'sensors', icon: 'sliders' },
  { value: 'controller', icon: 'ion:game-controller' },
] as const;

export type PaneTab = (typeof TABS)[number]['value'];

const MIN_HEIGHT_FOR_MONITOR_TITLE = 200;
const INSTRUMENT_EXTRA_HEIGHT = 52;
const MAX_FULL_WIDTH_SLIDER_COUNT = 2;
/** Fits two rows of sliders, the labels of a third as a cue to scroll, and one serial line. */
const MIN_HEIGHT_FOR_SLIDER_ROWS = 216;

/** Stays mounted while hidden, so that showing it only updates its text. */
function PanePage({ controller, isVisible, children }: ComponentProps<typeof PrerenderGate>): ReactElement {
  return (
    <RetainedView isVisible={isVisible} className="absolute inset-0">
      <PrerenderGate controller={controller} isVisible={isVisible}>
        <IsPageVisibleContext value={isVisible}>{children}</IsPageVisibleContext>
      </PrerenderGate>
    </RetainedView>
  );
}

const SerialConsole = memo(function SerialConsole({ controller }: { controller: SimulationController }): ReactElement {
  const { t } = useTranslation('run');
  return (
    <SerialMonitor controller={controller} className="mx-4 mb-3">
      <ConsoleInput
        label={t('serial.input')}
        leading={
          <IconButton
            variant="overlay"
            icon="trash-2"
            label={t('common:actions.clear')}
            onPress={() => controller.clearSerialLines()}
          />
        }
        onSend={(text) => controller.sendSerialLine(text)}
      />
    </SerialMonitor>
  );
});

interface SimulationPaneProps {
  /** False while the host keeps the pane mounted out of sight. */
  isVisible: boolean;
  controller: SimulationController;
  schematic: Schematic;
  problems: Problems;
  /** The running program. Omit it where the program is already visible. */
  programView?: ReactNode;
  /** Goes under the program while the run is stepped. */
  stepPanel?: ReactNode;
  /** Takes the place of the serial monitor. */
  plotter?: ReactNode;
  /** Until the learner picks one, the pane opens on Controller or Sensors if the circuit has a use for it. */
  selectedTab: PaneTab | undefined;
  onSelectTab: (tab: PaneTab) => void;
}

/** The tabbed pane under the canvas during a run. */
export function SimulationPane({
  isVisible,
  controller,
  schematic,
  problems,
  programView,
  stepPanel,
  plotter,
  selectedTab,
  onSelectTab,
}: SimulationPaneProps): ReactElement {
  const { t } = useTranslation('run');
  const [isCollapsed, setIsCollapsed] = useState(false);
  const sliderCount = countSensorControls(schematic);
  const contentHeight = usePaneContentHeight();
  const hasModule = useHasLinkedModule(controller);
  const hasSensors = sliderCount > 0;
  const isOffered = {
    program: Boolean(programView),
    serial: true,
    sensors: hasSensors || !hasModule,
    controller: hasModule,
  };
  const preferredTab = selectedTab ?? (hasModule ? 'controller' : hasSensors ? 'sensors' : 'program');
  const options = TABS.filter(({ value }) => isOffered[value]).map((option) => ({
    ...option,
    label: t(`tabs.${option.value}`),
  }));
  const tab = (options.find(({ value }) => value === preferredTab) ?? options[0]).value;
  const height =
    tab === 'sensors' && sliderCount > 1 ? Math.max(contentHeight, MIN_HEIGHT_FOR_SLIDER_ROWS) : contentHeight;
  const hasInstrument = Boolean(tab === 'program' ? stepPanel : plotter);
  const visibleTab = isVisible && !isCollapsed ? tab : undefined;
  const plotterView = <View className="mx-4 mb-3 min-h-32 flex-1">{plotter}</View>;
  if (!isVisible && isCollapsed) setIsCollapsed(false);

  // On a phone, the hidden serial input would keep the focus.
  useEffect(() => (visibleTab === 'serial' ? () => Keyboard.dismiss() : undefined), [visibleTab]);

  function selectTab(nextTab: PaneTab): void {
    setIsCollapsed(false);
    onSelectTab(nextTab);
  }

  return (
    <Panel
      contentClassName={isCollapsed ? 'p-0 pb-2' : 'p-0'}
      isCollapsed={isCollapsed}
      onCollapsedChange={setIsCollapsed}
    >
      <WarningRow problems={problems} className="mx-4" />
      <SegmentedTabs className="mx-4" options={options} value={tab} onChange={selectTab} />
      <View
        className={isCollapsed ? 'hidden' : 'shrink'}
        style={tab !== 'controller' && { height: hasInstrument ? height + INSTRUMENT_EXTRA_HEIGHT : height }}
      >
        {isVisible && tab === 'controller' && (
          <ScrollView contentContainerClassName="px-4 pb-2">
            <ModuleController controller={controller} />
          </ScrollView>
        )}
        <PanePage controller={controller} isVisible={visibleTab === 'program'}>
          <View className="flex-1 border-t border-line bg-canvas">{programView}</View>
          {visibleTab === 'program' && stepPanel}
        </PanePage>
        <PanePage controller={controller} isVisible={visibleTab === 'serial'}>
          {plotter ? visibleTab === 'serial' && plotterView : <SerialConsole controller={controller} />}
        </PanePage>
        <PanePage controller={controller} isVisible={visibleTab === 'sensors'}>
          <ScrollView className="grow-0" contentContainerClassName="px-5 pt-1">
            <SensorControls
              controller={controller}
              schematic={schematic}
              columnCount={sliderCount > (plotter ? 1 : MAX_FULL_WIDTH_SLIDER_COUNT) ? 2 : 1}
            />
          </ScrollView>
          {plotter ? (
            visibleTab === 'sensors' && plotterView
          ) : (
            <SerialMonitor
              controller={controller}
              hasTitle={contentHeight >= MIN_HEIGHT_FOR_MONITOR_TITLE}
              className="mx-4 mb-3 min-h-[68px]"
            />
          )}
        </PanePage>
      </View>
    </Panel>
  );
}
