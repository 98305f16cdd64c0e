import { Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useTheme } from '@blinkbench/mobile/src/theme';
import { use, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Svg from 'react-native-svg';

import { PlotContext } from './PlotLines';
import { SERIES_STYLES } from './series-styles';
import { SeriesMarker } from './SeriesMarker';

const SWATCH_SIZE = 14;
const ROW_COUNT = 2;

function Swatch({ seriesIndex }: { seriesIndex: number }): ReactElement {
  return (
    <Svg aria-hidden width={SWATCH_SIZE} height={SWATCH_SIZE}>
      <SeriesMarker seriesIndex={seriesIndex} x={SWATCH_SIZE / 2} y={SWATCH_SIZE / 2} />
    </Svg>
  );
}

function LegendText({ seriesIndex }: { seriesIndex: number }): string {
  const { t } = useTranslation('debugger');
  const { formatNumber } = useFormatters();
  const { label, points } = use(PlotContext).series[seriesIndex];
  const name = typeof label === 'number' ? t('plotter.column', { column: label }) : label;
  return `${name}: ${formatNumber(points[points.length - 1].value)}`;
}

function LegendItem({ seriesIndex }: { seriesIndex: number }): ReactElement {
  const color = useTheme().colors[SERIES_STYLES[seriesIndex].color];
  return (
    <View className="flex-row items-center">
      <Swatch seriesIndex={seriesIndex} />
      <Text variant="mono" className="ml-1 mr-3 font-mono-bold text-caption" style={{ color }}>
        <LegendText seriesIndex={seriesIndex} />
      </Text>
    </View>
  );
}

/** The marker, name and latest value of each series. */
export function PlotLegend({ seriesCount }: { seriesCount: number }): ReactElement {
  const items = Array.from({ length: seriesCount }, (_, index) => <LegendItem key={index} seriesIndex={index} />);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      className="mr-[88px] min-h-11 shrink-0 grow-0"
      contentContainerClassName="items-center pl-3.5"
    >
      {Array.from({ length: Math.ceil(items.length / ROW_COUNT) }, (_, columnIndex) => (
        <View key={columnIndex}>{items.slice(columnIndex * ROW_COUNT, (columnIndex + 1) * ROW_COUNT)}</View>
      ))}
    </ScrollView>
  );
}
