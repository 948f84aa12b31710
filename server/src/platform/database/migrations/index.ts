import type { Migration } from '../types';
import { platform } from './001-platform';
import { accounts } from './002-accounts';
import { activity } from './003-activity';
import { partners } from './004-partners';
import { catalog } from './005-catalog';
import { certificates } from './006-certificates';
import { offers } from './007-offers';
import { orders } from './008-orders';
import { negotiations } from './009-negotiations';
import { tenders } from './010-tenders';
import { supplierCards } from './011-supplier-cards';
import { lookups } from './012-lookups';
import { inviteAuthors } from './013-invite-authors';
import { invitationPrices } from './014-invitation-prices';

/** In the order in which they run. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-platform': platform,
  '002-accounts': accounts,
  '003-activity': activity,
  '004-partners': partners,
  '005-catalog': catalog,
  '006-certificates': certificates,
  '007-offers': offers,
  '008-orders': orders,
  '009-negotiations': negotiations,
  '010-tenders': tenders,
  '011-supplier-cards': supplierCards,
  '012-lookups': lookups,
  '013-invite-authors': inviteAuthors,
  '014-invitation-prices': invitationPrices,
};
