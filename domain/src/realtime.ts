import type { ErrorBody } from './errors/codes';
import type { Message } from './negotiations/schema';
import type { MarketChange } from './offers/schema';

interface Identified {
  id: string;
}

export interface ServerEvents {
  /** The market of the company as a buyer. */
  'offer:updated': { offers: MarketChange[] };
  /** The company's own offers, which are read again over REST. */
  'own-offers:updated': { ids: string[] };
  'order:updated': Identified;
  'link:updated': Identified;
  'tender:updated': Identified;
  'activity:new': Identified;
  /** A role, the team or the company's profile changed, so `GET /me` answers differently. */
  'company:updated': Identified;
  'message:new': Message;
  'proposal:changed': Message;
}
export type ServerEventName = keyof ServerEvents;

export type ClientEventName = 'join' | 'message:send' | 'proposal:respond' | 'offer:updated';

export type Acknowledgement<Data> = { ok: true; data: Data } | ({ ok: false } & ErrorBody);

/** The `data` of a refused handshake. A client retries every refusal but a 401. */
export interface HandshakeRefusal extends ErrorBody {
  status: number;
}
