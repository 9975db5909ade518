import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { type ReactNode, useState } from 'react';
import type { IsoDate } from '../../../domain/time';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { useToday } from '../../../store';
import { ListRow } from '../../../ui';

interface FinishDateRowProps {
  value: IsoDate;
  onChange(date: IsoDate): void;
}

export function FinishDateRow({ value, onChange }: FinishDateRowProps): ReactNode {
  const { t, formatDate } = useLocalization();
  const { DatePicker } = useServices().pickers;
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={CalendarCheckIcon}
        title={t('quran.khatm.finishDate')}
        subtitle={formatDate(value, 'full')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('quran.khatm.finishDate')}
          value={value < today ? today : value}
          minDate={today}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
