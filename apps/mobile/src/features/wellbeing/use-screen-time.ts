import { useQuery } from '@tanstack/react-query';
import type { IsoDate } from '../../domain/time';
import { useServices } from '../../services';
import { screenTimeValue, useStore, useValue } from '../../store';
import { updateScreenTime } from '../../tasks/update-screen-time';
import { useWellbeingStatus } from './queries';

export interface ScreenTimeDay {
  date: IsoDate;
  minutesByPackage: Record<string, number>;
}

/** Returns the last seven days, oldest first, and measures them again on each visit. */
export function useScreenTime(): { days: ScreenTimeDay[]; hasFailed: boolean; retry(): void } {
  const services = useServices();
  const store = useStore();
  const { isError, refetch } = useQuery({
    queryKey: ['wellbeing', 'screenTime'],
    queryFn: () => updateScreenTime({ services, store }).then(() => null),
    enabled: useWellbeingStatus().data?.permissions.usage === true,
  });
  const days = Object.entries(useValue(screenTimeValue)).map(([date, minutesByPackage]) => ({
    date,
    minutesByPackage,
  }));
  return { days, hasFailed: isError, retry: () => void refetch() };
}
