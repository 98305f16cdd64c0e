import { SUPPLY_VOLTAGE, type Size } from '@blinkbench/engine/circuit';
import { MeasuredView } from '@blinkbench/mobile/components/features/circuit-canvas';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { getAxisWidth, type Range } from './plot-geometry';
import { PinLine, PlotContext, SeriesLines } from './PlotLines';

const PIN_AXIS_LABELS = [`${SUPPLY_VOLTAGE} V`, '0 V'];

function AxisLabel({ text }: { text: ReactNode }): ReactElement {
  return (
    <Text variant="mono" numberOfLines={1} allowFontScaling={false} className="text-xs leading-3 text-code-muted">
      {text}
    </Text>
  );
}

function TimeText({ edge }: { edge: keyof Range }): string {
  return useFormatters().formatSeconds(use(PlotContext).timeRange[edge]);
}

interface PlotLaneProps {
  /** The accessible name. */
  label: string;
  /** Goes beside the axis labels. */
  title?: string;
  /** From top to bottom. */
  axisLabels: string[];
  axisWidth: number;
  /** The lane's share of the plotter's height. */
  flex: number;
  children: (size: Size) => ReactElement;
}

function PlotLane({ label, title, axisLabels, axisWidth, flex, children }: PlotLaneProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} className="min-h-6 flex-row" style={{ flex }}>
      <View className="flex-row items-center pr-1.5" style={{ width: axisWidth }}>
        {title !== undefined && <AxisLabel text={title} />}
        <View className="flex-1 items-end justify-between self-stretch">
          {axisLabels.map((axisLabel, index) => (
            <AxisLabel key={index} text={axisLabel} />
          ))}
        </View>
      </View>
      <MeasuredView className="flex-1 overflow-hidden rounded bg-code-raised">
        {(size) => (
          <Svg {...size} style={StyleSheet.absoluteFill}>
            {children(size)}
          </Svg>
        )}
      </MeasuredView>
    </View>
  );
}

interface PlotLanesProps {
  controller: SimulationController;
  plottedPinNames: readonly string[];
  hasSeries: boolean;
  /** The limits of the printed values. */
  minValue: number;
  maxValue: number;
}

/** One lane for the printed series and one for each pin, above their time axis. */
export function PlotLanes({
  controller,
  plottedPinNames,
  hasSeries,
  minValue,
  maxValue,
}: PlotLanesProps): ReactElement {
  const { t } = useTranslation('debugger');
  const { formatNumber } = useFormatters();
  const valueLabels = hasSeries ? [formatNumber(maxValue), formatNumber(minValue)] : [];
  const [max, min] = valueLabels;
  const pinTitles = plottedPinNames.map((pinName) => t('values.pin', { pinName }));
  const axisWidth = getAxisWidth([...valueLabels, ...pinTitles.map((title) => `${title} ${PIN_AXIS_LABELS[0]}`)]);
  return (
    <View className="flex-1 gap-1 pb-2 pl-2.5 pr-3">
      {hasSeries && (
        <PlotLane
          label={t('plotter.printedLane', { min, max })}
          axisLabels={valueLabels}
          axisWidth={axisWidth}
          flex={3}
        >
          {(size) => <SeriesLines {...size} />}
        </PlotLane>
      )}
      {plottedPinNames.map((pinName, index) => (
        <PlotLane
          key={pinName}
          label={t('plotter.pinLane', { pinName })}
          title={pinTitles[index]}
          axisLabels={PIN_AXIS_LABELS}
          axisWidth={axisWidth}
          flex={1}
        >
          {(size) => <PinLine {...size} controller={controller} pinName={pinName} />}
        </PlotLane>
      ))}
      <View className="flex-row justify-between" style={{ paddingLeft: axisWidth }}>
        <AxisLabel text={<TimeText edge="min" />} />
        <AxisLabel text={<TimeText edge="max" />} />
      </View>
    </View>
  );
}
