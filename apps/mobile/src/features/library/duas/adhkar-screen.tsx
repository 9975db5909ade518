import type { AdhkarOccasion } from '@islamic-all-one/content';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { adhkarProgressTable, useStore } from '../../../store';
import { IconButton, ItemList, Screen, useRunAction } from '../../../ui';
import { CardSkeleton } from '../card-skeleton';
import { MissingItem } from '../missing-item';
import { useDuas } from '../use-published-content';
import { AdhkarCounter } from './adhkar-counter';
import { AdhkarFooter } from './adhkar-footer';
import { DuaCard } from './dua-card';

/** It does not subscribe to the counts, so a tap renders only the counters and the footer. */
export function AdhkarScreen({ occasion }: { occasion: AdhkarOccasion }): ReactNode {
  const { t } = useLocalization();
  const { dialogs } = useServices();
  const store = useStore();
  const runAction = useRunAction();
  const { items, isLoading } = useDuas();
  const duas = items.filter((dua) => dua.occasions.includes(occasion));
  const title = t(`library.duas.occasions.${occasion}`);

  async function restartCounters(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('library.adhkar.restartTitle'),
      confirmLabel: t('library.adhkar.restart'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) store.deleteRow(adhkarProgressTable, occasion);
  }

  if (isLoading || duas.length === 0) {
    return <Screen title={title}>{isLoading ? <CardSkeleton /> : <MissingItem />}</Screen>;
  }
  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon={ArrowCounterClockwiseIcon}
          label={t('library.adhkar.restart')}
          onPress={() => runAction(restartCounters)}
        />
      }
      footer={<AdhkarFooter occasion={occasion} duas={duas} />}
      isScrollable={false}
    >
      <ItemList
        items={duas}
        estimatedItemHeight={700}
        renderItem={(dua) => (
          <DuaCard dua={dua}>
            <AdhkarCounter occasion={occasion} dua={dua} />
          </DuaCard>
        )}
      />
    </Screen>
  );
}
