import { useCallback } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';

/** Returns a function that runs an async action from an event handler, and shows and reports its failure. */
export function useRunAction(): (action: () => Promise<unknown>) => void {
  const { t } = useLocalization();
  const { toaster, errorReporter } = useServices();
  return useCallback(
    (action) => {
      action().catch((error: unknown) => {
        errorReporter.reportError(error);
        toaster.showError(t('common.actionFailed'));
      });
    },
    [t, toaster, errorReporter],
  );
}
