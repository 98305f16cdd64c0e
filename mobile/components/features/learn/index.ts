export { CatalogScreen } from './CatalogScreen';
export { LearnScreen } from './LearnScreen';
