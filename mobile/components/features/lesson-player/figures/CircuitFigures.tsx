import type { CircuitContent } from '@blinkbench/contracts/records';
import { getSchematicBounds } from '@blinkbench/engine/circuit';
import { clampNumber } from '@blinkbench/engine/utilities';
import { CircuitCanvas, type LiveCircuit } from '@blinkbench/mobile/components/features/circuit-canvas';
import { SceneSwitch, SceneView } from '@blinkbench/mobile/components/features/scenes';
import {
  hasLinkableModule,
  hasSensorControls,
  hasSound,
  ModuleController,
  omitReadOnlySensors,
  SensorControls,
  SerialMonitor,
  useAutomaticRun,
  useSimulationController,
} from '@blinkbench/mobile/components/features/simulation';
import { Badge, ConsoleInput, IconButton } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { updateSettings, useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

const MIN_CANVAS_HEIGHT = 160;
const PAGE_MARGINS_WIDTH = 40;
const MAX_CANVAS_HEIGHT_FRACTION = 0.5;
/** Leaves space for the controls or the answers under the circuit. */
const MAX_COMPACT_CANVAS_HEIGHT_FRACTION = 0.38;

interface CircuitFigureProps {
  circuit: CircuitContent;
  /** The part of the window's height that the canvas leaves to other content. */
  reservedHeight?: number;
}

/** A fitted canvas on a card, or `sceneView` in its place. The children go under it. */
export function CircuitFigure({
  circuit,
  reservedHeight = 0,
  live,
  isCompact,
  sceneView,
  children,
}: PropsWithChildren<
  CircuitFigureProps & { live?: LiveCircuit; isCompact?: boolean; sceneView?: ReactNode }
>): ReactElement {
  const window = useWindowDimensions();
  const bounds = getSchematicBounds(circuit);
  const fittedHeight = bounds ? ((window.width - PAGE_MARGINS_WIDTH) * bounds.height) / bounds.width : 0;
  const maxHeightFraction = isCompact ? MAX_COMPACT_CANVAS_HEIGHT_FRACTION : MAX_CANVAS_HEIGHT_FRACTION;
  const height = clampNumber(
    Math.min(fittedHeight, window.height - reservedHeight),
    MIN_CANVAS_HEIGHT,
    window.height * maxHeightFraction,
  );
  return (
    <View className="overflow-hidden rounded-card border border-line bg-card">
      <View style={{ height }}>{sceneView || <CircuitCanvas isFigure schematic={circuit} live={live} />}</View>
      {children}
    </View>
  );
}

/** Runs `circuit`, with sliders for its sensors, and a pad for its Bluetooth module or a monitor for its serial text. */
export function LiveCircuitFigure({
  circuit,
  reservedHeight,
  children,
}: PropsWithChildren<CircuitFigureProps>): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  const controller = useSimulationController();
  const isRunning = useStore(controller.store, ({ status }) => status === 'running');
  const isMuted = useSettingsStore((settings) => settings.isMuted);
  const source = circuit.program.source ?? circuit.program.generatedC;
  const readsSerial = /\bSerial\.(available|read|parse)/.test(source);
  const [isSceneSelected, setIsSceneSelected] = useState(true);
  const operableSchematic = omitReadOnlySensors(circuit, circuit.scene);
  const hasModule = hasLinkableModule(circuit);
  const hasMonitor = !hasModule && (readsSerial || /\bSerial\.(print|write)/.test(source));

  useAutomaticRun(controller, circuit);

  return (
    <CircuitFigure
      circuit={circuit}
      reservedHeight={reservedHeight}
      live={controller}
      isCompact={Boolean(children) || hasModule || hasMonitor || hasSensorControls(operableSchematic)}
      sceneView={
        circuit.scene &&
        isSceneSelected && <SceneView setup={circuit.scene} schematic={circuit} controller={controller} />
      }
    >
      <View className="border-t border-line px-3 py-1">
        <View className="flex-row items-center pl-1">
          {circuit.scene ? (
            <SceneSwitch
              className="mr-auto w-[140px]"
              isSceneSelected={isSceneSelected}
              onChange={setIsSceneSelected}
            />
          ) : (
            <Badge
              tone={isRunning ? 'accent' : 'neutral'}
              icon="activity"
              label={t(isRunning ? 'figure.live' : 'figure.paused')}
              className="mr-auto"
            />
          )}
          {hasSound(circuit) && (
            <IconButton
              variant="ghost"
              icon={isMuted ? 'volume-x' : 'volume-2'}
              label={t(isMuted ? 'workbench:actions.unmute' : 'workbench:actions.mute')}
              onPress={() => updateSettings({ isMuted: !isMuted })}
            />
          )}
          <IconButton
            variant="ghost"
            icon="rotate-ccw"
            label={t('figure.restart')}
            onPress={() => {
              controller.stop();
              controller.run(circuit);
            }}
          />
          <IconButton
            variant="ghost"
            icon={isRunning ? 'pause' : 'play'}
            label={t(isRunning ? 'figure.pause' : 'figure.play')}
            onPress={() => (isRunning ? controller.step(circuit) : controller.run(circuit))}
          />
        </View>
        {children}
        {hasSensorControls(operableSchematic) && (
          <View className="px-1">
            <SensorControls controller={controller} schematic={operableSchematic} />
          </View>
        )}
        {hasModule && (
          <View className="mb-2">
            <ModuleController controller={controller} />
          </View>
        )}
        {hasMonitor && (
          <View className={`mb-2 ${readsSerial ? 'h-44' : 'h-[120px]'}`}>
            <SerialMonitor controller={controller} isScrollable={false}>
              {readsSerial && (
                <ConsoleInput label={t('run:serial.input')} onSend={(text) => controller.sendSerialText(`${text}\n`)} />
              )}
            </SerialMonitor>
          </View>
        )}
      </View>
    </CircuitFigure>
  );
}
