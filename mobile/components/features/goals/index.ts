export { GoalChecklist } from './GoalChecklist';
export { useGoalResult } from './useGoalResult';
