import type { GameLevel } from '@blinkbench/contracts/content';
import { Markdown } from '@blinkbench/mobile/components/features/markdown';
import { Button, Dialog, Mascot, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlayLevel } from '../game-progress';
import { StarRow } from '../Stars';

/** The level's new idea, below the program. */
export function LevelIntroduction({ level, onOpenHint }: { level: GameLevel; onOpenHint: () => void }): ReactElement {
  const { t } = useTranslation('games');
  return (
    <View className="mt-auto gap-1.5 rounded-panel border border-line bg-card px-3 pb-2 pt-2.5">
      <Markdown source={level.body} textClassName="text-sm" />
      <View className="flex-row items-center justify-between">
        <Mascot className="h-11 w-10" />
        <Button variant="tint" size="sm" icon="ion:bulb-outline" label={t('hint.title')} onPress={() => onOpenHint()} />
      </View>
    </View>
  );
}

interface LevelDialogProps<Level = GameLevel> {
  level: Level;
  isOpen: boolean;
  onClose: () => void;
}

/** Introduces a level whose starter program pushes `LevelIntroduction` out of view. */
export function StarterDialog({ level, isOpen, onClose }: LevelDialogProps): ReactElement {
  const { t } = useTranslation('games');
  return (
    <Dialog isOpen={isOpen} title={level.title} icon="ion:bug-outline" tone="info" onClose={onClose}>
      <Markdown source={level.body} textClassName="text-center" />
      <Button label={t('actions.dismiss')} onPress={() => onClose()} />
    </Dialog>
  );
}

export function HintDialog({
  level,
  isOpen,
  onClose,
  onStartOver,
}: LevelDialogProps<PlayLevel> & { onStartOver: () => void }): ReactElement {
  const { t } = useTranslation('games');
  return (
    <Dialog isOpen={isOpen} title={t('hint.title')} icon="ion:bulb-outline" tone="warning" onClose={onClose}>
      <Markdown source={level.hints.join('\n\n')} textClassName="text-center" />
      <View className="gap-1">
        <Button label={t('actions.dismiss')} onPress={() => onClose()} />
        <Button variant="link" label={t('hint.startOver')} onPress={() => onStartOver()} />
      </View>
    </Dialog>
  );
}

export function StarRulesDialog({ level, isOpen, onClose }: LevelDialogProps): ReactElement {
  const { t } = useTranslation('games');
  const { threeStars, twoStars, oneStar } = level.blockLimits;
  const limits = [threeStars, twoStars, oneStar];
  return (
    <Dialog isOpen={isOpen} title={t('stars.rulesTitle')} message={t('stars.rulesMessage')} onClose={onClose}>
      <View className="gap-2">
        {limits.map((limit, index) => (
          <View key={limit} className="flex-row items-center justify-between gap-2 rounded-panel bg-inset px-4 py-3">
            <View accessible role="img" aria-label={t('stars.count', { count: limits.length - index })}>
              <StarRow starCount={limits.length - index} size={20} />
            </View>
            <Text variant="label" className="shrink">
              {t('stars.limit', { limit })}
            </Text>
          </View>
        ))}
      </View>
      <Button label={t('actions.dismiss')} onPress={() => onClose()} />
    </Dialog>
  );
}
