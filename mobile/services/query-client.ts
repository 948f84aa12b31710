import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { onResync } from '@/stores/connection';
import { onSessionEnd } from '@/stores/session';
import { ApiError } from './api-error';

const RETRIES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a query fails at once and its screen says so; the next resync runs it again.
      networkMode: 'always',
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < RETRIES && error instanceof ApiError && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

/**
 * Reads again what has changed. A fetch that is under way may have missed the change, so another follows it. Cancelling
 * it instead would, on a slow network and a busy morning, let none finish.
 */
export async function refetchChanged(prefix: QueryKey): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey: prefix });
  await Promise.all(
    queries.map(async ({ queryKey, state }) => {
      const refetch = () => queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
      if (state.fetchStatus === 'fetching') await refetch();
      await refetch();
    }),
  );
}

onResync(() => void queryClient.invalidateQueries());
onSessionEnd(() => queryClient.clear());
