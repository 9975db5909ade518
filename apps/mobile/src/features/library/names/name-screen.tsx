import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { loadDivineNames } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { Screen } from '../../../ui';
import { FavouriteButton } from '../favourite-button';
import { joinParagraphs } from '../format-share-text';
import { MissingItem } from '../missing-item';
import { PagerButtons } from '../pager-buttons';
import { TextActions } from '../text-actions';
import { NameDetails } from './name-details';

export function NameScreen(): ReactNode {
  const { t, language } = useLocalization();
  const number = Number(useLocalSearchParams<{ number: string }>().number);
  const names = loadDivineNames();
  const name = names.find((candidate) => candidate.number === number);

  if (!name) {
    return (
      <Screen title={t('library.names.title')}>
        <MissingItem />
      </Screen>
    );
  }
  const transliteration = language === 'ar' ? null : name.transliteration[language];
  return (
    <Screen
      key={name.id}
      title={t('library.names.position', { number, totalCount: names.length })}
      actions={
        <>
          <FavouriteButton kind="name" id={name.id} />
          <TextActions
            text={joinParagraphs(name.arabic, transliteration, name.meaning[language])}
          />
        </>
      }
      footer={
        <PagerButtons
          index={number - 1}
          pageCount={names.length}
          onChangeIndex={(index) => router.setParams({ number: index + 1 })}
        />
      }
    >
      <NameDetails name={name} />
    </Screen>
  );
}
