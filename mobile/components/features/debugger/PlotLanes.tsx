import type { Size } from '@blinkbench/engine/circuit';
import { MeasuredView } from '@blinkbench/mobile/components/features/circuit-canvas';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Range } from './plot-geometry';
import { PinLine, SeriesLines } from './PlotLines';

interface PlotLaneProps {
  /** The accessible name. */
  label: string;
  /** From top to bottom. */
  axisLabels: string[];
  /** The lane's share of the plotter's height. */
  flex: number;
  children: (size: Size) => ReactElement;
}

function PlotLane({ label, axisLabels, flex, children }: PlotLaneProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-1.5" style={{ flex }}>
      <View className={axisLabels.length > 1 ? 'w-11 justify-between' : 'w-11 justify-center'}>
        {axisLabels.map((axisLabel, index) => (
          <Text
            key={index}
            variant="mono"
            numberOfLines={1}
            allowFontScaling={false}
            className="text-right text-xs leading-[14px] text-code-muted"
          >
            {axisLabel}
          </Text>
        ))}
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

/** `min` and `max` are the limits of the printed values. */
interface PlotLanesProps extends Range {
  controller: SimulationController;
  hasSeries: boolean;
  plottedPinNames: readonly string[];
}

/** One lane for the printed series and one for each pin. New samples render only the lines in them. */
export function PlotLanes({ controller, hasSeries, plottedPinNames, ...valueRange }: PlotLanesProps): ReactElement {
  const { t } = useTranslation('debugger');
  const { formatNumber } = useFormatters();
  const [max, min] = [valueRange.max, valueRange.min].map((value) => formatNumber(value));
  return (
    <View className="flex-1 gap-1 pl-1 pr-3">
      {hasSeries && (
        <PlotLane label={t('plotter.printedLane', { min, max })} axisLabels={[max, min]} flex={3}>
          {(size) => <SeriesLines {...size} />}
        </PlotLane>
      )}
      {plottedPinNames.map((pinName) => (
        <PlotLane
          key={pinName}
          label={t('plotter.pinLane', { pinName })}
          axisLabels={[t('values.pin', { pinName })]}
          flex={1}
        >
          {(size) => <PinLine {...size} controller={controller} pinName={pinName} />}
        </PlotLane>
      ))}
    </View>
  );
}
