export { i18n } from './i18n';
export { LANGUAGE_NAMES, LANGUAGES, type Language } from './resources';
export { useFormatters } from './useFormatters';
