import type { Server } from 'socket.io';

const BATCH_MS = 10;
const RELAY_EVENT = 'relay';

type Notice = [name: string, payload: unknown];

/** Runs a handler in every server process: here at once, and in the others in batches. */
export class Relay {
  private readonly handlers = new Map<string, (payload: never) => void>();
  private outgoing: Notice[] = [];

  constructor(
    private readonly io: Server,
    private readonly hasPeers: boolean,
  ) {
    io.on(RELAY_EVENT, (notices: Notice[]) => notices.forEach((notice) => this.handle(notice)));
  }

  define<Payload>(name: string, handler: (payload: Payload) => void): (payload: Payload) => void {
    this.handlers.set(name, handler);
    return (payload) => this.send(name, payload);
  }

  send(name: string, payload: unknown): void {
    this.handle([name, payload]);
    if (this.hasPeers && this.outgoing.push([name, payload]) === 1) setTimeout(() => this.flush(), BATCH_MS).unref();
  }

  flush(): void {
    if (this.outgoing.length > 0) this.io.serverSideEmit(RELAY_EVENT, this.outgoing);
    this.outgoing = [];
  }

  private handle([name, payload]: Notice): void {
    this.handlers.get(name)?.(payload as never);
  }
}
