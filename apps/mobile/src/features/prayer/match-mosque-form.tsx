import { zodResolver } from '@hookform/resolvers/zod';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import type { LocationSetting } from '../../domain/location';
import {
  calculatePrayerDay,
  type InferenceResult,
  inferPrayerSettings,
  PRAYERS,
  type PrayerSettings,
} from '../../domain/prayer';
import { parseClockTime } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import {
  prayerSettingsValue,
  settingsLocationValue,
  useStore,
  useToday,
  useValue,
} from '../../store';
import {
  Button,
  ListCard,
  ListRow,
  navigateBack,
  Screen,
  Text,
  TextField,
  useDiscardGuard,
} from '../../ui';
import { MatchResultSheet } from './match-result-sheet';

const clockTimeSchema = z
  .string()
  .transform(parseClockTime)
  .pipe(z.object({ hour: z.number(), minute: z.number() }));
const mosqueTimesSchema = z.record(z.enum(PRAYERS), clockTimeSchema);

export function MatchMosqueForm({ location }: { location: LocationSetting }): ReactNode {
  const { t, formatDate, formatTime } = useLocalization();
  const { pickers, toaster } = useServices();
  const store = useStore();
  const settings = useValue(prayerSettingsValue);
  const [date, setDate] = useState(useToday());
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const [result, setResult] = useState<InferenceResult | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(mosqueTimesSchema),
    defaultValues: { fajr: '', dhuhr: '', asr: '', maghrib: '', isha: '' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const day = calculatePrayerDay(date, location, settings);

  const submitForm = handleSubmit((times) => {
    Keyboard.dismiss();
    setResult(inferPrayerSettings(date, location, times, settings));
  });

  const applySettings = (matchedSettings: PrayerSettings): void => {
    store.setValue(prayerSettingsValue, matchedSettings);
    store.setValue(settingsLocationValue, location);
    toaster.showSuccess(t('prayer.match.applied'));
    setResult(null);
    allowLeaving();
    navigateBack();
  };

  return (
    <Screen
      title={t('prayer.match.title')}
      footer={<Button label={t('prayer.match.submit')} onPress={() => void submitForm()} />}
    >
      <Text color="textMuted">{t('prayer.match.instructions')}</Text>
      <ListCard>
        <ListRow
          icon={CalendarDotsIcon}
          title={t('prayer.match.date')}
          subtitle={formatDate(date, 'full')}
          onPress={() => setIsDatePickerOpen(true)}
        />
      </ListCard>
      {PRAYERS.map((prayer) => (
        <Controller
          key={prayer}
          control={control}
          name={prayer}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t(`prayer.names.${prayer}`)}
              placeholder={t('prayer.match.example', {
                time: formatTime(day[prayer], location.tz, { omitDayPeriod: true }),
              })}
              error={fieldState.error && t('prayer.match.invalidTime')}
              // A decimal keypad has no colon, so "5.23" and "523" are read as 5:23 too.
              inputMode="decimal"
              maxLength={5}
              value={field.value}
              onChangeText={field.onChange}
            />
          )}
        />
      ))}
      {isDatePickerOpen && (
        <pickers.DatePicker
          title={t('prayer.match.date')}
          value={date}
          onCancel={() => setIsDatePickerOpen(false)}
          onConfirm={(pickedDate) => {
            setIsDatePickerOpen(false);
            setDate(pickedDate);
          }}
        />
      )}
      {result && (
        <MatchResultSheet
          result={result}
          currentDay={day}
          location={location}
          onApply={applySettings}
          onClose={() => setResult(null)}
        />
      )}
    </Screen>
  );
}
