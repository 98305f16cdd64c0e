import { parsePrintedSeries } from '@blinkbench/engine/simulation';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { IconButton, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getTimeRange, getValueRange } from './plot-geometry';
import { PlotLanes } from './PlotLanes';
import { PlotLegend } from './PlotLegend';
import { PlotProvider } from './PlotLines';
import { PlottedPinsButton } from './PlottedPinsButton';
import type { Instruments } from './useInstruments';

interface PlotterProps {
  controller: SimulationController;
  instruments: Instruments;
}

function PlotterContent({ controller, instruments: { plottedPinNames } }: PlotterProps): ReactElement {
  const { t } = useTranslation('debugger');
  const outputTimeMs = useStore(controller.store, (state) => state.outputTimeMs);
  const serialLines = useStore(controller.store, (state) => state.serialLines);
  const firstLineText = useStore(controller.store, (state) => state.firstLineText);
  const series = parsePrintedSeries(serialLines, firstLineText);
  const timeRange = getTimeRange(series, outputTimeMs, serialLines.at(0)?.index !== 0);
  const plot = { series, timeRange, valueRange: getValueRange(series, timeRange.min) };

  if (plot.series.length + plottedPinNames.length === 0) {
    return (
      <Text variant="caption" className="mr-24 p-3.5 text-code-muted">
        {t('plotter.empty')}
      </Text>
    );
  }
  return (
    <PlotProvider plot={plot}>
      <View className="absolute inset-0 web:contain-strict">
        <PlotLegend seriesCount={series.length} />
        <PlotLanes
          controller={controller}
          plottedPinNames={plottedPinNames}
          hasSeries={series.length > 0}
          minValue={plot.valueRange.min}
          maxValue={plot.valueRange.max}
        />
      </View>
    </PlotProvider>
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
