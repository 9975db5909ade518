import { MASALA_TOPICS, type MasalaTopic } from '@islamic-all-one/content';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactNode, useState } from 'react';
import { searchMasalas } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { ChipGroup, ListCard, Screen, SearchField, StateView } from '../../../ui';
import { ReviewNotice } from '../components/review-notice';
import { MasalaItem } from './masala-item';

export function MasalaScreen(): ReactNode {
  const { t, language } = useLocalization();
  const [query, setQuery] = useState('');
  const [topic, setTopic] = useState<MasalaTopic | 'all'>('all');
  const masalas = searchMasalas(query, language).filter(
    (masala) => topic === 'all' || masala.topic === topic,
  );

  function clearFilters(): void {
    setQuery('');
    setTopic('all');
  }

  return (
    <Screen title={t('learning.masala.title')}>
      <SearchField label={t('learning.masala.search')} value={query} onChangeText={setQuery} />
      <ChipGroup<MasalaTopic | 'all'>
        label={t('learning.masala.topicLabel')}
        options={(['all', ...MASALA_TOPICS] as const).map((value) => ({
          value,
          label: t(`learning.masala.topics.${value}`),
        }))}
        value={topic}
        onChange={setTopic}
      />
      {masalas.length === 0 ? (
        <StateView
          icon={MagnifyingGlassIcon}
          title={t('learning.masala.emptyTitle')}
          message={t('learning.masala.emptyMessage')}
          action={{ label: t('learning.masala.showAll'), onPress: clearFilters }}
        />
      ) : (
        <>
          <ReviewNotice />
          <ListCard>
            {masalas.map((masala) => (
              <MasalaItem key={masala.id} masala={masala} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
