import { router } from 'expo-router';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { ReactNode } from 'react';
import { LANGUAGE_OPTIONS, useLocalization } from '../../i18n';
import { languageValue, themeValue, useStore, useValue } from '../../store';
import { ListCard, ListRow, Screen, SectionTitle, SelectRow } from '../../ui';
import { AccountRow } from '../account';
import { PremiumRow } from '../billing';
import { PrayerSection } from './prayer-section';
import { PrivacySection } from './privacy-section';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactNode {
  const { t, language } = useLocalization();
  const store = useStore();
  const theme = useValue(themeValue);
  return (
    <Screen title={t('settings.title')}>
      <ListCard>
        <AccountRow />
        <PremiumRow />
      </ListCard>
      <PrayerSection />
      <SectionTitle>{t('settings.appearance')}</SectionTitle>
      <ListCard>
        <SelectRow
          icon={TranslateIcon}
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => store.setValue(languageValue, value)}
        />
        <SelectRow
          icon={CircleHalfIcon}
          title={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(value) => store.setValue(themeValue, value)}
        />
      </ListCard>
      <SectionTitle>{t('settings.more')}</SectionTitle>
      <ListCard>
        <ListRow
          icon={ArchiveIcon}
          title={t('backup.title')}
          onPress={() => router.push('/backup')}
        />
        <ListRow
          icon={BooksIcon}
          title={t('settings.sources.title')}
          onPress={() => router.push('/settings/sources')}
        />
      </ListCard>
      <PrivacySection />
    </Screen>
  );
}
