import { useCallback, useEffect, useState } from 'react';
import type { Services } from '../../services';
import { type AppStore, openStore } from '../../store';

type OpenResult = { store: AppStore } | { error: unknown };

/** `result` is null until the first attempt ends. */
export function useOpenedStore(services: Services): { result: OpenResult | null; retry(): void } {
  const [result, setResult] = useState<OpenResult | null>(null);

  const open = useCallback(() => {
    openStore(services).then(
      (store) => setResult({ store }),
      (error: unknown) => {
        services.errorReporter.reportError(error);
        setResult({ error });
      },
    );
  }, [services]);
  useEffect(open, [open]);

  return { result, retry: open };
}
