import Bookworm from '@blinkbench/mobile/assets/artwork/badge-bookworm.svg';
import Champion from '@blinkbench/mobile/assets/artwork/badge-champion.svg';
import Coder from '@blinkbench/mobile/assets/artwork/badge-coder.svg';
import Comeback from '@blinkbench/mobile/assets/artwork/badge-comeback.svg';
import Engineer from '@blinkbench/mobile/assets/artwork/badge-engineer.svg';
import Explorer from '@blinkbench/mobile/assets/artwork/badge-explorer.svg';
import FaultFinder from '@blinkbench/mobile/assets/artwork/badge-fault-finder.svg';
import FirstLight from '@blinkbench/mobile/assets/artwork/badge-first-light.svg';
import FullPower from '@blinkbench/mobile/assets/artwork/badge-full-power.svg';
import Graduate from '@blinkbench/mobile/assets/artwork/badge-graduate.svg';
import HelloC from '@blinkbench/mobile/assets/artwork/badge-hello-c.svg';
import LoopMaster from '@blinkbench/mobile/assets/artwork/badge-loop-master.svg';
import Maker from '@blinkbench/mobile/assets/artwork/badge-maker.svg';
import Mechanic from '@blinkbench/mobile/assets/artwork/badge-mechanic.svg';
import OnARoll from '@blinkbench/mobile/assets/artwork/badge-on-a-roll.svg';
import PixelArtist from '@blinkbench/mobile/assets/artwork/badge-pixel-artist.svg';
import ProblemSolver from '@blinkbench/mobile/assets/artwork/badge-problem-solver.svg';
import RobotPilot from '@blinkbench/mobile/assets/artwork/badge-robot-pilot.svg';
import RoverDriver from '@blinkbench/mobile/assets/artwork/badge-rover-driver.svg';
import StarCollector from '@blinkbench/mobile/assets/artwork/badge-star-collector.svg';
import type { FC } from 'react';
import type { SvgProps } from 'react-native-svg';

import type { Totals } from './achievements';

/** A badge is earned when the total named `totalName` reaches `targetCount`. */
interface BadgeDefinition {
  id: string;
  artwork: FC<SvgProps>;
  totalName: keyof Totals;
  targetCount: number;
}

export interface BadgeState extends BadgeDefinition {
  currentCount: number;
  isEarned: boolean;
}

const BADGES: BadgeDefinition[] = [
  { id: 'firstLight', artwork: FirstLight, totalName: 'lessons', targetCount: 1 },
  { id: 'helloC', artwork: HelloC, totalName: 'cLessons', targetCount: 1 },
  { id: 'faultFinder', artwork: FaultFinder, totalName: 'fixedFaults', targetCount: 1 },
  { id: 'loopMaster', artwork: LoopMaster, totalName: 'threeStarLevels', targetCount: 15 },
  { id: 'robotPilot', artwork: RobotPilot, totalName: 'levels', targetCount: 1 },
  { id: 'maker', artwork: Maker, totalName: 'projects', targetCount: 1 },
  { id: 'comeback', artwork: Comeback, totalName: 'retriedPasses', targetCount: 1 },
  { id: 'problemSolver', artwork: ProblemSolver, totalName: 'challenges', targetCount: 5 },
  { id: 'graduate', artwork: Graduate, totalName: 'courses', targetCount: 1 },
  { id: 'starCollector', artwork: StarCollector, totalName: 'stars', targetCount: 30 },
  { id: 'bookworm', artwork: Bookworm, totalName: 'lessons', targetCount: 25 },
  { id: 'champion', artwork: Champion, totalName: 'competitionChallenges', targetCount: 8 },
  { id: 'onARoll', artwork: OnARoll, totalName: 'longestStreakDays', targetCount: 7 },
  { id: 'mechanic', artwork: Mechanic, totalName: 'dailyFixes', targetCount: 10 },
  { id: 'roverDriver', artwork: RoverDriver, totalName: 'missions', targetCount: 1 },
  { id: 'explorer', artwork: Explorer, totalName: 'missions', targetCount: 10 },
  { id: 'pixelArtist', artwork: PixelArtist, totalName: 'displayLessons', targetCount: 8 },
  { id: 'fullPower', artwork: FullPower, totalName: 'motorLessons', targetCount: 8 },
  { id: 'coder', artwork: Coder, totalName: 'sketchLessons', targetCount: 8 },
  { id: 'engineer', artwork: Engineer, totalName: 'projects', targetCount: 15 },
];

/** Returns every badge, the earned ones first and then the nearest. */
export function listBadges(totals: Totals): BadgeState[] {
  const badges = BADGES.map((badge) => {
    const currentCount = totals[badge.totalName];
    return { ...badge, currentCount, isEarned: currentCount >= badge.targetCount };
  });
  const getFraction = ({ currentCount, targetCount }: BadgeState): number => Math.min(1, currentCount / targetCount);
  return badges.sort((first, second) => getFraction(second) - getFraction(first));
}
