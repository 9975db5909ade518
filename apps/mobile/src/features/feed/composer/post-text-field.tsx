import type { ReactNode } from 'react';
import { MAX_POST_LENGTH } from '../../../domain/feed';
import { useLocalization } from '../../../i18n';
import { TextField } from '../../../ui';
import { useUserTextInput } from '../content/use-user-text-input';

interface PostTextFieldProps {
  text: string;
  isReadOnly: boolean;
  onChange(text: string): void;
}

export function PostTextField({ text, isReadOnly, onChange }: PostTextFieldProps): ReactNode {
  const { t } = useLocalization();
  const { direction, fontFamily, counter, error } = useUserTextInput(text, MAX_POST_LENGTH);
  return (
    <TextField
      label={t('feed.composer.field')}
      placeholder={t('feed.composer.placeholder')}
      multiline
      autoFocus
      readOnly={isReadOnly}
      value={text}
      onChangeText={onChange}
      direction={direction}
      hint={counter}
      error={error}
      style={{ fontFamily, minHeight: 150 }}
    />
  );
}
