import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { createContext, useContext, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';

import { browserWindow } from '../lib/browser';
import { useSettingsStore } from '../stores/settings.store';
import { getFontScaleStyle } from './font-scale';
import { convertToKebabCase, THEME_COLORS, type ColorScheme, type ThemeColors } from './tokens';

interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  cssVariables: Record<string, string>;
}

function convertHexToChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = THEME_COLORS[scheme];
  const variableEntries = Object.entries(colors).map(([name, hexColor]) => [
    `--color-${convertToKebabCase(name)}`,
    convertHexToChannels(hexColor),
  ]);
  return { scheme, colors, cssVariables: vars({ ...Object.fromEntries(variableEntries), ...getFontScaleStyle() }) };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(THEMES.light);

/** Returns the active scheme and its colours, for SVG, icons and other props that take no class. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Defines the variables behind the classes. A modal needs its own, since on web it is outside the root. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1" style={useTheme().cssVariables}>
      {children}
    </View>
  );
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  useEffect(() => {
    // Makes the keyboard and system dialogs follow the preference. Browsers have no such override.
    if (Platform.OS !== 'web') Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
    browserWindow?.document.documentElement.style.setProperty('color-scheme', theme.scheme);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
