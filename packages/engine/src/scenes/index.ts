export { CAT_PATH_CM } from './bedroom';
export { NEXT_PEDESTRIAN_PROGRESS } from './crossing';
export { WALL_BEHIND_POST_CM } from './gate';
export * from './registry';
export * from './role-binding';
export * from './rover/arenas';
export { convertRpmToCmPerSecond, PAD_RADIUS_CM, ROVER_RADIUS_CM } from './rover/rover';
