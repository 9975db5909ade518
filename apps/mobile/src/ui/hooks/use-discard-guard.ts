import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { useRunAction } from './use-run-action';

/**
 * Asks before the user leaves a form with `hasUnsavedChanges`, by button or by gesture.
 * Call the returned function after saving, to leave without the question.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useLocalization();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    runAction(async () => {
      const canLeave =
        isSavedRef.current ||
        (await dialogs.requestConfirmation({
          title: t('common.discard.title'),
          confirmLabel: t('common.discard.confirm'),
          cancelLabel: t('common.discard.cancel'),
          isDestructive: true,
        }));
      if (canLeave) navigation.dispatch(data.action);
    }),
  );

  return () => {
    isSavedRef.current = true;
  };
}
