import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TranslationSummary } from '../../../domain/quran-translation';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { selectedTranslationIdValue, useStore, useValue } from '../../../store';
import { deleteTranslation } from '../../../tasks/quran/translation-files';
import {
  Icon,
  IconButton,
  ListCard,
  Row,
  SectionTitle,
  SPACING,
  Text,
  Touchable,
  useRunAction,
} from '../../../ui';
import { TranslationDetails } from './translation-details';

/** A radio group of the translations on the phone, and of none. */
export function DownloadedTranslations({
  summaries,
}: {
  summaries: TranslationSummary[];
}): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const store = useStore();
  const runAction = useRunAction();
  const selectedId = useValue(selectedTranslationIdValue);

  async function confirmDeletion({ id, title }: TranslationSummary): Promise<void> {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t('quran.translations.deleteTitle'),
      message: title,
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteTranslation({ services, store }, id);
  }

  function renderOption(id: string | null, label: string, content: ReactNode): ReactNode {
    const isSelected = id === selectedId;
    return (
      <Touchable
        role="radio"
        label={label}
        aria-checked={isSelected}
        onPress={() => store.setValue(selectedTranslationIdValue, id)}
        style={styles.option}
      >
        {isSelected ? (
          <Icon icon={CheckCircleIcon} color="primary" weight="fill" />
        ) : (
          <Icon icon={CircleIcon} color="textMuted" />
        )}
        {content}
      </Touchable>
    );
  }

  const arabicOnlyLabel = t('quran.translations.arabicOnly');
  return (
    <>
      <SectionTitle>{t('quran.translations.downloaded')}</SectionTitle>
      <ListCard role="radiogroup" aria-label={t('quran.translations.downloaded')}>
        <Row>
          {renderOption(null, arabicOnlyLabel, <Text weight="semibold">{arabicOnlyLabel}</Text>)}
        </Row>
        {summaries.map((summary) => (
          <Row key={summary.id} gap={0} style={styles.row}>
            {renderOption(summary.id, summary.title, <TranslationDetails summary={summary} />)}
            <IconButton
              icon={TrashIcon}
              size={22}
              color="textMuted"
              label={t('quran.translations.delete', { title: summary.title })}
              onPress={() => runAction(() => confirmDeletion(summary))}
            />
          </Row>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: SPACING.xs },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingStart: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
