import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '../../domain/account';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { useStore } from '../../store';
import { renameUser } from '../../tasks/session';
import type { TextFieldProps } from '../../ui';
import { useRunRequest } from '../api';

const formSchema = z.object({ displayName: displayNameSchema });

interface NameForm {
  fieldProps: TextFieldProps;
  isChanged: boolean;
  isSaving: boolean;
  saveName(): void;
}

export function useNameForm(displayName: string, onSaved: () => void): NameForm {
  const { t } = useLocalization();
  const services = useServices();
  const store = useStore();
  const runRequest = useRunRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    values: { displayName },
  });
  const { field, fieldState } = useController({ control, name: 'displayName' });

  const saveName = (): void =>
    runRequest(
      handleSubmit(async (values) => {
        await renameUser({ services, store }, values.displayName);
        onSaved();
      }),
    );

  return {
    saveName,
    isChanged: field.value.trim() !== displayName,
    isSaving: formState.isSubmitting,
    fieldProps: {
      label: t('account.name.label'),
      hint: t('account.name.hint'),
      error: fieldState.error && t('account.name.invalid', { max: MAX_DISPLAY_NAME_LENGTH }),
      value: field.value,
      onChangeText: field.onChange,
      onSubmitEditing: saveName,
      autoComplete: 'name',
      autoCapitalize: 'words',
      enterKeyHint: 'done',
    },
  };
}
