import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getTranslationTypeface, type TranslationSummary } from '../../../domain/quran-translation';
import { useLocalization } from '../../../i18n';
import { Text } from '../../../ui';
import { useFileSizeFormatter } from '../../recitation';
import { getTranslationName, useCreditFormatter } from './translation-labels';

export function TranslationDetails({ summary }: { summary: TranslationSummary }): ReactNode {
  const { joinDetails } = useLocalization();
  const formatCredit = useCreditFormatter();
  const formatFileSize = useFileSizeFormatter();
  const name = getTranslationName(summary);
  return (
    <View style={{ flex: 1 }}>
      <Text weight="semibold" language={getTranslationTypeface(summary)}>
        {name}
      </Text>
      {name !== summary.title && (
        <Text variant="label" language="en">
          {summary.title}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {joinDetails(formatCredit(summary), formatFileSize(summary.sizeBytes))}
      </Text>
    </View>
  );
}
