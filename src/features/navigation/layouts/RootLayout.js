import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { UiProviders } from '../../../components/UiProviders';
import { useLocale } from '../../../i18n/locale-context';
import { useDevice } from '../../../lib/device-context';
import { FONT_ASSETS } from '../../../theme/fonts';
import { useTheme } from '../../../theme/theme-context';
import { useSession } from '../../auth/use-session';
import { useStackOptions } from '../use-stack-options';

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app still works, in the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <UiProviders>
      <RootStack />
    </UiProviders>
  );
}

function RootStack() {
  const { splash } = useDevice();
  const { user } = useSession();
  const { layoutDirection } = useLocale();
  const navigationTheme = useNavigationTheme();
  const screenOptions = useStackOptions();

  // This mounts only when fonts, theme and direction are final, so the splash screen covers every earlier state.
  useEffect(() => {
    splash.hide();
  }, [splash]);

  return (
    <ThemeProvider value={navigationTheme}>
      <LocaleProvider direction={layoutDirection}>
        <Stack screenOptions={screenOptions}>
          <Stack.Protected guard={Boolean(user)}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!user}>
            <Stack.Screen name="(auth)/sign-in" />
          </Stack.Protected>
        </Stack>
      </LocaleProvider>
    </ThemeProvider>
  );
}

function useNavigationTheme() {
  const { colors, colorScheme } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);
}
