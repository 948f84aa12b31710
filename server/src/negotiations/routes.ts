import { idParams } from '@fruit/domain/fields';
import {
  messageInput,
  messageQuery,
  proposalResponse,
  threadInput,
  threadQuery,
  threadRoom,
} from '@fruit/domain/negotiations/input';
import { message, thread, threadDetail } from '@fruit/domain/negotiations/schema';
import { pageOf } from '@fruit/domain/paging';
import type { Feature } from '../platform/services';
import { transact } from '../platform/transaction';
import { listMessages } from './messages.queries';
import { respondToProposal } from './respond';
import { sendMessage } from './send';
import { describeThread, openThread } from './threads';
import { getThreadRow, listThreads } from './threads.queries';

export const negotiationRoutes: Feature = (api, services) => {
  const { db, clock } = services;

  api.get('/threads', { schema: { querystring: threadQuery, response: { 200: pageOf(thread) } } }, ({ actor, query }) =>
    listThreads(db, actor.companyId, query),
  );

  api.post(
    '/threads',
    { schema: { body: threadInput, response: { 200: threadDetail, 201: threadDetail } } },
    async ({ actor, body }, reply) => {
      const opened = await transact(services, (tx) => openThread(tx, actor, body));
      return reply.code(opened.isNew ? 201 : 200).send(opened.thread);
    },
  );

  api.get('/threads/:id', { schema: { params: idParams, response: { 200: threadDetail } } }, ({ actor, params }) =>
    describeThread(db, actor.companyId, params.id, clock.now()),
  );

  api.get(
    '/threads/:id/messages',
    { schema: { params: idParams, querystring: messageQuery, response: { 200: pageOf(message) } } },
    async ({ actor, params, query }) => {
      await getThreadRow(db, actor.companyId, params.id);
      return listMessages(db, params.id, query);
    },
  );

  const { clientEvents } = services.realtime;
  // A thread's events go to its two companies' rooms, so joining only confirms the right to read it.
  clientEvents.on('join', threadRoom, async (actor, threadId) => {
    await getThreadRow(db, actor.companyId, threadId);
  });
  clientEvents.on('message:send', messageInput, (actor, input) =>
    transact(services, (tx) => sendMessage(tx, actor, input)),
  );
  clientEvents.on('proposal:respond', proposalResponse, (actor, input) =>
    transact(services, (tx) => respondToProposal(tx, actor, input)),
  );
};
