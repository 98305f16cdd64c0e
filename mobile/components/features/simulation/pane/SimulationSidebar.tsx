import type { Schematic } from '@blinkbench/engine/circuit';
import { Button, SectionLabel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { ModuleController, useHasLinkedModule } from '../inputs/ModuleController';
import { hasSensorControls, SensorControls } from '../inputs/SensorControls';
import { SerialInput } from '../serial/SerialInput';
import { SerialMonitor } from '../serial/SerialMonitor';
import type { SimulationController } from '../run/simulation-controller';
import type { Problems } from '../problems/useProblems';
import { WarningRow } from '../problems/WarningRow';

const MIN_HEIGHT_FOR_PAD_AND_MONITOR = 560;

interface SimulationSidebarProps {
  controller: SimulationController;
  schematic: Schematic;
  problems: Problems;
  /** Goes first, so that a short window shows it without scrolling. */
  stepPanel: ReactNode;
  /** Goes below the sensors during a run. */
  inspector: ReactNode;
  /** Replaces the serial monitor. */
  plotter: ReactNode;
  /** Whether it has only part of the window's height. */
  isShort?: boolean;
  className?: string;
}

/** Warnings, sensors and the serial monitor in one column, for windows with space for it. */
export function SimulationSidebar({
  controller,
  schematic,
  problems,
  stepPanel,
  inspector,
  plotter,
  isShort = false,
  className,
}: SimulationSidebarProps): ReactElement {
  const { t } = useTranslation('run');
  const isActive = useStore(controller.store, (state) => state.status !== 'stopped');
  const hasModule = useHasLinkedModule(controller);
  // The pad shows the latest reply itself.
  const shouldHideMonitor = (useWindowDimensions().height < MIN_HEIGHT_FOR_PAD_AND_MONITOR || isShort) && hasModule;
  return (
    <View className={mergeClasses('w-[300px] border-l border-line bg-card px-4 pb-4 pt-2', className)}>
      {isActive && <WarningRow problems={problems} className="my-2" />}
      {isActive && (
        <ScrollView className="grow-0">
          {stepPanel}
          {hasModule && (
            <View className="mb-2">
              <SectionLabel title={t('tabs.controller')} className="h-11 pl-1" />
              <ModuleController controller={controller} />
            </View>
          )}
          {hasSensorControls(schematic) && (
            <View className="px-1">
              <SectionLabel title={t('tabs.sensors')} className="h-11" />
              <SensorControls controller={controller} schematic={schematic} />
            </View>
          )}
          {inspector}
        </ScrollView>
      )}
      {plotter ? (
        <View className="mt-3 min-h-32 flex-1">{plotter}</View>
      ) : (
        !shouldHideMonitor && (
          <>
            <SectionLabel
              title={t('serial.title')}
              className="pl-1"
              trailing={
                <Button
                  variant="link"
                  size="sm"
                  className="px-2"
                  label={t('common:actions.clear')}
                  onPress={() => controller.clearSerialLines()}
                />
              }
            />
            <SerialMonitor controller={controller} className="min-h-28">
              {isActive && <SerialInput controller={controller} />}
            </SerialMonitor>
          </>
        )
      )}
    </View>
  );
}
