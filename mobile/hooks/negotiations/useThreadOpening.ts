import type { ThreadInput } from '@fruit/domain/negotiations/input';
import { useQuery } from '@tanstack/react-query';
import { failedWith } from '@/services/api-error';
import { openThread } from '@/services/threads';

/** Opening twice gives the same thread, so this write can be retried like a read. */
export function useThreadOpening(input: ThreadInput) {
  const query = useQuery({ queryKey: ['thread-opening', input], queryFn: () => openThread(input) });
  const obstacle = (['thread_read_only', 'not_found', 'forbidden'] as const).find((code) =>
    failedWith(query.error, code),
  );
  return { query, obstacle };
}
