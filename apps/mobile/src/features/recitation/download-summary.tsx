import { router } from 'expo-router';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { HardDrivesIcon } from 'phosphor-react-native/src/icons/HardDrives';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getReciterName,
  isSurahDownloaded,
  type Reciter,
  type StoredSurah,
} from '../../domain/recitation';
import { useLocalization } from '../../i18n';
import { recitersValue, useValue } from '../../store';
import { Banner, ListCard, ListRow, SelectRow, SPACING } from '../../ui';
import { useEntitlement } from '../billing';
import { useFileSizeFormatter } from './use-file-size-formatter';

interface DownloadSummaryProps {
  reciter: Reciter;
  storedSurahs: StoredSurah[];
  onChangeReciter(reciterId: string): void;
}

export function DownloadSummary({
  reciter,
  storedSurahs,
  onChangeReciter,
}: DownloadSummaryProps): ReactNode {
  const { t, language, joinDetails } = useLocalization();
  const { isPremium } = useEntitlement();
  const reciters = useValue(recitersValue);
  const formatFileSize = useFileSizeFormatter();
  const sizeBytes = storedSurahs.reduce((sum, stored) => sum + stored.sizeBytes, 0);
  const surahCount = storedSurahs.filter((stored) => isSurahDownloaded(reciter, stored)).length;
  return (
    <View style={styles.summary}>
      {!isPremium && (
        <Banner
          icon={CrownSimpleIcon}
          title={t('recitation.downloads.premiumTitle')}
          message={t('recitation.downloads.premiumMessage')}
          actions={[{ label: t('recitation.seePremium'), onPress: () => router.push('/premium') }]}
        />
      )}
      <ListCard>
        <SelectRow
          icon={WaveformIcon}
          title={t('recitation.reciter')}
          options={reciters.map((each) => ({
            value: each.id,
            label: getReciterName(each, language),
          }))}
          value={reciter.id}
          onChange={onChangeReciter}
        />
        <ListRow
          icon={HardDrivesIcon}
          title={t('recitation.downloads.onPhone')}
          subtitle={
            sizeBytes > 0
              ? joinDetails(
                  t('recitation.surahCount', { count: surahCount }),
                  formatFileSize(sizeBytes),
                )
              : t('recitation.downloads.none')
          }
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
