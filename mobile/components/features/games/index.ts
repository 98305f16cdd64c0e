export { GameLevelScreen } from './level/GameLevelScreen';
export { GameWorldScreen } from './map/GameWorldScreen';
export { GameStarTotal, GameWorldsSection } from './GameWorldsSection';
