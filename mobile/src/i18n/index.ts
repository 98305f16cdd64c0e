export { i18n } from './i18n';
export { LANGUAGE_NAMES, LANGUAGES } from './languages';
export { useFormatters } from './useFormatters';
export { useTranslation } from './useTranslation';
