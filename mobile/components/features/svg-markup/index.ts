export { SvgMarkup } from './SvgMarkup';
