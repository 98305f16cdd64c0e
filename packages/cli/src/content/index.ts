export { ContentError } from './content-error';
export { checkContent, loadContent } from './content-loader';
