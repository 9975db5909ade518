import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactNode } from 'react';
import { calculateKhatmDay, type KhatmPlan, setReadPageCount } from '../../../domain/khatm';
import { getPageStart, PAGE_COUNT } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { khatmPlanValue, useStore, useToday } from '../../../store';
import {
  Banner,
  Button,
  Card,
  ListCard,
  ProgressBar,
  Screen,
  StateView,
  StepperRow,
  Text,
  useRunAction,
} from '../../../ui';
import { openReader } from '../open-reader';
import { FinishDateRow } from './finish-date-row';
import { KhatmTodayCard } from './khatm-today-card';

export function KhatmProgress({ plan }: { plan: KhatmPlan }): ReactNode {
  const { t } = useLocalization();
  const { dialogs } = useServices();
  const store = useStore();
  const today = useToday();
  const runAction = useRunAction();
  const day = calculateKhatmDay(plan, today);

  const saveReadPageCount = (pageCount: number): void =>
    store.setValue(khatmPlanValue, setReadPageCount(plan, pageCount, today));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('quran.khatm.deleteTitle'),
      message: t('quran.khatm.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) store.reset(khatmPlanValue);
  }

  if (day.status === 'complete') {
    return (
      <Screen title={t('quran.khatm.title')}>
        <StateView
          icon={SealCheckIcon}
          title={t('quran.khatm.statuses.complete')}
          message={t('quran.khatm.completeMessage')}
          action={{ label: t('quran.khatm.restart'), onPress: () => store.reset(khatmPlanValue) }}
          secondaryAction={{
            label: t('quran.khatm.undoCompletion'),
            onPress: () => saveReadPageCount(Math.min(plan.dayStartPageCount, PAGE_COUNT - 1)),
          }}
        />
      </Screen>
    );
  }

  const nextPage = plan.readPageCount + 1;
  const totalText = t('quran.khatm.total', {
    readPageCount: plan.readPageCount,
    pageCount: PAGE_COUNT,
  });
  return (
    <Screen
      title={t('quran.khatm.title')}
      footer={
        <Button
          icon={BookOpenIcon}
          label={t('quran.khatm.readFrom', { page: nextPage })}
          onPress={() => openReader(getPageStart(nextPage))}
        />
      }
    >
      {day.status === 'overdue' ? (
        <Banner
          title={t('quran.khatm.statuses.overdue')}
          message={t('quran.khatm.overdueMessage')}
        />
      ) : (
        <KhatmTodayCard day={day} />
      )}
      {day.status === 'inProgress' && (
        <Button
          variant="secondary"
          icon={CheckIcon}
          label={t('quran.khatm.markToday')}
          onPress={() => saveReadPageCount(day.lastPage)}
        />
      )}
      <Card>
        <Text weight="semibold">{totalText}</Text>
        <ProgressBar label={totalText} progress={plan.readPageCount / PAGE_COUNT} />
        {day.remainingDayCount > 0 && (
          <Text variant="label" color="textMuted">
            {t('quran.khatm.remaining', {
              days: t('common.dayCount', { count: day.remainingDayCount }),
            })}
          </Text>
        )}
      </Card>
      <ListCard>
        <StepperRow
          title={t('quran.khatm.pagesRead')}
          subtitle={t('quran.khatm.pagesReadHint')}
          value={plan.readPageCount}
          min={0}
          max={PAGE_COUNT}
          onChange={saveReadPageCount}
        />
        <FinishDateRow
          value={plan.finishDate}
          onChange={(finishDate) => store.setValue(khatmPlanValue, { ...plan, finishDate })}
        />
      </ListCard>
      <Button
        variant="danger"
        label={t('quran.khatm.delete')}
        onPress={() => runAction(confirmDeletion)}
      />
    </Screen>
  );
}
