import { useNavigation } from 'expo-router';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { Button, Screen, TextField } from '../../ui';
import { StepIntro } from './step-intro';
import { useNameForm } from './use-name-form';

export function NameStep({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { fieldProps, isSaving, saveName } = useNameForm('', () => {
    if (navigation.isFocused()) onDone();
  });
  return (
    <Screen
      title={t('account.signIn')}
      footer={<Button label={t('common.continue')} isLoading={isSaving} onPress={saveName} />}
    >
      <StepIntro
        icon={UserIcon}
        title={t('account.name.title')}
        message={t('account.name.message')}
      />
      <TextField {...fieldProps} autoFocus />
      <Button variant="plain" label={t('account.name.skip')} onPress={onDone} />
    </Screen>
  );
}
