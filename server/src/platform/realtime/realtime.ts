import type { Server as HttpServer } from 'node:http';
import { HOUR_MS } from '@fruit/domain/dates';
import type { HandshakeRefusal, ServerEventName, ServerEvents } from '@fruit/domain/realtime';
import { Server, type Socket } from 'socket.io';
import { requirePerson, type Authenticate, type Person } from '../callers';
import type { Database } from '../database/types';
import type { Jobs } from '../jobs';
import type { Refusal } from '../refusals';
import { ClientEvents } from './client-events';
import { Relay } from './relay';

const MAX_EVENT_BYTES = 64 * 1024;

const companyRoom = (id: string) => `company:${id}`;
const personRoom = (email: string) => `person:${email}`;
const tokenOf = (socket: Socket): string =>
  typeof socket.handshake.auth.token === 'string' ? socket.handshake.auth.token : '';

interface Dependencies {
  httpServer: HttpServer;
  database: Database;
  jobs: Jobs;
  authenticate: Authenticate;
  toRefusal: (error: unknown) => Refusal;
}

export function createRealtime({ httpServer, database, jobs, authenticate, toRefusal }: Dependencies) {
  /** Clients refetch when they reconnect, which repairs whatever this process may have missed. */
  const dropConnections = () => io.local.disconnectSockets(true);
  const peers = database.joinProcesses?.(dropConnections);
  const io: Server = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: peers?.adapter,
  });
  const relay = new Relay(io, peers !== undefined);
  const clientEvents = new ClientEvents(toRefusal);

  function seat(socket: Socket, { email, actor }: Person): void {
    const rooms = [socket.id, personRoom(email), ...(actor ? [companyRoom(actor.companyId)] : [])];
    for (const room of socket.rooms) if (!rooms.includes(room)) void socket.leave(room);
    void socket.join(rooms);
  }

  async function recheck(socket: Socket): Promise<void> {
    const person = await authenticate(tokenOf(socket), { keepAlive: false }).catch(() => undefined);
    if (!person) socket.disconnect(true);
    else if (socket.connected) seat(socket, person);
  }

  io.use((socket, next) => {
    authenticate(tokenOf(socket))
      .then((person) => seat(socket, requirePerson(person)))
      .then(
        () => next(),
        (error: unknown) => {
          const { status, body } = toRefusal(error);
          next(Object.assign(new Error(body.message), { data: { status, ...body } satisfies HandshakeRefusal }));
        },
      );
  });
  io.on('connection', (socket) => {
    clientEvents.listenTo(socket, () => authenticate(tokenOf(socket)));
    // The session may have ended while the handshake was under way.
    void recheck(socket);
  });
  jobs.every('close sockets of ended sessions', HOUR_MS, async () => {
    for (const socket of io.sockets.sockets.values()) await recheck(socket);
  });

  const isConnectedHere = (companyId: string) => io.sockets.adapter.rooms.has(companyRoom(companyId));
  function emitHere<Name extends ServerEventName>(companyIds: string[], name: Name, payload: ServerEvents[Name]): void {
    const rooms = companyIds.filter(isConnectedHere).map(companyRoom);
    // Socket.IO takes an empty list of rooms to mean everybody.
    if (rooms.length > 0) io.local.to(rooms).emit<string>(name, payload);
  }
  const emitEverywhere = relay.define('emit', (event: Parameters<typeof emitHere>) => emitHere(...event));

  return {
    clientEvents,
    relay,
    isConnectedHere,
    emitHere,
    dropConnections,
    emit<Name extends ServerEventName>(companyIds: string[], name: Name, payload: ServerEvents[Name]): void {
      emitEverywhere([companyIds, name, payload]);
    },
    /** After a person's sessions or membership changed: closes their sockets or moves them to the new company. */
    recheckPerson: relay.define('recheck', (email: string) => {
      for (const id of io.sockets.adapter.rooms.get(personRoom(email)) ?? []) {
        const socket = io.sockets.sockets.get(id);
        if (socket) void recheck(socket);
      }
    }),
    /** Not closed politely: a phone that has lost its network would hold the shutdown up for half a minute. */
    cutConnections(): void {
      for (const socket of io.sockets.sockets.values()) socket.request.socket.destroy();
      io.engine.close();
    },
    /** Call it after the last transaction, whose events the other processes must still get. */
    async close(): Promise<void> {
      relay.flush();
      await io.sockets.adapter.close();
      await peers?.finish();
    },
  };
}

export type Realtime = ReturnType<typeof createRealtime>;
