import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';
import { type Language, selectLanguage } from '../../domain/language';
import { createLocalization, LocalizationContext } from '../../i18n';
import { useServices } from '../../services';
import { DARK_THEME, DirectionView, LIGHT_THEME, ThemeContext } from '../../ui';

interface AppearanceProviderProps {
  /** Null follows the phone. */
  language: Language | null;
  theme: 'system' | 'light' | 'dark';
  children: ReactNode;
}

/** Provides the language, the layout direction and the theme. */
export function AppearanceProvider({
  language,
  theme,
  children,
}: AppearanceProviderProps): ReactNode {
  const { device } = useServices();
  // The phone's settings can change while the app is in the background.
  const phoneLanguage = useSyncExternalStore(device.addAppStateListener, () =>
    selectLanguage(device.getLanguageCodes()),
  );
  const uses24HourClock = useSyncExternalStore(device.addAppStateListener, device.uses24HourClock);
  const localization = useMemo(
    () => createLocalization(language ?? phoneLanguage, uses24HourClock),
    [language, phoneLanguage, uses24HourClock],
  );

  useEffect(() => {
    device.setNativeTheme(theme);
  }, [device, theme]);
  const systemScheme = useColorScheme();
  const activeTheme =
    (theme === 'system' ? systemScheme : theme) === 'dark' ? DARK_THEME : LIGHT_THEME;

  return (
    <LocalizationContext value={localization}>
      <ThemeContext value={activeTheme}>
        <StatusBar style={activeTheme.isDark ? 'light' : 'dark'} />
        <DirectionView
          direction={localization.direction}
          style={{ flex: 1, backgroundColor: activeTheme.colors.background }}
        >
          {children}
        </DirectionView>
      </ThemeContext>
    </LocalizationContext>
  );
}
