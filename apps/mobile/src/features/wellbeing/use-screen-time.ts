import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { IsoDate } from '../../domain/time';
import { useServices } from '../../services';
import type { InstalledApp } from '../../services/wellbeing';
import { screenTimeValue, useStore, useValue } from '../../store';
import { updateScreenTime } from '../../tasks/update-screen-time';
import { useInstalledApps, useWellbeingStatus } from './queries';

export interface AppUsage {
  app: InstalledApp;
  minutes: number;
}

export interface ScreenTimeDay {
  date: IsoDate;
  totalMinutes: number;
  /** The most used app comes first. */
  appUsages: AppUsage[];
}

interface ScreenTime {
  /** The last seven days, oldest first. Empty until they have loaded. */
  days: ScreenTimeDay[];
  hasFailed: boolean;
  reloadDays(): void;
}

/** The launcher and the system's own windows are not among `apps`, so they do not count. */
function summarizeDay(
  date: IsoDate,
  minutesByPackage: Record<string, number>,
  apps: InstalledApp[],
): ScreenTimeDay {
  const appUsages = apps
    .map((app) => ({ app, minutes: minutesByPackage[app.packageName] ?? 0 }))
    .filter(({ minutes }) => minutes > 0)
    .sort((first, second) => second.minutes - first.minutes);
  const totalMinutes = appUsages.reduce((sum, { minutes }) => sum + minutes, 0);
  return { date, totalMinutes, appUsages };
}

/** Returns the stored screen time, and measures it again once it is stale. */
export function useScreenTime(): ScreenTime {
  const services = useServices();
  const store = useStore();
  const { data: apps, ...appsQuery } = useInstalledApps();
  const measurementQuery = useQuery({
    queryKey: ['wellbeing', 'screenTime'],
    queryFn: () => updateScreenTime({ services, store }).then(() => null),
    enabled: useWellbeingStatus().data?.permissions.usage === true,
  });
  const minutesByDate = useValue(screenTimeValue);
  const days = useMemo(
    () =>
      apps
        ? Object.entries(minutesByDate).map(([date, minutes]) => summarizeDay(date, minutes, apps))
        : [],
    [apps, minutesByDate],
  );
  return {
    days,
    hasFailed: measurementQuery.isError || appsQuery.isError,
    reloadDays: () => void Promise.all([measurementQuery.refetch(), appsQuery.refetch()]),
  };
}
