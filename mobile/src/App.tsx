import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary/ErrorBoundary';
import { Localization } from './components/Localization/Localization';
import { ToastHost } from './components/Toast/Toast';
import type { Device } from './device/Device';
import { CoreProvider, useDevice, useLanguage, type Translate } from './hooks';
import { getI18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';

const translate: Translate = (key, values, language) =>
  getI18n(language).t(key, { replace: values });

export function App({ device }: { device: Device }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <CoreProvider device={device} translate={translate}>
        <LocalizedApp />
      </CoreProvider>
    </SafeAreaProvider>
  );
}

function LocalizedApp() {
  const { crashReports } = useDevice();
  const { language } = useLanguage();
  return (
    <Localization language={language}>
      <ErrorBoundary onError={error => crashReports.report(error)}>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
    </Localization>
  );
}
