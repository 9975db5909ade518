import { useQuery, type UseQueryResult } from '@tanstack/react-query';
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

export function useInstalledApps(): UseQueryResult<InstalledApp[]> {
  const { wellbeing } = useWellbeingServices();
  return useQuery({ queryKey: ['wellbeing', 'apps'], queryFn: () => wellbeing.listApps() });
}

export function useHasPin(): UseQueryResult<boolean> {
  const services = useWellbeingServices();
  return useQuery({
    queryKey: ['wellbeing', 'hasPin'],
    queryFn: async () => (await readPinRecord(services)) !== null,
  });
}
