import { readData, type Schemas } from '@islamic-all-one/api-client';
import type { QueryKey } from '@tanstack/react-query';
import type { Services } from '../../../services';
import { FEED_KEYS } from '../query-cache';

/** The query of the contact address and of the user's acceptance of the rules. */
export function createCommunityQuery({ api }: Pick<Services, 'api'>): {
  queryKey: QueryKey;
  queryFn(): Promise<Schemas['FeedCommunity']>;
} {
  return { queryKey: FEED_KEYS.community, queryFn: () => readData(api.GET('/community')) };
}
