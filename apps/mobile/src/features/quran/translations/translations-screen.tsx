import { useQuery } from '@tanstack/react-query';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { downloadedTranslationsTable, useRows } from '../../../store';
import {
  Banner,
  ItemList,
  ListSkeleton,
  Screen,
  SectionTitle,
  SPACING,
  StateView,
  Text,
} from '../../../ui';
import { AvailableTranslationRow } from './available-translation-row';
import { DownloadedTranslations } from './downloaded-translations';
import { useTranslationDownloads } from './use-translation-downloads';

const ESTIMATED_ROW_HEIGHT = 88;

export function TranslationsScreen(): ReactNode {
  const { t, language } = useLocalization();
  const { quranCatalog } = useServices();
  const downloaded = useRows(downloadedTranslationsTable);
  const { statusById, startDownload } = useTranslationDownloads();
  const catalog = useQuery({
    queryKey: ['translations'],
    queryFn: () => quranCatalog.listTranslations(),
  });
  const available = (catalog.data ?? [])
    .filter(({ id, version }) => downloaded.get(id)?.version !== version)
    .sort(
      (first, second) => Number(second.language === language) - Number(first.language === language),
    );
  const isUnreachable = !catalog.data && !catalog.isFetching;
  const isEmpty = downloaded.size === 0 && available.length === 0;
  const retryAction = { label: t('common.retry'), onPress: () => void catalog.refetch() };

  if (isEmpty && !catalog.isFetching) {
    const key = isUnreachable ? 'quran.translations.offline' : 'quran.translations.empty';
    return (
      <Screen title={t('quran.translations.title')}>
        <StateView
          icon={isUnreachable ? WifiSlashIcon : TranslateIcon}
          title={t(`${key}.title`)}
          message={t(`${key}.message`)}
          action={retryAction}
        />
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      {downloaded.size > 0 && <DownloadedTranslations summaries={[...downloaded.values()]} />}
      {!catalog.data && catalog.isFetching && <ListSkeleton rowCount={2} />}
      {isUnreachable && (
        <Banner
          icon={WifiSlashIcon}
          message={t('quran.translations.offline.message')}
          actions={[retryAction]}
        />
      )}
      {available.length > 0 && <SectionTitle>{t('quran.translations.available')}</SectionTitle>}
    </View>
  );
  return (
    <Screen title={t('quran.translations.title')} isScrollable={false}>
      <ItemList
        variant="grouped"
        items={available}
        estimatedItemHeight={ESTIMATED_ROW_HEIGHT}
        header={header}
        emptyState={<View style={styles.gutters}>{header}</View>}
        renderItem={(summary) => (
          <AvailableTranslationRow
            summary={summary}
            isUpdate={downloaded.has(summary.id)}
            status={statusById[summary.id] ?? null}
            onDownload={startDownload}
          />
        )}
        footer={
          <Text variant="label" color="textMuted" align="center" style={styles.note}>
            {t('quran.translations.note')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  gutters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  note: { paddingTop: SPACING.md },
});
