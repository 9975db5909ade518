import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { TranslationSummary } from '../../../domain/quran-translation';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { useStore } from '../../../store';
import { downloadTranslation } from '../../../tasks/quran/translation-files';
import { Icon, Row, SPACING, Text, Touchable, useRunAction, useTheme } from '../../../ui';
import { TranslationDetails } from './translation-details';

interface AvailableTranslationRowProps {
  summary: TranslationSummary;
  /** True if an older version is on the phone. */
  isUpdate: boolean;
}

export function AvailableTranslationRow({
  summary,
  isUpdate,
}: AvailableTranslationRowProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const services = useServices();
  const store = useStore();
  const runAction = useRunAction();
  const [status, setStatus] = useState<'idle' | 'downloading' | 'offline' | 'saveFailed'>('idle');

  async function download(): Promise<void> {
    setStatus('downloading');
    setStatus((await downloadTranslation({ services, store }, summary.id)) ?? 'idle');
  }

  return (
    <Touchable
      label={t(`quran.translations.${isUpdate ? 'update' : 'download'}`, { title: summary.title })}
      aria-busy={status === 'downloading'}
      onPress={() => status !== 'downloading' && runAction(download)}
      style={styles.row}
    >
      <Row gap={SPACING.md}>
        <TranslationDetails summary={summary} />
        {status === 'downloading' ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon icon={isUpdate ? ArrowsClockwiseIcon : DownloadSimpleIcon} color="primary" />
        )}
      </Row>
      {(status === 'offline' || status === 'saveFailed') && (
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
