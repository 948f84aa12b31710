import { useState } from 'react';

/** Tracks a refresh that the user asked for, so that refetches in the background show no spinner. */
export function useRefresh(refetch: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = () => {
    const finish = () => setRefreshing(false);
    setRefreshing(true);
    // The query holds and shows its own failure.
    Promise.resolve(refetch()).then(finish, finish);
  };
  return { refreshing, refresh };
}
