import { useQuery, useQueryClient, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { offlineCopy } from '@/services/offline-copy';

type Options<Data> = UseQueryOptions<Data, Error, Data, QueryKey> & {
  /** Names the copy on the device: one name for one query key. */
  name: string;
};

/** A query whose last answer is kept on the device, and shown until the server gives a newer one. */
export function useOfflineQuery<Data>({ name, ...options }: Options<Data>) {
  const client = useQueryClient();
  const live = useQuery(options);
  const saved = useQuery({
    queryKey: ['offline-copy', name],
    queryFn: () => offlineCopy<Data>(name).load(),
    enabled: client.getQueryData(options.queryKey) === undefined,
    gcTime: 0,
  });

  const answer = live.isPlaceholderData ? undefined : live.data;
  const answeredAt = live.dataUpdatedAt;
  useEffect(() => {
    if (answer !== undefined) offlineCopy<Data>(name).save(() => answer);
  }, [name, answer, answeredAt]);

  const data = live.data ?? saved.data?.value;
  return {
    data,
    /** When the data last came from the server, in epoch milliseconds. */
    updatedAt: live.data === undefined ? saved.data?.savedAt : answeredAt,
    isLoading: data === undefined && (live.isLoading || saved.isLoading),
    isFetching: live.isFetching,
    isRefetching: live.isRefetching,
    /** Set whenever the last request failed, also while the copy is shown. */
    error: live.error,
    refetch: live.refetch,
  };
}
