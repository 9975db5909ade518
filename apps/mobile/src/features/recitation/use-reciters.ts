import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Reciter, selectReciter } from '../../domain/recitation';
import { useServices } from '../../services';
import { recitationSettingsValue, recitersValue, useStore, useValue } from '../../store';
import { refreshReciters } from '../../tasks/recitation/audio-sources';
import { useEntitlement } from '../billing';

export function useSelectedReciter(): Reciter | undefined {
  const reciters = useValue(recitersValue);
  const { reciterId } = useValue(recitationSettingsValue);
  return selectReciter(reciters, reciterId, useEntitlement().isPremium);
}

/** Refreshes `recitersValue` from the server. The stored list stays usable if that fails. */
export function useReciterRefresh(): UseQueryResult<Reciter[]> {
  const services = useServices();
  const store = useStore();
  return useQuery({ queryKey: ['reciters'], queryFn: () => refreshReciters({ services, store }) });
}
