export { LanguageSheet, ThemeSheet } from './SettingsSheets';
