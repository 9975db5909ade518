import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  type FaraidhCase,
  faraidhCaseSchema,
  hasSurvivors,
  OTHER_RELATIVES,
  type OtherRelative,
} from '../../domain/faraidh';
import { useLocalization } from '../../i18n';
import { faraidhDraftValue } from '../../store';
import {
  Button,
  Card,
  Deferred,
  ListCard,
  Screen,
  SectionTitle,
  SwitchRow,
  Text,
  useRunAction,
} from '../../ui';
import {
  AmountField,
  ClearFormButton,
  createAmountSchema,
  formatAmountInput,
  useDraftForm,
} from '../amounts';
import { HeirList } from './heir-list';

export function FaraidhScreen(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const runAction = useRunAction();
  const { form, draft, clearDraft } = useDraftForm({
    definition: faraidhDraftValue,
    schema: faraidhCaseSchema.extend({ estate: createAmountSchema(localization) }),
    formatDraft: (stored) => ({
      ...stored,
      estate: formatAmountInput(stored.estate, localization),
    }),
  });
  const { control, formState } = form;
  const { field: heirs } = useController({ control, name: 'heirs' });
  const { field: otherRelatives } = useController({ control, name: 'otherRelatives' });

  function setRelative(relative: OtherRelative, isAlive: boolean): void {
    otherRelatives.onChange(
      OTHER_RELATIVES.filter((other) =>
        other === relative ? isAlive : otherRelatives.value.includes(other),
      ),
    );
  }

  function showShares(faraidhCase: FaraidhCase): void {
    if (faraidhCase.estate === '0')
      form.setError('estate', { message: t('faraidh.missingEstate') }, { shouldFocus: true });
    else if (hasSurvivors(faraidhCase)) router.push('/faraidh/shares');
  }

  return (
    <Screen
      title={t('faraidh.title')}
      actions={<ClearFormButton onClear={clearDraft} />}
      footer={
        <>
          {formState.isSubmitted && draft && !hasSurvivors(draft) && (
            <Text role="alert" variant="label" color="danger" align="center">
              {t('faraidh.missingHeirs')}
            </Text>
          )}
          <Button
            label={t('faraidh.calculate')}
            onPress={() => runAction(form.handleSubmit(showShares))}
          />
        </>
      }
    >
      <Card>
        <AmountField
          control={control}
          name="estate"
          label={t('faraidh.estate')}
          hint={t('faraidh.estateHint')}
        />
      </Card>
      <SectionTitle>{t('faraidh.heirsTitle')}</SectionTitle>
      <HeirList heirs={heirs.value} onChange={heirs.onChange} />
      <Deferred>
        <SectionTitle>{t('faraidh.relativesTitle')}</SectionTitle>
        <ListCard>
          {OTHER_RELATIVES.map((relative) => (
            <SwitchRow
              key={relative}
              title={t(`faraidh.relatives.${relative}`)}
              isOn={otherRelatives.value.includes(relative)}
              onChange={(isOn) => setRelative(relative, isOn)}
            />
          ))}
        </ListCard>
      </Deferred>
    </Screen>
  );
}
