import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DARK_THEME, LIGHT_THEME } from './src/constants/theme';
import { AppContext } from './src/context/AppContext';
import { ThemeContext } from './src/context/ThemeContext';
import { i18n } from './src/i18n';
import { ErrorBoundary } from './src/navigation/ErrorBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';

/** The entry point supplies `services` and the `store` that was created from them. */
export function App({ services, store }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const appContext = useMemo(() => ({ services, store }), [services, store]);
  return (
    <AppContext value={appContext}>
      <ThemeContext value={theme}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider style={{ backgroundColor: theme.background }}>
            <StatusBar style="auto" />
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </SafeAreaProvider>
        </I18nextProvider>
      </ThemeContext>
    </AppContext>
  );
}
