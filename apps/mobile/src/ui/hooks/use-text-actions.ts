import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { useRunAction } from './use-run-action';

interface TextActions {
  copyText(text: string): void;
  shareText(text: string): void;
}

export function useTextActions(): TextActions {
  const { t } = useLocalization();
  const { textSharing, toaster } = useServices();
  const runAction = useRunAction();
  return {
    copyText: (text) =>
      runAction(async () => {
        await textSharing.copyText(text);
        toaster.showSuccess(t('common.copied'));
      }),
    shareText: (text) => runAction(() => textSharing.shareText(text)),
  };
}
