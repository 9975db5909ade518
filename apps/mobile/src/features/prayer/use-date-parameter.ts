import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import type { IsoDate } from '../../domain/time';
import { useToday } from '../../store';

export const MIN_DATE = '1950-01-01';
export const MAX_DATE = '2099-12-31';

const dateSchema = z.iso.date().refine((date) => date >= MIN_DATE && date <= MAX_DATE);

/** The route's `date` parameter. Without a valid one it is today, and follows midnight. */
export function useDateParameter(): {
  date: IsoDate;
  today: IsoDate;
  setDate(date: IsoDate): void;
} {
  const today = useToday();
  const date = dateSchema.safeParse(useLocalSearchParams().date).data ?? today;
  return {
    date,
    today,
    setDate: (nextDate) => router.setParams({ date: nextDate === today ? undefined : nextDate }),
  };
}
