export { DailyFixCard } from './DailyFixCard';
export { DailyFixScreen } from './DailyFixScreen';
