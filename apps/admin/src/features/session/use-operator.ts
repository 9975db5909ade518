import { readData, type Schemas } from '@islamic-all-one/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import { isSessionError, OPERATOR_QUERY_KEY } from '../../api/query-client';

async function fetchOperator(): Promise<Schemas['AuthUser'] | null> {
  try {
    return await readData(api.GET('/admin/me'));
  } catch (error) {
    if (isSessionError(error)) return null;
    throw error;
  }
}

/** The data is null while no operator is signed in. */
export function useOperator(): UseQueryResult<Schemas['AuthUser'] | null> {
  return useQuery({ queryKey: OPERATOR_QUERY_KEY, queryFn: fetchOperator });
}
