import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { normalizeSearchText } from '../../domain/search-text';
import type { PinRecord } from '../../domain/wellbeing';
import { useServices } from '../../services';
import type { InstalledApp, WellbeingStatus } from '../../services/wellbeing';
import { readPinRecord, type PinServices } from '../../tasks/wellbeing-pin';

/** For the screens under `WellbeingLayout`, which renders them on Android only. */
export function useWellbeingServices(): PinServices {
  const { wellbeing, secureStorage, device } = useServices();
  if (!wellbeing) throw new Error('the wellbeing service exists on Android only');
  return { wellbeing, secureStorage, device };
}

/** Reloads on each return from the system settings. */
export function useWellbeingStatus(): UseQueryResult<WellbeingStatus> {
  const { wellbeing } = useWellbeingServices();
  return useQuery({
    queryKey: ['wellbeing', 'status'],
    queryFn: () => wellbeing.getStatus(),
    staleTime: 0,
  });
}

export interface SearchableApp extends InstalledApp {
  /** The package name. */
  id: string;
  /** The name after `normalizeSearchText`. */
  searchText: string;
}

/** Sorts by the search text, because each comparison of `Intl.Collator` is a native call on Hermes. */
function indexApps(apps: InstalledApp[]): SearchableApp[] {
  return apps
    .map((app) => ({ ...app, id: app.packageName, searchText: normalizeSearchText(app.name) }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

/** Returns the apps in order of name. */
export function useInstalledApps(): UseQueryResult<SearchableApp[]> {
  const { wellbeing } = useWellbeingServices();
  return useQuery({
    queryKey: ['wellbeing', 'apps'],
    queryFn: async () => indexApps(await wellbeing.listApps()),
  });
}

/** The data is null until a PIN is set. */
export function usePinRecord(): UseQueryResult<PinRecord | null> {
  const services = useWellbeingServices();
  return useQuery({ queryKey: ['wellbeing', 'pinRecord'], queryFn: () => readPinRecord(services) });
}
