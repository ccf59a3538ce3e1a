import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './AppFrame.js';
import { ServicesContext } from './core/ServicesContext.js';
import { createServices } from './createServices.js';
import RootNavigator from './navigation/RootNavigator.js';
import ErrorBoundary from './ui/ErrorBoundary.js';
import SnackbarHost from './ui/SnackbarHost.js';

/** `adapters` holds everything that differs between the phone, the preview and a test. */
export default function App({ adapters }) {
  const [{ services, startServices }] = useState(() => createServices(adapters));
  useEffect(startServices, [startServices]);

  function handleRenderError(error) {
    adapters.splash.hide();
    adapters.errors.report(error);
  }

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <AppFrame>
          <ErrorBoundary onError={handleRenderError}>
            <RootNavigator />
            <SnackbarHost />
          </ErrorBoundary>
        </AppFrame>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
