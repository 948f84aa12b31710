import type { ErrorCode } from '@fruit/domain/errors/codes';
import accounts from './accounts';
import catalog from './catalog';
import certificates from './certificates';
import common from './common';
import imports from './imports';
import negotiations from './negotiations';
import offers from './offers';
import orders from './orders';
import partners from './partners';
import supplierCards from './supplierCards';
import tenders from './tenders';

export default {
  ...common,
  ...accounts,
  ...partners,
  ...catalog,
  ...certificates,
  ...offers,
  ...imports,
  ...orders,
  ...negotiations,
  ...tenders,
  ...supplierCards,
} satisfies Record<ErrorCode, string>;
