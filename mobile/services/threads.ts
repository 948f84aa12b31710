import type { Side } from '@fruit/domain/accounts/roles';
import {
  roomOf,
  type MessageInput,
  type ProposalResponse,
  type ThreadInput,
  type ThreadQuery,
} from '@fruit/domain/negotiations/input';
import type { Message, ProposalOutcome, Thread, ThreadDetail } from '@fruit/domain/negotiations/schema';
import type { Page } from '@fruit/domain/paging';
import { http } from './http';
import { realtime } from './realtime';

export const listThreads = (query: Partial<ThreadQuery>, signal: AbortSignal) =>
  http.get<Page<Thread>>('/threads', { query, signal });

export const countAwaitingThreads = async (side: Side, signal: AbortSignal) =>
  (await http.all<Thread>('/threads', { query: { side, only: 'awaiting' }, signal })).length;

export const getThread = (id: string, signal: AbortSignal) =>
  http.get<ThreadDetail>(`/threads/${encodeURIComponent(id)}`, { signal });

export const openThread = (input: ThreadInput) => http.post<ThreadDetail>('/threads', input);

/** Newest first. */
export const listMessages = (threadId: string, cursor: string | undefined, signal: AbortSignal) =>
  http.get<Page<Message>>(`/threads/${encodeURIComponent(threadId)}/messages`, {
    query: { first: 'newest', cursor },
    signal,
  });

export const joinThread = (threadId: string) => realtime.request('join', roomOf(threadId));

export const sendMessage = (input: MessageInput) => realtime.request<Message>('message:send', input);

export const respondToProposal = (input: ProposalResponse) =>
  realtime.request<ProposalOutcome>('proposal:respond', input);
