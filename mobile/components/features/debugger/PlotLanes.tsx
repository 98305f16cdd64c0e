import { SUPPLY_VOLTAGE } from '@blinkbench/engine/circuit';
import type { PlotSeries } from '@blinkbench/engine/simulation';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getValueRange, type Range } from './plot-geometry';
import { PlotLane } from './PlotLane';

const PIN_VOLTAGE_RANGE = { min: 0, max: SUPPLY_VOLTAGE };

interface PlotLanesProps {
  controller: SimulationController;
  series: readonly PlotSeries[];
  plottedPinNames: readonly string[];
  timeRange: Range;
}

/** One lane for the printed series and one for each pin, above their time axis. */
export const PlotLanes = memo(function PlotLanes({
  controller,
  series,
  plottedPinNames,
  timeRange,
}: PlotLanesProps): ReactElement {
  const { t } = useTranslation('debugger');
  const { formatNumber, formatSeconds } = useFormatters();
  const valueRange = getValueRange(series, timeRange.min);
  const [max, min] = [valueRange.max, valueRange.min].map((value) => formatNumber(value));
  return (
    <>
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
    </>
  );
});
