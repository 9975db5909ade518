import { type ReactNode, useEffect } from 'react';
import { type Services, ServicesContext } from '../../services';
import { StoreContext } from '../../store';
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

/** Renders `children` once the store has loaded. The splash screen covers the wait. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const { result, retry } = useOpenedStore(services);
  const isReady = result !== null;

  useEffect(() => {
    if (isReady) services.device.hideSplashScreen();
  }, [services, isReady]);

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
