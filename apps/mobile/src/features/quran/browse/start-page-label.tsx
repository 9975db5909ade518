import type { ReactNode } from 'react';
import { type AyahReference, getPageNumber } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { Text } from '../../../ui';

/** The page of `reference`, at the end of an index row. */
export function StartPageLabel({ reference }: { reference: AyahReference }): ReactNode {
  const { t } = useLocalization();
  return (
    <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
      {t('quran.page', { number: getPageNumber(reference) })}
    </Text>
  );
}
