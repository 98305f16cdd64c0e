export { findFailureDiagnostic } from './failure-diagnostic';
export { GoalChecklist, GoalMark } from './GoalChecklist';
export { InputHistory } from './InputHistory';
export { PatternChart } from './PatternChart';
export { TaskInstructions } from './TaskInstructions';
export { useGoalResult } from './useGoalResult';
export { usePanelHeight } from './usePanelHeight';
