import { router } from 'expo-router';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { RowsIcon } from 'phosphor-react-native/src/icons/Rows';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { ReactNode } from 'react';
import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { readerSettingsValue, useStore, useValue } from '../../../store';
import { ListCard, ListRow, OptionList, StepperRow } from '../../../ui';
import { useTranslation } from '../translations/use-translation';

const TEXT_SIZE_STEP = 4;
const LAYOUTS = [
  { value: 'ayah', icon: RowsIcon },
  { value: 'page', icon: BookOpenTextIcon },
] as const;

/** `onLeave` is called before another screen opens. */
export function ReaderSettings({ onLeave }: { onLeave(): void }): ReactNode {
  const { t } = useLocalization();
  const store = useStore();
  const settings = useValue(readerSettingsValue);
  const { translation, hasFailed } = useTranslation();
  const openTranslations = (): void => {
    onLeave();
    router.push('/translations');
  };
  return (
    <>
      <OptionList
        label={t('quran.reader.layout')}
        options={LAYOUTS.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`quran.reader.layouts.${value}.label`),
          description: t(`quran.reader.layouts.${value}.description`),
        }))}
        value={settings.layout}
        onChange={(layout) => store.updateValue(readerSettingsValue, { layout })}
      />
      <ListCard>
        <StepperRow
          title={t('quran.reader.textSize')}
          value={settings.textSize}
          min={MIN_TEXT_SIZE}
          max={MAX_TEXT_SIZE}
          step={TEXT_SIZE_STEP}
          onChange={(textSize) => store.updateValue(readerSettingsValue, { textSize })}
        />
        <ListRow
          icon={TranslateIcon}
          title={t('quran.reader.translation')}
          subtitle={
            translation?.title ?? t(`quran.translations.${hasFailed ? 'unreadable' : 'arabicOnly'}`)
          }
          onPress={openTranslations}
        />
      </ListCard>
    </>
  );
}
