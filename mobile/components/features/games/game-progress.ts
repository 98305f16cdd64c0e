import {
  GAME_WORLDS,
  type Challenge,
  type GameLevel,
  type GameWorld,
  type Mission,
} from '@blinkbench/contracts/content';
import { MAX_STAR_COUNT, type Submission } from '@blinkbench/contracts/records';

export type PlayLevel = GameLevel | Mission;

export interface LevelProgress<Level = PlayLevel> {
  level: Level;
  /** 1-based, within its world. */
  levelNumber: number;
  /** The best result, or 0 if the level has not been won. */
  starCount: number;
  isAttempted: boolean;
  isUnlocked: boolean;
}

export interface WorldProgress {
  world: GameWorld;
  levels: LevelProgress[];
}

export type StarTotal = { starCount: number; maxStarCount: number };

/** Returns the worlds that have levels. A world's first level is open, and each win opens the next one. */
export function listWorldProgress(challenges: Challenge[], submissions: Submission[]): WorldProgress[] {
  const starCountsById = new Map<string, number>();
  for (const { challengeId, starCount } of submissions) {
    starCountsById.set(challengeId, Math.max(starCountsById.get(challengeId) ?? 0, starCount ?? 0));
  }
  const getBestStarCount = ({ id }: PlayLevel): number => starCountsById.get(id) ?? 0;
  const gameLevels = challenges
    .filter((challenge) => challenge.kind !== 'challenge')
    .sort((first, second) => first.order - second.order);

  return GAME_WORLDS.map((world) => ({
    world,
    levels: gameLevels
      .filter((level) => level.world === world)
      .map((level, index, levels) => ({
        level,
        levelNumber: index + 1,
        starCount: getBestStarCount(level),
        isAttempted: starCountsById.has(level.id),
        // A level that was played stays open when a new one is published before it.
        isUnlocked: index === 0 || starCountsById.has(level.id) || getBestStarCount(levels[index - 1]) > 0,
      })),
  })).filter(({ levels }) => levels.length > 0);
}

export function getStarTotal(levels: LevelProgress[]): StarTotal {
  return {
    starCount: levels.reduce((sum, { starCount }) => sum + starCount, 0),
    maxStarCount: levels.length * MAX_STAR_COUNT,
  };
}

/** Returns the first level that is not won, else the first that lacks a star, else the last. */
export function findSuggestedLevel(levels: LevelProgress[]): LevelProgress {
  return (
    levels.find(({ starCount }) => starCount === 0) ??
    levels.find(({ starCount }) => starCount < MAX_STAR_COUNT) ??
    levels[levels.length - 1]
  );
}
