export { CatalogScreen } from './CatalogScreen';
export { LearnScreen } from './LearnScreen';
export { recordLessonEdit } from './last-edit';
export { LessonList, OutlineRow } from './LessonList';
export { StreakChip } from './Streak';
