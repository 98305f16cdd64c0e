export { i18n } from './i18n';
export { LANGUAGE_NAMES, LANGUAGES } from './resources';
export { useFormatters } from './useFormatters';
export { useTranslation } from './useTranslation';
