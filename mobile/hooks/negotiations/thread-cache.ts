import type { Side } from '@fruit/domain/accounts/roles';
import type { Message } from '@fruit/domain/negotiations/schema';
import type { Page } from '@fruit/domain/paging';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '@/services/query-client';

export const threadKeys = {
  all: ['threads'],
  list: (side: Side) => ['threads', 'list', side],
  awaiting: (side: Side) => ['threads', 'awaiting', side],
  detail: (id: string) => ['threads', 'detail', id],
  messages: (id: string) => ['threads', 'messages', id],
};

function withMessage(pages: Page<Message>[], message: Message): Page<Message>[] {
  const isLatest = message.position > (pages[0]?.items[0]?.position ?? 0);
  // Only an open proposal ever changes, so a late acknowledgement cannot reopen one.
  const update = (known: Message) => (known.id === message.id && known.proposalStatus === 'open' ? message : known);
  return pages.map((page, index) => ({
    ...page,
    items: isLatest && index === 0 ? [message, ...page.items] : page.items.map(update),
  }));
}

export const refreshThreads = () => queryClient.invalidateQueries({ queryKey: threadKeys.all });

/** Shows a message at once, then refetches in case another was missed. */
export function showMessage(message: Message): void {
  queryClient.setQueryData<InfiniteData<Page<Message>>>(
    threadKeys.messages(message.threadId),
    (data) => data && { ...data, pages: withMessage(data.pages, message) },
  );
  void refreshThreads();
}
