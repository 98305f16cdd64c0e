import { Artwork } from '@blinkbench/mobile/components/ui';
import { useTheme, type WorldColors } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { DECORATION_ARTWORK } from '../board/decoration-artwork';
import type { MapLayout } from './map-layout';

const DECORATIONS = [DECORATION_ARTWORK.capacitor, DECORATION_ARTWORK.resistor, DECORATION_ARTWORK.chip];

interface MapTrackProps {
  layout: MapLayout;
  /** The track is highlighted up to this many nodes. */
  reachedNodeCount: number;
  colors: WorldColors;
}

export function MapTrack({ layout, reachedNodeCount, colors }: MapTrackProps): ReactElement {
  const themeColors = useTheme().colors;
  const { width, height, nodes, decorationPoints } = layout;
  const segments = nodes.map(({ pathSegment }) => pathSegment);
  const reachedPath = segments.slice(0, reachedNodeCount).join('');
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width={width} height={height}>
        <G fill="none" strokeLinecap="round">
          {decorationPoints.map(({ x, y }) => (
            <Path
              key={y}
              d={`M${x} ${y}H${x < width / 2 ? 0 : width}`}
              stroke={colors.tileEdge}
              strokeOpacity={0.4}
              strokeWidth={3}
            />
          ))}
          <Path d={segments.join('')} stroke={colors.deep} strokeWidth={18} />
          <Path d={segments.join('')} stroke={colors.tileEdge} strokeWidth={4} strokeDasharray={[0.1, 11]} />
          <Path d={reachedPath} stroke={themeColors.blockControl} strokeWidth={8} />
          <Path d={reachedPath} stroke={themeColors.blockRoot} strokeWidth={2.5} />
        </G>
      </Svg>
      {decorationPoints.map(({ x, y }, index) => (
        <View key={y} className="absolute -ml-9 -mt-[18px]" style={{ left: x, top: y }}>
          <Artwork source={DECORATIONS[index % DECORATIONS.length]} className="h-9 w-[72px]" />
        </View>
      ))}
    </View>
  );
}
