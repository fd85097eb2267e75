import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './bootstrap/CrashScreen';
import { RuntimeLoader } from './bootstrap/RuntimeLoader';
import { selectUiLanguage } from './domain/languages';
import { createI18n } from './i18n/createI18n';
import type { AppServices } from './services/interfaces/appServices';
import { runInBackground } from './services/runInBackground';

export function App({ services }: { services: AppServices }): ReactElement {
  const { device } = services;
  const [i18n] = useState(() => createI18n(selectUiLanguage(device.languageTags)));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={device.initialMetrics}>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={() => runInBackground(device.hideSplashScreen())}>
            <RuntimeLoader services={services} />
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
