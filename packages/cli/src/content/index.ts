export { ContentError } from './content-error';
export { checkContent, listMutationTasks, loadContent } from './content-loader';
export { loadPartExamples } from './part-examples';
export { loadDailyFixTemplates } from './daily-fix-source';
