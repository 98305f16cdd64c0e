import type { Size } from '@blinkbench/engine/circuit';
import type { PlotPoint } from '@blinkbench/engine/simulation';
import { MeasuredView } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Text } from '@blinkbench/mobile/components/ui';
import { Path } from '@blinkbench/mobile/components/ui/svg-elements';
import { useTheme, type ColorName } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { createPathData, findMarkerPosition, PATH_UNITS_PER_PIXEL, STROKE_WIDTH, type Range } from './plot-geometry';
import { SERIES_STYLES } from './series-styles';
import { SeriesMarker } from './SeriesMarker';

interface PlotLaneProps {
  /** The accessible name. */
  label: string;
  /** From top to bottom. */
  axisLabels: string[];
  lines: (readonly PlotPoint[])[];
  /** Without it, each line has the colour and the marker of its series. */
  color?: ColorName;
  timeRange: Range;
  valueRange: Range;
  /** The lane's share of the plotter's height. */
  flex: number;
}

export function PlotLane({
  label,
  axisLabels,
  lines,
  color,
  timeRange,
  valueRange,
  flex,
}: PlotLaneProps): ReactElement {
  const { colors } = useTheme();

  function renderLines(size: Size): ReactElement {
    const area = { ...size, timeRange, valueRange };
    return (
      <Svg {...size} style={StyleSheet.absoluteFill}>
        {lines.map((points, index) => (
          <Path
            key={index}
            d={createPathData(points, area)}
            transform={`scale(${1 / PATH_UNITS_PER_PIXEL})`}
            fill="none"
            stroke={colors[color ?? SERIES_STYLES[index].color]}
            strokeWidth={STROKE_WIDTH * PATH_UNITS_PER_PIXEL}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {!color &&
          lines.map((points, index) => {
            const position = findMarkerPosition(points, index, area);
            return position && <SeriesMarker key={index} seriesIndex={index} {...position} />;
          })}
      </Svg>
    );
  }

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
      <MeasuredView className="flex-1 overflow-hidden rounded bg-code-raised">{renderLines}</MeasuredView>
    </View>
  );
}
