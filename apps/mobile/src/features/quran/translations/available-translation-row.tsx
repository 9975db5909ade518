import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { TranslationSummary } from '../../../domain/quran-translation';
import { useLocalization } from '../../../i18n';
import { Icon, Row, SPACING, Text, Touchable, useTheme } from '../../../ui';
import { TranslationDetails } from './translation-details';
import type { DownloadStatus } from './use-translation-downloads';

interface AvailableTranslationRowProps {
  summary: TranslationSummary;
  /** True if an older version is on the phone. */
  isUpdate: boolean;
  status: DownloadStatus;
  onDownload(translationId: string): void;
}

export function AvailableTranslationRow({
  summary,
  isUpdate,
  status,
  onDownload,
}: AvailableTranslationRowProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const isDownloading = status === 'downloading';
  return (
    <Touchable
      label={t(`quran.translations.${isUpdate ? 'update' : 'download'}`, { title: summary.title })}
      aria-busy={isDownloading}
      onPress={() => !isDownloading && onDownload(summary.id)}
      style={styles.row}
    >
      <Row gap={SPACING.md}>
        <TranslationDetails summary={summary} />
        {isDownloading ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon icon={isUpdate ? ArrowsClockwiseIcon : DownloadSimpleIcon} color="primary" />
        )}
      </Row>
      {status !== null && !isDownloading && (
        <Text role="alert" variant="label" color="danger">
          {t(`quran.translations.failures.${status}`)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
