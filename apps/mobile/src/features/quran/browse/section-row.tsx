import type { ReactNode } from 'react';
import type { AyahReference } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { openReader } from '../open-reader';
import { useReferenceFormatter } from '../use-reference-formatter';
import { IndexRow } from './index-row';
import { StartPageLabel } from './start-page-label';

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
      trailing={kind === 'juz' && <StartPageLabel reference={reference} />}
    />
  );
}
