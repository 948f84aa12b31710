import type {
  Acknowledgement,
  ClientEventName,
  HandshakeRefusal,
  ServerEventName,
  ServerEvents,
} from '@fruit/domain/realtime';
import { io, type Socket } from 'socket.io-client';
import { requestResync, setReachable, setSocketDown } from '@/stores/connection';
import { endSession } from '@/stores/session';
import { createSignal } from '@/utils/signal';
import { ApiError } from './api-error';
import { TIMEOUT_MS } from './http';
import { serverOrigin } from './server-address';

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;
/** On a dead connection nothing fails until the time-out, and the offline copy must not pass for live until then. */
const FIRST_HANDSHAKE_MS = 3000;

const incoming = createSignal<[event: string, payload: unknown]>();
let socket: Socket | undefined;
let retry: ReturnType<typeof setTimeout> | undefined;
let silence: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

/** socket.io-client gives up after a refused handshake or a disconnect by the server, so all retries are made here. */
function retryLater(): void {
  setSocketDown(true);
  clearTimeout(retry);
  const delay = Math.min(FIRST_DELAY_MS * 2 ** failures++, LONGEST_DELAY_MS);
  // Spread out, so that a restarted server does not get every phone in the same instant.
  retry = setTimeout(retryNow, delay * (0.5 + Math.random() / 2));
}

function retryNow(): void {
  if (retry === undefined) return;
  clearTimeout(retry);
  retry = undefined;
  socket?.disconnect().connect();
}

function disconnect(): void {
  clearTimeout(silence);
  clearTimeout(retry);
  retry = undefined;
  failures = 0;
  socket?.offAny().removeAllListeners().disconnect();
  socket = undefined;
  setSocketDown(false);
}

function connect(token: string): void {
  disconnect();
  socket = io(serverOrigin, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
    timeout: TIMEOUT_MS,
  });
  silence = setTimeout(() => setSocketDown(true), FIRST_HANDSHAKE_MS);
  socket.onAny(incoming.emit);
  socket.on('connect', () => {
    clearTimeout(silence);
    failures = 0;
    setReachable(true);
    setSocketDown(false);
    requestResync();
  });
  socket.on('disconnect', retryLater);
  socket.on('connect_error', (error: Error & { data?: HandshakeRefusal }) => {
    if (error.data?.status !== 401) return retryLater();
    disconnect();
    endSession();
  });
}

/** Returns the function that unsubscribes. A subscription outlasts reconnections and sessions. */
function on<Name extends ServerEventName, Payload extends ServerEvents[Name] = ServerEvents[Name]>(
  name: Name,
  listener: (payload: Payload) => void,
): () => void {
  return incoming.subscribe((event, payload) => event === name && listener(payload as Payload));
}

/** Sends an event and resolves with its acknowledged data. Offline it fails at once: nothing is sent later by surprise. */
async function request<Data = void>(name: ClientEventName, payload: unknown): Promise<Data> {
  const sender = socket;
  if (!sender?.connected) throw new ApiError({ code: 'offline' });
  const answer = (await sender
    .timeout(TIMEOUT_MS)
    .emitWithAck(name, payload)
    .catch(() => {
      throw new ApiError({ code: sender.connected ? 'timeout' : 'offline' });
    })) as Acknowledgement<Data>;
  if (!answer.ok) throw new ApiError(answer);
  return answer.data;
}

/** The app's one socket. Rooms are lost with a connection, so join them again in `onResync`. */
export const realtime = { connect, disconnect, retryNow, on, request };
