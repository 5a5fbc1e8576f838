import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { useEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import { useSettings } from '../lib/settings';
import { ThemeContext } from './theme-context';
import tokens from './tokens.json';

/** Provides the palette as CSS variables for class names, and through `useTheme` for props that take a colour. */
export function ThemeProvider({ children }) {
  const { settings } = useSettings();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.theme === 'system' ? systemColorScheme : settings.theme;
  const colors = tokens.colors[colorScheme];
  const theme = useMemo(() => ({ colorScheme, colors }), [colorScheme, colors]);
  const colorVariables = useMemo(() => vars(colors), [colors]);

  // The keyboard, the pickers and the share sheet are drawn by the system, which needs the override too.
  useEffect(() => {
    nativeColorScheme.set(settings.theme);
  }, [settings.theme]);

  // The native root view is visible during screen transitions.
  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={colorVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}
