import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useLocalization } from '../../i18n';
import { useTheme } from '../../ui';
import { WriteFailureBanner } from './write-failure-banner';

/** The root navigator, in the app's theme and direction. `children` configure its screens. */
export function AppStack({ children }: { children: ReactNode }): ReactNode {
  const { direction } = useLocalization();
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { background, border, primary, text, surface } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, border, primary, text, card: surface },
    };
  }, [colors, isDark]);

  return (
    <LocaleProvider direction={direction}>
      <ThemeProvider value={navigationTheme}>
        <Stack screenOptions={{ headerShown: false }}>{children}</Stack>
        <WriteFailureBanner />
      </ThemeProvider>
    </LocaleProvider>
  );
}
