import type { Side } from '@fruit/domain/accounts/roles';
import type { Message, ProposalStatus, ThreadGoods } from '@fruit/domain/negotiations/schema';
import type { JsonText } from '../../json-text';

export interface ThreadRow {
  id: string;
  offer_id: string;
  buyer_company_id: string;
  supplier_company_id: string;
  /** The offer's goods at the last message. */
  goods: JsonText<ThreadGoods>;
  message_count: number;
  /** The last message, or the opening. */
  active_at: number;
}

export interface MessageRow {
  id: string;
  thread_id: string;
  position: number;
  client_id: string | null;
  sender_uid: string;
  sender_name: string;
  sender_side: Side;
  sent_at: number;
  kind: Message['kind'];
  text: string | null;
  price: number | null;
  packages: number | null;
  proposal_status: ProposalStatus | null;
  delivery_date: string | null;
  net_weight_grams: number | null;
  currency: string | null;
  order_id: string | null;
}

export interface NegotiationTables {
  threads: ThreadRow;
  messages: MessageRow;
}
