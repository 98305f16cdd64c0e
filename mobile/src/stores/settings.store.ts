import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

import { getDeviceLanguage, i18n } from '../i18n/i18n';
import { LANGUAGES } from '../i18n/languages';
import { showToast } from './toast.store';

export const SETTINGS_STORAGE_KEY = 'blinkbench.settings';
const FORMAT_VERSION = 1;

/** What the serial monitor can send after a line, as in the Arduino IDE. */
export const LINE_ENDING_NAMES = ['none', 'newline', 'carriageReturn', 'both'] as const;

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(LANGUAGES).catch(getDeviceLanguage),
  languageSource: z.enum(['device', 'account', 'user']).catch('device'),
  lineEnding: z.enum(LINE_ENDING_NAMES).catch('newline'),
  isMuted: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Preferences of this device, shared by everyone who signs in on it. */
export const useSettingsStore = create<Settings>(() => settingsSchema.parse({}));

useSettingsStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

/** Loads the stored settings. Unreadable settings leave the defaults in place. */
export async function loadSettings(): Promise<void> {
  try {
    const storedJson = await AsyncStorage.getItem(SETTINGS_STORAGE_KEY);
    useSettingsStore.setState(settingsSchema.parse(JSON.parse(storedJson ?? '{}')));
  } catch (error) {
    console.warn(`Failed to read ${SETTINGS_STORAGE_KEY}`, error);
  }
}

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
  const storedJson = JSON.stringify({ formatVersion: FORMAT_VERSION, ...useSettingsStore.getState() });
  AsyncStorage.setItem(SETTINGS_STORAGE_KEY, storedJson).catch(() =>
    showToast({ message: i18n.t('common:errors.settingsNotSaved'), tone: 'danger' }),
  );
}

/** The account's `locale` replaces the device's default, but not a language that was chosen on this device. */
export function applyAccountLanguage(locale: string): void {
  const settings = useSettingsStore.getState();
  if (settings.languageSource === 'user' || settings.language !== getDeviceLanguage()) return;
  const language = LANGUAGES.find((candidate) => locale.startsWith(candidate));
  if (language) updateSettings({ language, languageSource: 'account' });
}

/** Reverts `applyAccountLanguage`, for the next user of a shared device. */
export function revertAccountLanguage(): void {
  if (useSettingsStore.getState().languageSource !== 'account') return;
  updateSettings({ language: getDeviceLanguage(), languageSource: 'device' });
}
