import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { Button, TextField, useDiscardGuard } from '../../ui';
import { useNameForm } from './use-name-form';

export function NameEditor({ displayName }: { displayName: string }): ReactNode {
  const { t } = useLocalization();
  const { toaster } = useServices();
  const { fieldProps, isChanged, isSaving, saveName } = useNameForm(displayName, () =>
    toaster.showSuccess(t('account.name.saved')),
  );
  useDiscardGuard(isChanged);
  return (
    <>
      <TextField {...fieldProps} />
      {isChanged && <Button label={t('common.save')} isLoading={isSaving} onPress={saveName} />}
    </>
  );
}
