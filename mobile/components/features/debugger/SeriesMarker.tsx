import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { Polygon } from 'react-native-svg';

import { SERIES_STYLES } from './series-styles';

interface SeriesMarkerProps {
  seriesIndex: number;
  x: number;
  y: number;
}

export function SeriesMarker({ seriesIndex, x, y }: SeriesMarkerProps): ReactElement {
  const { colors } = useTheme();
  const { color, markerPoints, isMarkerFilled } = SERIES_STYLES[seriesIndex];
  return (
    <Polygon
      points={markerPoints}
      transform={`translate(${x} ${y})`}
      fill={colors[isMarkerFilled ? color : 'code']}
      stroke={colors[isMarkerFilled ? 'code' : color]}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
  );
}
