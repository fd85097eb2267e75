import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ConfirmationProvider, ToastProvider } from '../components/organisms';
import { useServices } from '../context/RuntimeContext';
import { selectUiLanguage } from '../domain/languages';
import { useDailyReminder } from '../hooks/app/useDailyReminder';
import { useServerConnection } from '../hooks/app/useServerConnection';
import { useSetting } from '../hooks/app/useSetting';
import { RootNavigator } from '../navigation/RootNavigator';
import { runInBackground } from '../services/runInBackground';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../theme';

export function AppShell(): ReactElement {
  const { i18n } = useTranslation();
  const { device } = useServices();
  const systemScheme = useColorScheme();
  const [themePreference] = useSetting('themePreference');
  const [chosenLanguage] = useSetting('uiLanguage');
  const theme = (themePreference === 'system' ? systemScheme : themePreference) === 'dark' ? DARK_THEME : LIGHT_THEME;
  const language = chosenLanguage ?? selectUiLanguage(device.languageTags);

  useLayoutEffect(() => {
    if (i18n.language !== language) runInBackground(i18n.changeLanguage(language));
  }, [i18n, language]);
  useServerConnection();
  useDailyReminder();

  return (
    <ThemeContext value={theme}>
      <ToastProvider>
        <ConfirmationProvider>
          <NavigationContainer
            theme={{
              ...DefaultTheme,
              dark: theme.isDark,
              colors: { ...DefaultTheme.colors, background: theme.colors.page },
            }}
            onReady={() => runInBackground(device.hideSplashScreen())}
          >
            <RootNavigator />
          </NavigationContainer>
        </ConfirmationProvider>
      </ToastProvider>
    </ThemeContext>
  );
}
