import Glow from '@blinkbench/mobile/assets/artwork/game-glow.svg';
import { Artwork, Icon, Mascot, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useTheme, type WorldColors } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LevelProgress } from '../game-progress';
import { StarRow } from '../Stars';
import type { MapPoint } from './map-layout';

const NODE_SIZE = 56;
const SUGGESTED_NODE_SIZE = 68;

interface LevelNodeProps {
  progress: LevelProgress;
  point: MapPoint;
  /** The level to play next, on which the mascot waits. */
  isSuggested: boolean;
  colors: WorldColors;
  onPress: () => void;
}

export function LevelNode({ progress, point, isSuggested, colors, onPress }: LevelNodeProps): ReactElement {
  const { t } = useTranslation('games');
  const theme = useTheme().colors;
  const { level, levelNumber, starCount, isUnlocked } = progress;
  const size = isSuggested ? SUGGESTED_NODE_SIZE : NODE_SIZE;
  const unlockedColors = isSuggested
    ? { fill: theme.blockControl, ring: theme.blockRoot, edge: theme.blockControlEdge, ink: theme.blockControlInk }
    : { fill: theme.white, ring: colors.tile, edge: colors.tileEdge, ink: colors.deep };
  const { fill, ring, edge, ink } = isUnlocked
    ? unlockedColors
    : { fill: colors.deep, ring: colors.ground[0], edge: colors.deep, ink: colors.tile };
  const statusText = isUnlocked ? t('stars.count', { count: starCount }) : t('map.locked');

  return (
    <View
      className="absolute items-center"
      style={{ left: point.x - size / 2, top: point.y - size / 2, width: size, height: size }}
    >
      {isSuggested && <Artwork source={Glow} className="pointer-events-none absolute -inset-9" />}
      <SpringPressable
        aria-label={`${t('map.level', { levelNumber })}: ${level.title}, ${statusText}`}
        className="h-full w-full rounded-full p-1"
        style={{ backgroundColor: fill, boxShadow: `0 4px 0 ${edge}` }}
        onPress={onPress}
      >
        <View className="flex-1 items-center justify-center rounded-full border-2" style={{ borderColor: ring }}>
          <Text variant={isSuggested ? 'title' : 'heading'} maxFontSizeMultiplier={1.2} style={{ color: ink }}>
            {levelNumber}
          </Text>
        </View>
      </SpringPressable>
      {starCount > 0 && (
        <View
          className="pointer-events-none absolute -bottom-[18px] w-16 items-center rounded-full py-1"
          style={{ backgroundColor: colors.deep }}
        >
          <StarRow starCount={starCount} size={16} />
        </View>
      )}
      {!isUnlocked && (
        <View
          className="pointer-events-none absolute -bottom-1 -right-1 rounded-full p-[5px]"
          style={{ backgroundColor: colors.tile }}
        >
          <Icon name="ion:lock-closed" size={12} color="code" />
        </View>
      )}
      {isSuggested && <Mascot className="pointer-events-none absolute -top-[76px] h-[88px] w-[76px]" />}
    </View>
  );
}
