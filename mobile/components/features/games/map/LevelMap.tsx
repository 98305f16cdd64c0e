import { Button, Card, Gradient, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { SHADOWS, useTheme, WORLD_COLORS } from '@blinkbench/mobile/src/theme';
import { useEffect, useId, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { findSuggestedLevel, type LevelProgress, type WorldProgress } from '../game-progress';
import { StarRow } from '../Stars';
import { LevelNode } from './LevelNode';
import { createMapLayout } from './map-layout';
import { MapTrack } from './MapTrack';

const CARD_MARGIN = 16;
const ESTIMATED_CARD_HEIGHT = 100;

function DotPattern(): ReactElement {
  const patternId = useId();
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={16} height={16} patternUnits="userSpaceOnUse">
            <Circle cx={8} cy={8} r={1} fill={colors.white} opacity={0.12} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

function SuggestedLevelCard({
  progress: { level, levelNumber },
  onPlay,
}: {
  progress: LevelProgress;
  onPlay: () => void;
}): ReactElement {
  const { t } = useTranslation('games');
  const limit = level.kind === 'game' ? level.blockLimits.threeStars : level.timeLimitsMs.threeStars / 1000;
  const target = { limit, context: level.kind };
  return (
    <Card className="w-full max-w-[480px] flex-row items-center gap-2 border-0 pl-5" style={SHADOWS.floating}>
      <View className="flex-1 gap-0.5">
        <Text variant="overline" className="text-accent-ink">
          {t('map.level', { levelNumber })}
        </Text>
        <Text variant="heading">{level.title}</Text>
        <View
          accessible
          role="img"
          aria-label={t('stars.targetLabel', target)}
          className="flex-row items-center gap-1.5"
        >
          <StarRow />
          <Text variant="caption" className="shrink">
            {t('stars.target', target)}
          </Text>
        </View>
      </View>
      <Button icon="ion:play" label={t('map.play')} onPress={onPlay} />
    </Card>
  );
}

export function LevelMap({
  world,
  levels,
  onOpenLevel,
}: WorldProgress & { onOpenLevel: (levelId: string) => void }): ReactElement {
  const { t } = useTranslation('games');
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(ESTIMATED_CARD_HEIGHT);
  const colors = WORLD_COLORS[world];
  const layout = createMapLayout(levels.length, useWindowDimensions().width - insets.left - insets.right);
  const suggested = findSuggestedLevel(levels);
  const suggestedY = layout.nodes[suggested.levelNumber - 1].y;
  const cardOffset = insets.bottom + CARD_MARGIN;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, suggestedY - (viewportHeight - cardHeight) / 2),
      animated: false,
    });
  }, [suggestedY, viewportHeight, cardHeight]);

  function openLevel({ level, isUnlocked }: LevelProgress): void {
    if (isUnlocked) onOpenLevel(level.id);
    else showToast({ message: t('locked.message') });
  }

  return (
    <View className="flex-1 overflow-hidden rounded-t-card">
      <Gradient colors={colors.ground} style={StyleSheet.absoluteFill} />
      <DotPattern />
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', paddingBottom: cardOffset + cardHeight }}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        <View className="overflow-hidden" style={{ height: layout.height }}>
          <MapTrack
            layout={layout}
            reachedNodeCount={suggested.starCount === 0 ? suggested.levelNumber : levels.length}
            colors={colors}
          />
          {levels.map((progress, index) => (
            <LevelNode
              key={progress.level.id}
              progress={progress}
              point={layout.nodes[index]}
              isSuggested={progress === suggested}
              colors={colors}
              onPress={() => openLevel(progress)}
            />
          ))}
        </View>
      </ScrollView>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 items-center"
        style={{ bottom: cardOffset }}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        <SuggestedLevelCard progress={suggested} onPlay={() => openLevel(suggested)} />
      </View>
    </View>
  );
}
