import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { Card, IconButton, ListRow, ProgressBar, SPACING, Text, useRunAction } from '../../../ui';
import { CardBar } from '../card-bar';
import { useHadithDownload } from './use-hadith-download';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Offers the imported hadith that the phone lacks, and renders nothing if there is none. */
export function HadithDownloadCard({ isUpdate }: { isUpdate: boolean }): ReactNode {
  const { t, formatNumber } = useLocalization();
  const { dialogs } = useServices();
  const runAction = useRunAction();
  const { remaining, progress, startDownload, stopDownload } = useHadithDownload();
  const size = formatNumber(Math.max(Math.round(remaining.byteCount / BYTES_PER_MEGABYTE), 1), 0);
  const title = t(isUpdate ? 'library.download.updateTitle' : 'library.download.title', {
    totalCount: formatNumber(remaining.hadithCount, 0),
  });

  async function confirmDownload(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title,
      message: t('library.download.confirmation', { size }),
      confirmLabel: t('library.download.start'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) startDownload();
  }

  if (progress !== null) {
    const label = t('library.download.progress');
    return (
      <Card style={styles.card}>
        <CardBar
          actions={
            <IconButton
              icon={XIcon}
              size={22}
              color="textMuted"
              label={t('library.download.stop')}
              onPress={stopDownload}
            />
          }
        >
          <Text weight="medium">{label}</Text>
        </CardBar>
        <ProgressBar label={label} progress={progress} />
      </Card>
    );
  }
  if (remaining.hadithCount === 0) return null;
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        icon={CloudArrowDownIcon}
        title={title}
        subtitle={t('library.download.size', { size })}
        onPress={() => runAction(confirmDownload)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.md } });
