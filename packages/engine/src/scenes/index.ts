export * from './registry';
export * from './role-binding';
export { ARENA_NAMES, MAX_ARENA_WIDTH_CM, OBSTACLE_NAMES, type Arena, type ArenaName } from './rover/arenas';
