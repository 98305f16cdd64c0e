import { MAX_STAR_COUNT } from '@blinkbench/contracts/records';
import { NewBadgeList } from '@blinkbench/mobile/components/features/achievements';
import { Button, Confetti, Gradient, Icon, Mascot, ModalFrame, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { WORLD_COLORS } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import type { PlayLevel } from '../game-progress';

const STAR_INTERVAL_MS = 220;
const MIN_HEIGHT_FOR_MASCOT = 600;

const styles = css.create({
  star: {
    animationName: {
      from: { transform: [{ scale: 0 }] },
      '60%': { transform: [{ scale: 1.3 }] },
      to: { transform: [{ scale: 1 }] },
    },
    animationDuration: 450,
    animationFillMode: 'backwards',
  },
});

function ResultStar({ index, isEarned }: { index: number; isEarned: boolean }): ReactElement {
  const isAnimated = !useReducedMotion() && isEarned;
  return (
    <Animated.View
      style={
        isAnimated ? [styles.star, { animationDelay: (index + 1) * STAR_INTERVAL_MS }] : { opacity: isEarned ? 1 : 0.6 }
      }
    >
      <Icon
        name={isEarned ? 'ion:star' : 'ion:star-outline'}
        size={index === 1 ? 60 : 46}
        color={isEarned ? 'blockControl' : 'white'}
      />
    </Animated.View>
  );
}

interface LevelCelebrationProps {
  level: PlayLevel;
  /** Absent after the last level of the last world. */
  nextLevel: PlayLevel | undefined;
  starCount: number;
  message: string;
  onOpenLevel: (level: PlayLevel) => void;
  onOpenMap: () => void;
  onClose: () => void;
}

export function LevelCelebration({
  level,
  nextLevel,
  starCount,
  message,
  onOpenLevel,
  onOpenMap,
  onClose,
}: LevelCelebrationProps): ReactElement {
  const { t } = useTranslation('games');
  const hasMascot = useWindowDimensions().height >= MIN_HEIGHT_FOR_MASCOT;
  const hasAllStars = starCount === MAX_STAR_COUNT;
  const isWorldComplete = nextLevel?.world !== level.world;
  const title = t(isWorldComplete ? 'won.worldTitle' : 'won.title');

  return (
    <ModalFrame label={title} placement="center" overlay={<Confetti />} onClose={onClose}>
      <View className="shrink overflow-hidden rounded-hero bg-card">
        <ScrollView>
          <View className="items-center pb-3 pt-4">
            <Gradient colors={WORLD_COLORS[level.world].ground} style={StyleSheet.absoluteFill} />
            <View
              accessible
              role="img"
              aria-label={t('stars.count', { count: starCount })}
              className="flex-row items-end gap-1"
            >
              {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
                <ResultStar key={index} index={index} isEarned={index < starCount} />
              ))}
            </View>
            {hasMascot && <Mascot mood="cheering" className="h-32 w-32" />}
          </View>
          <View className="gap-2 px-6 pb-3 pt-5">
            <Text variant="title" role="heading" aria-level={2} className="text-center">
              {title}
            </Text>
            <Text className="mb-2 text-center text-muted">{message}</Text>
            <NewBadgeList />
            {nextLevel && (
              <Button
                trailingIcon="arrow-right"
                label={t(isWorldComplete ? 'won.nextWorld' : 'won.nextLevel')}
                onPress={() => onOpenLevel(nextLevel)}
              />
            )}
            {!hasAllStars && <Button variant="tint" label={t('won.retry')} onPress={() => onClose()} />}
            <Button
              variant={nextLevel ? 'link' : 'primary'}
              className={nextLevel ? undefined : 'mb-3'}
              label={t('won.map')}
              onPress={() => onOpenMap()}
            />
          </View>
        </ScrollView>
      </View>
    </ModalFrame>
  );
}
