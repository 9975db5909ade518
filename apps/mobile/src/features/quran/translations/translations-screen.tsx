import { useQuery } from '@tanstack/react-query';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { downloadedTranslationsTable, useRows } from '../../../store';
import { Banner, ListCard, ListSkeleton, Screen, SectionTitle, StateView, Text } from '../../../ui';
import { AvailableTranslationRow } from './available-translation-row';
import { DownloadedTranslations } from './downloaded-translations';

export function TranslationsScreen(): ReactNode {
  const { t, language } = useLocalization();
  const { quranCatalog } = useServices();
  const downloaded = useRows(downloadedTranslationsTable);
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

  return (
    <Screen title={t('quran.translations.title')}>
      {downloaded.size > 0 && <DownloadedTranslations summaries={[...downloaded.values()]} />}
      {!catalog.data && catalog.isFetching && <ListSkeleton rowCount={3} />}
      {isUnreachable && (
        <Banner
          icon={WifiSlashIcon}
          message={t('quran.translations.offline.message')}
          actions={[retryAction]}
        />
      )}
      {available.length > 0 && (
        <>
          <SectionTitle>{t('quran.translations.available')}</SectionTitle>
          <ListCard>
            {available.map((summary) => (
              <AvailableTranslationRow
                key={summary.id}
                summary={summary}
                isUpdate={downloaded.has(summary.id)}
              />
            ))}
          </ListCard>
        </>
      )}
      <Text variant="label" color="textMuted" align="center">
        {t('quran.translations.note')}
      </Text>
    </Screen>
  );
}
