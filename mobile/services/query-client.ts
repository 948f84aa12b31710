import { QueryClient } from '@tanstack/react-query';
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

onResync(() => void queryClient.invalidateQueries());
onSessionEnd(() => queryClient.clear());
