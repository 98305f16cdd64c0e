export { LessonScreen } from './LessonScreen';
export { GoalPanel, type GoalPanelSize } from './steps/GoalPanel';
