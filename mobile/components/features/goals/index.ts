export { findFailureDiagnostic } from './failure-diagnostic';
export { GoalChecklist, GoalMark } from './GoalChecklist';
export { TaskInstructions } from './TaskInstructions';
export { useGoalResult } from './useGoalResult';
export { usePanelHeight } from './usePanelHeight';
