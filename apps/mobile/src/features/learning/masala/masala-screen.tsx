import { MASALA_TOPICS, type MasalaTopic } from '@islamic-all-one/content';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactNode, useState } from 'react';
import { searchMasalas } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { ChipGroup, ItemList, Screen, SearchField, StateView } from '../../../ui';
import { ListFilters } from '../../library';
import { ReviewNotice } from '../components/review-notice';
import { MasalaItem } from './masala-item';

export function MasalaScreen(): ReactNode {
  const { t, language } = useLocalization();
  const [query, setQuery] = useState('');
  const [topic, setTopic] = useState<MasalaTopic | 'all'>('all');
  // Kept here, because the list unmounts a row that scrolls out of view.
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const masalas = searchMasalas(query, language).filter(
    (masala) => topic === 'all' || masala.topic === topic,
  );

  function toggleAnswer(id: string): void {
    setExpandedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  function clearFilters(): void {
    setQuery('');
    setTopic('all');
  }

  return (
    <Screen title={t('learning.masala.title')} isScrollable={false}>
      <ListFilters>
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
      </ListFilters>
      <ItemList
        variant="grouped"
        items={masalas}
        filterKey={`${topic} ${query}`}
        estimatedItemHeight={72}
        renderItem={(masala) => (
          <MasalaItem
            masala={masala}
            isExpanded={expandedIds.includes(masala.id)}
            onToggle={() => toggleAnswer(masala.id)}
          />
        )}
        header={<ReviewNotice />}
        emptyState={
          <StateView
            icon={MagnifyingGlassIcon}
            title={t('learning.masala.emptyTitle')}
            message={t('learning.masala.emptyMessage')}
            action={{ label: t('learning.masala.showAll'), onPress: clearFilters }}
          />
        }
      />
    </Screen>
  );
}
