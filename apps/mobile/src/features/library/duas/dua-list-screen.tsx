import type { Dua } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { ItemList, ListSkeleton, Screen } from '../../../ui';
import { useDuas } from '../use-published-content';
import { DuaCard } from './dua-card';

interface DuaListScreenProps {
  title: string;
  isIncluded(dua: Dua): boolean;
  emptyState: ReactNode;
}

export function DuaListScreen({ title, isIncluded, emptyState }: DuaListScreenProps): ReactNode {
  const { t } = useLocalization();
  const { items, isLoading } = useDuas();
  const duas = items.filter(isIncluded);
  return (
    <Screen
      title={title}
      subtitle={duas.length > 0 ? t('library.duas.count', { count: duas.length }) : undefined}
      isScrollable={false}
    >
      {isLoading ? (
        <ListSkeleton />
      ) : (
        <ItemList
          items={duas}
          estimatedItemHeight={400}
          renderItem={(dua) => <DuaCard dua={dua} />}
          emptyState={emptyState}
        />
      )}
    </Screen>
  );
}
