import { type ReactNode, useState } from 'react';
import { useLocalization } from '../../../src/i18n';
import type { PickerProps } from '../../../src/services';
import { Button, Sheet, TextField } from '../../../src/ui';

type TypedPickerProps = PickerProps<string> & { format: string; isValid(text: string): boolean };

/** Stands in for a system picker: the value is typed. */
export function TypedPicker({
  title,
  value,
  format,
  isValid,
  onConfirm,
  onCancel,
}: TypedPickerProps): ReactNode {
  const { t } = useLocalization();
  const [text, setText] = useState(value);
  return (
    <Sheet title={title} isOpen onClose={onCancel}>
      <TextField label={format} direction="ltr" value={text} onChangeText={setText} />
      <Button
        label={t('common.done')}
        isDisabled={!isValid(text)}
        onPress={() => onConfirm(text)}
      />
    </Sheet>
  );
}
