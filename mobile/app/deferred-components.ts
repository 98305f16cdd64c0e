import '@blinkbench/mobile/src/i18n/deferred-messages';

// One separate download on the web. With several, Metro would load the code that they share before the first screen.
export { BadgeCelebration } from '@blinkbench/mobile/components/features/achievements';
export { WeeklyChallengeRow } from '@blinkbench/mobile/components/features/challenges';
export { CircuitThumbnail } from '@blinkbench/mobile/components/features/circuit-canvas';
export { DailyFixCard } from '@blinkbench/mobile/components/features/daily-fix';
export { ContentEffects } from './ContentEffects';
export { BuildRoute } from './routes/BuildRoute';
export { ChallengeListRoute } from './routes/ChallengeListRoute';
export { ChallengeRoute } from './routes/ChallengeRoute';
export { CircuitRoute } from './routes/CircuitRoute';
export { CompetitionRoute } from './routes/CompetitionRoute';
export { CompetitionTaskRoute } from './routes/CompetitionTaskRoute';
export { ControlRoute } from './routes/ControlRoute';
export { DailyFixRoute } from './routes/DailyFixRoute';
export { GameLevelRoute } from './routes/GameLevelRoute';
export { GameWorldRoute } from './routes/GameWorldRoute';
export { LessonRoute } from './routes/LessonRoute';
export { PlayRoute } from './routes/PlayRoute';
export { ProfileRoute } from './routes/ProfileRoute';
export { SearchRoute } from './routes/SearchRoute';
export { SignInRoute } from './routes/SignInRoute';
export { SignUpRoute } from './routes/SignUpRoute';
export { SharedRoute } from './routes/SharedRoute';
