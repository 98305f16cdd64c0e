import type { PlotPoint } from '@blinkbench/engine/simulation';
import { MeasuredView } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Text } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createPathData, type Range } from './plot-geometry';

interface PlotLaneProps {
  /** The accessible name. */
  label: string;
  /** From top to bottom. */
  axisLabels: string[];
  lines: { points: readonly PlotPoint[]; color: string }[];
  timeRange: Range;
  valueRange: Range;
  /** The lane's share of the plotter's height. */
  flex: number;
}

export function PlotLane({ label, axisLabels, lines, timeRange, valueRange, flex }: PlotLaneProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-1.5" style={{ flex }}>
      <View className={axisLabels.length > 1 ? 'w-11 justify-between' : 'w-11 justify-center'}>
        {axisLabels.map((axisLabel, index) => (
          <Text
            key={index}
            variant="mono"
            numberOfLines={1}
            className="text-right text-xs leading-[14px] text-code-muted"
          >
            {axisLabel}
          </Text>
        ))}
      </View>
      <MeasuredView className="flex-1 overflow-hidden rounded bg-code-raised">
        {(size) => (
          <Svg {...size} style={{ position: 'absolute' }}>
            {lines.map(({ points, color }, index) => (
              <Path
                key={index}
                d={createPathData(points, timeRange, valueRange, size)}
                fill="none"
                stroke={color}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Svg>
        )}
      </MeasuredView>
    </View>
  );
}
