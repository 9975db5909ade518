import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { MAX_TARGET } from '../../domain/tasbih';
import { useLocalization } from '../../i18n';
import { Button, ChipGroup, useRunAction } from '../../ui';
import { AmountField, createCountSchema, formatAmountInput } from '../amounts';

/** Zero stands for no target. */
const COMMON_TARGETS = [33, 100, 1000, 0];

interface TargetFormProps {
  target: number | null;
  onSave(target: number | null): void;
}

export function TargetForm({ target, onSave }: TargetFormProps): ReactNode {
  const localization = useLocalization();
  const { t, formatNumber } = localization;
  const runAction = useRunAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ target: createCountSchema(localization, MAX_TARGET) })),
    defaultValues: { target: formatAmountInput(target ?? 0, localization) },
  });
  const saveTarget = (value: number): void => onSave(value === 0 ? null : value);
  return (
    <>
      <ChipGroup
        label={t('tasbih.target')}
        options={COMMON_TARGETS.map((value) => ({
          value,
          label: value === 0 ? t('tasbih.noTarget') : formatNumber(value),
        }))}
        value={target ?? 0}
        onChange={saveTarget}
      />
      <AmountField control={control} name="target" kind="count" label={t('tasbih.ownTarget')} />
      <Button
        label={t('common.save')}
        onPress={() => runAction(handleSubmit((values) => saveTarget(values.target)))}
      />
    </>
  );
}
