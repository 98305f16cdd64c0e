export type { Achievements, Totals } from './achievements';
export { BadgeCelebration, NewBadgeList } from './BadgeCelebration';
export { listBadges } from './badges';
export { BadgeSection } from './BadgeSection';
export { useAchievements } from './useAchievements';
