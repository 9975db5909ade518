import type { ReactNode } from 'react';
import { type AyahReference, getPageNumber } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { Text } from '../../../ui';
import { openReader } from '../open-reader';
import { useReferenceFormatter } from '../use-reference-formatter';
import { IndexRow } from './index-row';

interface SectionRowProps {
  kind: 'juz' | 'page';
  number: number;
  /** Its first ayah. */
  reference: AyahReference;
}

export function SectionRow({ kind, number, reference }: SectionRowProps): ReactNode {
  const { t } = useLocalization();
  const { formatNamedReference } = useReferenceFormatter();
  return (
    <IndexRow
      number={number}
      title={t(`quran.${kind}`, { number })}
      subtitle={formatNamedReference(reference)}
      onPress={() => openReader(reference)}
      trailing={
        kind === 'juz' && (
          <Text variant="label" color="primary">
            {t('quran.page', { number: getPageNumber(reference) })}
          </Text>
        )
      }
    />
  );
}
