import type { GameWorld } from '@blinkbench/contracts/content';
import { useExternalRevision } from '@blinkbench/mobile/src/hooks/useDocuments';
import type { ReactElement } from 'react';

import type { PlayLevel } from '../game-progress';
import { MissionPlayer } from '../mission/MissionPlayer';
import { UnavailableScreen } from '../UnavailableScreen';
import { useWorldProgress } from '../useWorldProgress';
import { GAME_PROGRAMS } from './level-storage';
import { LevelPlayer } from './LevelPlayer';

interface GameLevelScreenProps {
  levelId: string;
  onBack: () => void;
  onOpenLevel: (levelId: string) => void;
  onOpenWorld: (world: GameWorld) => void;
}

export function GameLevelScreen({ levelId, onBack, onOpenLevel, onOpenWorld }: GameLevelScreenProps): ReactElement {
  const levels = useWorldProgress().flatMap((world) => world.levels);
  const externalRevision = useExternalRevision(GAME_PROGRAMS, levelId);
  const index = levels.findIndex(({ level }) => level.id === levelId);
  if (index < 0) return <UnavailableScreen reason="notFound" onBack={onBack} />;
  const progress = levels[index];
  const openMap = (): void => onOpenWorld(progress.level.world);
  if (!progress.isUnlocked) return <UnavailableScreen reason="locked" onBack={openMap} />;
  const { level } = progress;
  // A published update can replace the boards, and another tab the program. Either invalidates a run in progress.
  const key = JSON.stringify([levelId, externalRevision, level.tests]);
  const props = {
    nextLevel: levels.at(index + 1)?.level,
    onOpenLevel: ({ id }: PlayLevel) => onOpenLevel(id),
    onOpenMap: openMap,
  };
  if (level.kind === 'mission') return <MissionPlayer key={key} progress={{ ...progress, level }} {...props} />;
  return <LevelPlayer key={key} progress={{ ...progress, level }} {...props} />;
}
