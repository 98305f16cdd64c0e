import type { Schematic } from '@blinkbench/engine/circuit';
import { ConsoleInput, IconButton, Panel, SegmentedTabs } from '@blinkbench/mobile/components/ui';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ModuleController, useHasLinkedModule } from './ModuleController';
import { hasSensorControls, SensorControls } from './SensorControls';
import { SerialMonitor } from './SerialMonitor';
import type { SimulationController } from './simulation-controller';
import type { Problems } from './useProblems';
import { WarningRow } from './WarningRow';

const TABS = [
  { value: 'program', icon: 'layers' },
  { value: 'serial', icon: 'terminal' },
  { value: 'sensors', icon: 'sliders' },
  { value: 'controller', icon: 'ion:game-controller' },
] as const;

export type PaneTab = (typeof TABS)[number]['value'];

const CONTENT_HEIGHT_FRACTION = 0.26;
const MIN_HEIGHT_FOR_MONITOR_TITLE = 200;
const INSTRUMENT_EXTRA_HEIGHT = 52;

function useContentHeight(): number {
  return Math.round(useWindowDimensions().height * CONTENT_HEIGHT_FRACTION);
}

interface SimulationPaneProps {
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
  const height = useContentHeight();
  const hasModule = useHasLinkedModule(controller);
  const hasSensors = hasSensorControls(schematic);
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
  const hasInstrument = Boolean(tab === 'program' ? stepPanel : plotter);

  return (
    <Panel contentClassName="p-0">
      <WarningRow problems={problems} className="mx-4" />
      <SegmentedTabs className="mx-4" options={options} value={tab} onChange={onSelectTab} />
      <View
        className="shrink"
        style={tab !== 'controller' && { height: hasInstrument ? height + INSTRUMENT_EXTRA_HEIGHT : height }}
      >
        {tab === 'controller' && (
          <ScrollView contentContainerClassName="px-4 pb-2">
            <ModuleController controller={controller} />
          </ScrollView>
        )}
        {tab === 'program' && <View className="flex-1 border-t border-line bg-canvas">{programView}</View>}
        {tab === 'program' && stepPanel}
        {tab === 'serial' && !plotter && (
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
        )}
        {tab === 'sensors' && (
          <>
            <ScrollView className="grow-0" contentContainerClassName="px-5 pt-1">
              <SensorControls controller={controller} schematic={schematic} />
            </ScrollView>
            {!plotter && (
              <SerialMonitor
                controller={controller}
                hasTitle={height >= MIN_HEIGHT_FOR_MONITOR_TITLE}
                className="mx-4 mb-3 min-h-[68px]"
              />
            )}
          </>
        )}
        {(tab === 'serial' || tab === 'sensors') && plotter && (
          <View className="mx-4 mb-3 min-h-32 flex-1">{plotter}</View>
        )}
      </View>
    </Panel>
  );
}

interface SerialOutputPanelProps {
  controller: SimulationController;
  onClose: () => void;
}

/** What a finished run printed. */
export function SerialOutputPanel({ controller, onClose }: SerialOutputPanelProps): ReactElement {
  const { t } = useTranslation('run');
  return (
    <Panel
      title={t('serial.title')}
      subtitle={t('serial.lastRun')}
      onClose={onClose}
      style={{ height: useContentHeight() }}
      className="min-h-44"
      contentClassName="flex-1"
    >
      <SerialMonitor controller={controller} />
    </Panel>
  );
}
