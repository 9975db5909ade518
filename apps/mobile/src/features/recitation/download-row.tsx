import { router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSurah } from '../../domain/quran';
import {
  countStoredAyahs,
  isSurahDownloaded,
  type Reciter,
  type StoredSurah,
} from '../../domain/recitation';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import {
  Divider,
  Icon,
  IconButton,
  NumberStar,
  ProgressBar,
  Row,
  SPACING,
  Star,
  Text,
  useRunAction,
} from '../../ui';
import { useDownloader } from './use-downloads';
import { useFileSizeFormatter } from './use-file-size-formatter';

interface DownloadRowProps {
  reciter: Reciter;
  surah: number;
  isPremium: boolean;
  stored: StoredSurah | undefined;
  /** 0 while it downloads, higher while it waits, and -1 otherwise. */
  queueIndex: number;
}

export function DownloadRow({
  reciter,
  surah,
  isPremium,
  stored,
  queueIndex,
}: DownloadRowProps): ReactNode {
  const { t, language, joinDetails } = useLocalization();
  const { dialogs } = useServices();
  const downloader = useDownloader();
  const runAction = useRunAction();
  const formatFileSize = useFileSizeFormatter();

  const { names, ayahCount } = getSurah(surah);
  const name = names[language];
  const storedCount = countStoredAyahs(stored);
  const isQueued = queueIndex >= 0;
  const isDownloaded = stored !== undefined && isSurahDownloaded(reciter, stored);
  const ayahs = t('quran.ayahCount', { count: ayahCount });
  const progressText = t('recitation.downloads.progress', { storedCount, ayahs });

  function describeStatus(): string {
    if (queueIndex > 0) return t('recitation.downloads.waiting');
    if (!stored) return isQueued ? progressText : ayahs;
    const status = isDownloaded ? t('recitation.downloads.downloaded') : progressText;
    return joinDetails(status, formatFileSize(stored.sizeBytes));
  }

  function startDownload(): void {
    if (isPremium) runAction(() => downloader.downloadSurah(reciter, surah));
    else router.push('/premium');
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('recitation.downloads.deleteTitle', { name }),
      message: t('recitation.downloads.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await downloader.deleteSurah(reciter.id, surah);
  }

  return (
    <>
      <Row gap={0} style={styles.row}>
        {isDownloaded ? (
          <Star size={40} fill="primary">
            <Icon icon={CheckIcon} size={18} color="onPrimary" weight="bold" />
          </Star>
        ) : (
          <NumberStar number={surah} />
        )}
        <View style={styles.texts}>
          <Text weight="semibold">{name}</Text>
          <Text variant="label" color={isDownloaded ? 'primary' : 'textMuted'}>
            {describeStatus()}
          </Text>
          {(queueIndex === 0 || (stored && !isDownloaded)) && (
            <View style={styles.progress}>
              <ProgressBar label={progressText} progress={storedCount / ayahCount} />
            </View>
          )}
        </View>
        {isQueued && (
          <IconButton
            icon={XIcon}
            size={22}
            label={t('recitation.downloads.cancel', { name })}
            onPress={() => downloader.cancelDownload(reciter.id, surah)}
          />
        )}
        {!isQueued && !isDownloaded && (
          <IconButton
            icon={isPremium ? DownloadSimpleIcon : LockSimpleIcon}
            size={22}
            color={isPremium ? 'primary' : 'textMuted'}
            label={t(`recitation.downloads.${stored ? 'resume' : 'download'}`, { name })}
            onPress={startDownload}
          />
        )}
        {!isQueued && stored && (
          <IconButton
            icon={TrashIcon}
            size={22}
            color="textMuted"
            label={t('recitation.downloads.delete', { name })}
            onPress={() => runAction(confirmDeletion)}
          />
        )}
      </Row>
      <Divider inset={SPACING.lg} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingStart: SPACING.lg, paddingEnd: SPACING.xs, paddingVertical: SPACING.md },
  texts: { flex: 1, marginStart: SPACING.md },
  progress: { marginTop: SPACING.xs },
});
