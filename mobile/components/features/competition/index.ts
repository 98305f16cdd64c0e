export { CompetitionCard } from './CompetitionCard';
export { CompetitionScreen } from './CompetitionScreen';
export { CompetitionTaskScreen } from './CompetitionTaskScreen';
