import { router } from 'expo-router';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import type { ReactNode } from 'react';
import { convertToHijriDate } from '../../domain/hijri';
import type { ZakatRecord } from '../../domain/zakat';
import { useLocalization } from '../../i18n';
import { hijriSettingsValue, useToday, useValue } from '../../store';
import { ListRow } from '../../ui';
import { useFormatMoney } from '../amounts';

interface ZakatRecordRowProps {
  recordId: string;
  record: ZakatRecord;
}

export function ZakatRecordRow({ recordId, record }: ZakatRecordRowProps): ReactNode {
  const { formatDate, formatHijriDate } = useLocalization();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const { due, date, reminderDate } = record;
  const hijriDate = convertToHijriDate(date, useValue(hijriSettingsValue));
  const hasPendingReminder = reminderDate !== null && reminderDate >= today;
  return (
    <ListRow
      icon={hasPendingReminder ? BellRingingIcon : HandCoinsIcon}
      tone={hasPendingReminder ? 'accent' : 'primary'}
      title={formatMoney(due)}
      subtitle={`${formatDate(date, 'long')}\n${formatHijriDate(hijriDate)}`}
      onPress={() => router.push(`/zakat/records/${recordId}`)}
    />
  );
}
