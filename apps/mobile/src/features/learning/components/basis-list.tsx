import type { Basis } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { SPACING, Text } from '../../../ui';
import { SourceLine } from '../../library';

export function BasisList({ basis }: { basis: readonly Basis[] }): ReactNode {
  const { t } = useLocalization();
  return (
    <View style={{ gap: SPACING.xs }}>
      <Text variant="label" weight="semibold" color="textMuted">
        {t('learning.basis')}
      </Text>
      {basis.map((citation, index) => (
        <SourceLine key={index} {...citation} />
      ))}
    </View>
  );
}
