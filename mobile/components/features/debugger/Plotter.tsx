import { SUPPLY_VOLTAGE } from '@blinkbench/engine/circuit';
import { parsePrintedSeries } from '@blinkbench/engine/simulation';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { IconButton, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getTimeRange, getValueRange } from './plot-geometry';
import { PlotLane } from './PlotLane';
import { PlotLegend } from './PlotLegend';
import { PlottedPinsButton } from './PlottedPinsButton';
import type { Instruments } from './useInstruments';

const PIN_VOLTAGE_RANGE = { min: 0, max: SUPPLY_VOLTAGE };

interface PlotterProps {
  controller: SimulationController;
  instruments: Instruments;
}

function PlotterContent({ controller, instruments: { plottedPinNames } }: PlotterProps): ReactElement {
  const { t } = useTranslation('debugger');
  const { formatNumber, formatSeconds } = useFormatters();
  const outputTimeMs = useStore(controller.store, (state) => state.outputTimeMs);
  const serialLines = useStore(controller.store, (state) => state.serialLines);
  const firstLineText = useStore(controller.store, (state) => state.firstLineText);
  const series = useMemo(() => parsePrintedSeries(serialLines, firstLineText), [serialLines, firstLineText]);
  const timeRange = getTimeRange(series, outputTimeMs, serialLines.at(0)?.index !== 0);
  const valueRange = getValueRange(series, timeRange.min);
  const [max, min] = [valueRange.max, valueRange.min].map((value) => formatNumber(value));

  if (series.length + plottedPinNames.length === 0)
    return (
      <Text variant="caption" className="mr-24 p-3.5 text-code-muted">
        {t('plotter.empty')}
      </Text>
    );
  return (
    <View className="absolute inset-0 web:contain-strict">
      <PlotLegend series={series} />
      <View className="flex-1 gap-1 pl-1 pr-3">
        {series.length > 0 && (
          <PlotLane
            label={t('plotter.printedLane', { min, max })}
            axisLabels={[max, min]}
            lines={series.map(({ points }) => points)}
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
            lines={[controller.listPinVoltages(pinName, timeRange.min, timeRange.max)]}
            color="codeFunction"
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
    </View>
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
