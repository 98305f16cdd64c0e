import { SUPPLY_VOLTAGE } from '@blinkbench/engine/circuit';
import { parsePrintedSeries } from '@blinkbench/engine/simulation';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { IconButton, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useTheme, type ColorName } from '@blinkbench/mobile/src/theme';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { getTimeRange, getValueRange } from './plot-geometry';
import { PlotLane } from './PlotLane';
import { PlottedPinsButton } from './PlottedPinsButton';
import type { Instruments } from './useInstruments';

const SERIES_COLORS: readonly ColorName[] = [
  'codeString',
  'codeKeyword',
  'codeVariable',
  'padSky',
  'padViolet',
  'padRose',
  'codeInk',
  'warning',
];
const PIN_VOLTAGE_RANGE = { min: 0, max: SUPPLY_VOLTAGE };

interface PlotterProps {
  controller: SimulationController;
  instruments: Instruments;
}

function PlotterContent({ controller, instruments: { plottedPinNames } }: PlotterProps): ReactElement {
  const { t } = useTranslation('debugger');
  const { colors } = useTheme();
  const { formatNumber, formatSeconds } = useFormatters();
  const clockMs = useStore(controller.store, (state) => state.clockMs);
  const serialLines = useStore(controller.store, (state) => state.serialLines);
  const firstLineText = useStore(controller.store, (state) => state.firstLineText);
  const series = useMemo(() => parsePrintedSeries(serialLines, firstLineText), [serialLines, firstLineText]);
  const timeRange = getTimeRange(series, clockMs, serialLines.at(0)?.index !== 0);
  const valueRange = getValueRange(series, timeRange.min);
  const [max, min] = [valueRange.max, valueRange.min].map((value) => formatNumber(value));
  const lines = series.map(({ label, points }, index) => ({
    name: typeof label === 'number' ? t('plotter.column', { column: label }) : label,
    points,
    color: colors[SERIES_COLORS[index % SERIES_COLORS.length]],
  }));

  if (lines.length + plottedPinNames.length === 0)
    return (
      <Text variant="caption" className="mr-24 p-3.5 text-code-muted">
        {t('plotter.empty')}
      </Text>
    );
  return (
    <>
      <ScrollView
        horizontal
        className="mr-[88px] h-11 shrink-0 grow-0"
        contentContainerClassName="items-center gap-4 px-3.5"
      >
        {lines.map(({ name, points, color }, index) => (
          <Text key={index} variant="mono" className="font-mono-bold text-caption" style={{ color }}>
            {`${name}: ${formatNumber(points[points.length - 1].value)}`}
          </Text>
        ))}
      </ScrollView>
      <View className="flex-1 gap-1 pl-1 pr-3">
        {lines.length > 0 && (
          <PlotLane
            label={t('plotter.printedLane', { min, max })}
            axisLabels={[max, min]}
            lines={lines}
            timeRange={timeRange}
            valueRange={valueRange}
            flex={3}
          />
        )}
        {plottedPinNames.map((pinName) => (
          <PlotLane
            key={pinName}
            label={t('plotter.pinLane', { pinName })}
            axisLabels={[t('values.pin', { pinName })]}
            lines={[
              { points: controller.listPinVoltages(pinName, timeRange.min, clockMs), color: colors.codeFunction },
            ]}
            timeRange={timeRange}
            valueRange={PIN_VOLTAGE_RANGE}
            flex={1}
          />
        ))}
      </View>
      <View className="flex-row justify-between py-1 pl-[54px] pr-3">
        {[timeRange.min, timeRange.max].map((timeMs, index) => (
          <Text key={index} variant="mono" className="text-xs text-code-muted">
            {formatSeconds(timeMs)}
          </Text>
        ))}
      </View>
    </>
  );
}

/** Plots the printed numbers, and below them the chosen pins, on one time axis. It fills its parent. */
export function Plotter({ controller, instruments }: PlotterProps): ReactElement {
  const { t } = useTranslation('debugger');
  return (
    <View
      role="figure"
      aria-label={t('tools.plotter.title')}
      className="flex-1 overflow-hidden rounded-input border border-code-raised bg-code"
    >
      <PlotterContent controller={controller} instruments={instruments} />
      <View className="absolute right-0 top-0 flex-row">
        <PlottedPinsButton instruments={instruments} />
        <IconButton
          variant="overlay"
          icon="x"
          className="border-0 bg-code"
          label={t('plotter.close')}
          onPress={() => instruments.setIsPlotterVisible(false)}
        />
      </View>
    </View>
  );
}
