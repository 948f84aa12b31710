import { EventEmitter } from 'node:events';

/**
 * An in-process stand-in for socket.io-client, with the server's side exposed to the test:
 * `jest.mock('socket.io-client', () => jest.requireActual('@/testing/fake-socket'))`.
 */
export class FakeSocket extends EventEmitter {
  connected = false;
  attempts = 1;
  /** How the server acknowledges a client's event. */
  acknowledge: (event: string, payload: unknown) => unknown = () => ({ ok: true });

  constructor(readonly options: { auth: { token: string } }) {
    super();
  }

  accept() {
    this.connected = true;
    this.emit('connect');
  }
  refuse(status?: number) {
    this.emit('connect_error', Object.assign(new Error('refused'), { data: status && { status } }));
  }
  drop() {
    this.connected = false;
    this.emit('disconnect');
  }
  push(event: string, payload: unknown) {
    this.emit('any', event, payload);
  }

  connect() {
    this.attempts++;
    return this;
  }
  disconnect() {
    if (this.connected) this.drop();
    return this;
  }
  onAny(listener) {
    return this.on('any', listener);
  }
  offAny() {
    return this.removeAllListeners('any');
  }
  timeout() {
    return { emitWithAck: async (event, payload) => this.acknowledge(event, payload) };
  }
}

let latest: FakeSocket;

export const io = (_url, options) => (latest = new FakeSocket(options));
export const latestSocket = () => latest;
