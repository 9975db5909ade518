import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { loadBundledDuas } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { Screen } from '../../../ui';
import { CardSkeleton } from '../card-skeleton';
import { MissingItem } from '../missing-item';
import { useMergedItem } from '../use-published-content';
import { DuaCard } from './dua-card';

export function DuaScreen(): ReactNode {
  const { t } = useLocalization();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { item: dua, isLoading } = useMergedItem('dua', loadBundledDuas(), id);
  const content = dua ? <DuaCard dua={dua} /> : <MissingItem />;
  return <Screen title={t('library.duas.title')}>{isLoading ? <CardSkeleton /> : content}</Screen>;
}
