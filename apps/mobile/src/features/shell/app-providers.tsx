import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';
import { type Services, ServicesContext } from '../../services';
import { StoreContext } from '../../store';
import { FONT_SOURCES } from '../../ui';
import { SessionEffects } from '../account';
import { ApiProvider } from '../api';
import { AppearanceProvider } from './appearance-provider';
import { StoredAppearanceProvider } from './stored-appearance-provider';
import { StoreLoadError } from './store-load-error';
import { useOpenedStore } from './use-opened-store';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the fonts and the store have loaded. The splash screen covers the wait. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { result, retry } = useOpenedStore(services);
  // Without its fonts the app still works, in the system's.
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (fontError) services.errorReporter.reportError(fontError);
    if (isReady) services.device.hideSplashScreen();
  }, [services, isReady, fontError]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      {'store' in result ? (
        <StoreContext value={result.store}>
          <StoredAppearanceProvider>
            <ApiProvider>
              <SessionEffects />
              {children}
            </ApiProvider>
          </StoredAppearanceProvider>
        </StoreContext>
      ) : (
        <AppearanceProvider language={null} theme="system">
          <StoreLoadError error={result.error} onRetry={retry} />
        </AppearanceProvider>
      )}
    </ServicesContext>
  );
}
