export { GoalChecklist, GoalMark } from './GoalChecklist';
export { useGoalResult } from './useGoalResult';
export { findFailureDiagnostic } from './failure-diagnostic';
