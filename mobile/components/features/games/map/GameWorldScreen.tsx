import { Screen, ScreenHeader } from '@blinkbench/mobile/components/layout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { StarTotalBadge } from '../Stars';
import { UnavailableScreen } from '../UnavailableScreen';
import { useWorldProgress } from '../useWorldProgress';
import { LevelMap } from './LevelMap';

interface GameWorldScreenProps {
  /** From a URL, so it may name no world. */
  world: string;
  onBack: () => void;
  onOpenLevel: (levelId: string) => void;
}

export function GameWorldScreen({ world, onBack, onOpenLevel }: GameWorldScreenProps): ReactElement {
  const { t } = useTranslation('games');
  const worlds = useWorldProgress();
  const index = worlds.findIndex((progress) => progress.world === world);
  if (index < 0) return <UnavailableScreen reason="notFound" onBack={onBack} />;
  const { levels } = worlds[index];
  const wonCount = levels.filter(({ starCount }) => starCount > 0).length;
  return (
    <Screen>
      <ScreenHeader
        title={t(`worlds.${world}`)}
        subtitle={t('map.subtitle', { worldNumber: index + 1, wonCount, levelCount: levels.length })}
        trailing={<StarTotalBadge levels={levels} />}
        className="border-b-0"
        onBack={onBack}
      />
      <LevelMap key={world} {...worlds[index]} onOpenLevel={onOpenLevel} />
    </Screen>
  );
}
