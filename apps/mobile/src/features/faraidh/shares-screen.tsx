import { Redirect, router } from 'expo-router';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactNode } from 'react';
import { distributeEstate, hasSurvivors } from '../../domain/faraidh';
import { useLocalization } from '../../i18n';
import { faraidhDraftValue, useValue } from '../../store';
import {
  Banner,
  Button,
  IconButton,
  ListCard,
  Screen,
  SPACING,
  StateView,
  Text,
  useTextActions,
} from '../../ui';
import { useFormatMoney } from '../amounts';
import { ShareChart } from './share-chart';
import { explainShares, formatExplanationText } from './share-explanations';
import { ShareRow } from './share-row';

export function SharesScreen(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { shareText } = useTextActions();
  const formatMoney = useFormatMoney();
  const faraidhCase = useValue(faraidhDraftValue);
  if (!hasSurvivors(faraidhCase)) return <Redirect href="/faraidh" />;

  const distribution = distributeEstate(faraidhCase);
  const footer = (
    <Button label={t('faraidh.editHeirs')} onPress={() => router.dismissTo('/faraidh')} />
  );

  const unsupportedRelatives = distribution.otherRelatives.filter(
    ({ kind }) => kind === 'affectsShares',
  );
  if (unsupportedRelatives.length > 0) {
    const names = unsupportedRelatives
      .map(({ relative }) => t(`faraidh.relatives.${relative}`))
      .join(t('faraidh.listSeparator'));
    return (
      <Screen title={t('faraidh.sharesTitle')} footer={footer}>
        <StateView
          icon={ScalesIcon}
          title={t('faraidh.consult.title')}
          message={t('faraidh.consult.relatives', { names })}
        />
      </Screen>
    );
  }

  const { estate, roundingDifference, adjustment } = distribution;
  const explanations = explainShares(distribution, { ...localization, formatMoney });
  const roundingKey = roundingDifference.gt(0)
    ? 'faraidh.rounding.surplus'
    : 'faraidh.rounding.deficit';
  const roundingNote = roundingDifference.eq(0)
    ? null
    : t(roundingKey, { amount: formatMoney(roundingDifference.abs()) });
  const summary = [
    `${t('faraidh.estate')}: ${formatMoney(estate)}`,
    ...explanations.map((explanation) => formatExplanationText(explanation, localization)),
    roundingNote,
    t('faraidh.note'),
  ]
    .filter(Boolean)
    .join('\n\n');

  return (
    <Screen
      title={t('faraidh.sharesTitle')}
      footer={footer}
      actions={
        <IconButton
          icon={ShareNetworkIcon}
          label={t('common.share')}
          onPress={() => shareText(summary)}
        />
      }
    >
      <ShareChart estate={formatMoney(estate)} explanations={explanations} />
      {adjustment === 'unallocated' && (
        <Banner
          icon={ScalesIcon}
          title={t('faraidh.consult.title')}
          message={t('faraidh.consult.remainder')}
        />
      )}
      <ListCard role="list">
        {explanations.map((explanation) => (
          <ShareRow key={explanation.key} explanation={explanation} />
        ))}
      </ListCard>
      {roundingNote ? <Banner message={roundingNote} /> : null}
      <Text variant="label" color="textMuted" style={{ paddingHorizontal: SPACING.xs }}>
        {t('faraidh.note')}
      </Text>
    </Screen>
  );
}
