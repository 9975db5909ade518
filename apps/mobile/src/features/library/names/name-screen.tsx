import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { loadDivineNames } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { Button, Row, Screen } from '../../../ui';
import { FavouriteButton } from '../favourite-button';
import { joinParagraphs } from '../format-share-text';
import { MissingItem } from '../missing-item';
import { TextActions } from '../text-actions';
import { NameDetails } from './name-details';

export function NameScreen(): ReactNode {
  const { t, language } = useLocalization();
  const number = Number(useLocalSearchParams<{ number: string }>().number);
  const names = loadDivineNames();
  const name = names.find((candidate) => candidate.number === number);
  const title = t('library.names.title');

  if (!name) {
    return (
      <Screen title={title}>
        <MissingItem />
      </Screen>
    );
  }
  const transliteration = language === 'ar' ? null : name.transliteration[language];
  return (
    <Screen
      title={title}
      subtitle={t('library.names.position', { number, totalCount: names.length })}
      actions={
        <>
          <FavouriteButton kind="name" id={name.id} />
          <TextActions
            text={joinParagraphs(name.arabic, transliteration, name.meaning[language])}
          />
        </>
      }
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t('library.names.previous')}
            isDisabled={number === 1}
            onPress={() => router.setParams({ number: number - 1 })}
            style={{ flexGrow: 1 }}
          />
          <Button
            label={t('library.names.next')}
            isDisabled={number === names.length}
            onPress={() => router.setParams({ number: number + 1 })}
            style={{ flexGrow: 1 }}
          />
        </Row>
      }
    >
      <NameDetails name={name} />
    </Screen>
  );
}
