import { getPartDefinition, type Schematic } from '@blinkbench/engine/circuit';
import {
  getKeyGridHeight,
  isKeysInput,
  listOperableInputs,
} from '@blinkbench/mobile/components/features/circuit-canvas';
import { IconButton, Panel, SegmentedTabs } from '@blinkbench/mobile/components/ui';
import { useNextFrameValue } from '@blinkbench/mobile/src/hooks/useNextFrameValue';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ModuleController, useHasLinkedModule } from '../inputs/ModuleController';
import { countSensorControls, SensorControls } from '../inputs/SensorControls';
import { SerialInput } from '../serial/SerialInput';
import { SerialMonitor } from '../serial/SerialMonitor';
import type { SimulationController } from '../run/simulation-controller';
import { usePaneContentHeight } from './usePaneContentHeight';
import type { Problems } from '../problems/useProblems';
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
/** A warning row of one line, with the gap under it. */
const WARNING_ROW_HEIGHT = 52;
const MAX_FULL_WIDTH_SLIDER_COUNT = 2;
/** Fits two rows of sliders, the labels of a third as a cue to scroll, and one serial line. */
const MIN_HEIGHT_FOR_SLIDER_ROWS = 216;
/** The serial monitor under the sensors, with its margin. */
const MIN_MONITOR_HEIGHT = 80;

function hasOutputParts({ components }: Schematic): boolean {
  return components.some(({ type }) =>
    Object.values(getPartDefinition(type).outputs).some(({ isDetail }) => !isDetail),
  );
}

function SerialConsole({ controller }: { controller: SimulationController }): ReactElement {
  const { t } = useTranslation('run');
  return (
    <SerialMonitor controller={controller} className="mx-4 mb-3">
      <SerialInput
        controller={controller}
        leading={
          <IconButton
            variant="overlay"
            icon="trash-2"
            label={t('common:actions.clear')}
            onPress={() => controller.clearSerialLines()}
          />
        }
      />
    </SerialMonitor>
  );
}

interface SimulationPaneProps {
  controller: SimulationController;
  schematic: Schematic;
  problems: Problems;
  /** The running program. Omit it where the program is already visible. */
  programView?: ReactNode;
  /** Goes under the program while the run is stepped. */
  stepPanel?: ReactNode;
  /** Replaces the serial monitor. */
  plotter?: ReactNode;
  usesSerial: boolean;
  /** Collapses the pane until the learner opens it, unless it holds a pad, keys, a step or a plot. */
  isCollapsePreferred?: boolean;
  /** Until the learner picks one, the pane opens on Controller, Sensors or Serial if the circuit has a use for it. */
  selectedTab: PaneTab | undefined;
  onSelectTab: (tab: PaneTab) => void;
}

/** The tabbed pane under the canvas during a run. */
export function SimulationPane({
  controller,
  schematic,
  problems,
  programView,
  stepPanel,
  plotter,
  usesSerial,
  isCollapsePreferred = false,
  selectedTab,
  onSelectTab,
}: SimulationPaneProps): ReactElement {
  const { t } = useTranslation('run');
  const [isCollapseChosen, setIsCollapsed] = useState<boolean>();
  const sliderCount = countSensorControls(schematic);
  const contentHeight = usePaneContentHeight();
  const hasModule = useHasLinkedModule(controller);
  const keysInput = schematic.components.flatMap(listOperableInputs).find(isKeysInput);
  const isCollapsed = isCollapseChosen ?? (isCollapsePreferred && !hasModule && !keysInput && !stepPanel && !plotter);
  const hasSensors = sliderCount > 0;
  const isAvailable = {
    program: Boolean(programView),
    serial: true,
    sensors: hasSensors || !hasModule,
    controller: hasModule,
  };
  const outputTab = usesSerial && !hasOutputParts(schematic) ? 'serial' : 'program';
  const preferredTab = selectedTab ?? (hasModule ? 'controller' : hasSensors ? 'sensors' : outputTab);
  const options = TABS.filter(({ value }) => isAvailable[value]).map((option) => ({
    ...option,
    label: t(`tabs.${option.value}`),
  }));
  const tab = (options.find(({ value }) => value === preferredTab) ?? options[0]).value;
  const hasMonitor = usesSerial || !hasSensors;
  const sensorsHeight = Math.max(
    sliderCount > 1 ? MIN_HEIGHT_FOR_SLIDER_ROWS : 0,
    keysInput ? getKeyGridHeight(keysInput) + (hasMonitor ? MIN_MONITOR_HEIGHT : 0) : 0,
  );
  const hasInstrument = Boolean(tab === 'program' ? stepPanel : plotter);
  // The program scrolls, so a warning row takes its height from the program instead of the canvas.
  const warningHeight = tab === 'program' && !stepPanel && problems.diagnostics.length > 0 ? WARNING_ROW_HEIGHT : 0;
  const height =
    Math.max(contentHeight - warningHeight, tab === 'sensors' ? sensorsHeight : 0) +
    (hasInstrument ? INSTRUMENT_EXTRA_HEIGHT : 0);
  const isSizedByContent = tab === 'controller' || (tab === 'sensors' && !hasMonitor && !plotter);
  // The first frame of a run shows the circuit and the tabs. Content that sets the pane's height cannot follow later.
  const hasContent = useNextFrameValue(true, isSizedByContent);
  const visibleTab = hasContent && !isCollapsed ? tab : undefined;
  const plotterView = <View className="mx-4 mb-3 min-h-32 flex-1">{plotter}</View>;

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
        style={tab !== 'controller' && (isSizedByContent ? { maxHeight: height } : { height })}
      >
        {visibleTab === 'controller' && (
          <ScrollView contentContainerClassName="px-4 pb-2">
            <ModuleController controller={controller} />
          </ScrollView>
        )}
        {visibleTab === 'program' && (
          <>
            <View className="flex-1 border-t border-line bg-canvas">{programView}</View>
            {stepPanel}
          </>
        )}
        {visibleTab === 'serial' && (plotter ? plotterView : <SerialConsole controller={controller} />)}
        {visibleTab === 'sensors' && (
          <>
            <ScrollView className="grow-0" contentContainerClassName="px-5 pt-1">
              <SensorControls
                controller={controller}
                schematic={schematic}
                columnCount={sliderCount > (plotter ? 1 : MAX_FULL_WIDTH_SLIDER_COUNT) ? 2 : 1}
              />
            </ScrollView>
            {plotter
              ? plotterView
              : hasMonitor && (
                  <SerialMonitor
                    controller={controller}
                    hasTitle={contentHeight >= MIN_HEIGHT_FOR_MONITOR_TITLE}
                    className="mx-4 mb-3 min-h-[68px]"
                  />
                )}
          </>
        )}
      </View>
    </Panel>
  );
}
