import type { ReactNode } from 'react';
import { languageValue, themeValue, useValue } from '../../store';
import { AppearanceProvider } from './appearance-provider';

export function StoredAppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppearanceProvider language={useValue(languageValue)} theme={useValue(themeValue)}>
      {children}
    </AppearanceProvider>
  );
}
