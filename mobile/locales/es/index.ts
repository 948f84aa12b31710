import activity from './activity';
import auth from './auth';
import catalog from './catalog';
import certificates from './certificates';
import common from './common';
import company from './company';
import documents from './documents';
import errors from './errors';
import imports from './imports';
import kit from './kit';
import market from './market';
import negotiations from './negotiations';
import offers from './offers';
import orders from './orders';
import partners from './partners';
import settings from './settings';
import supplierCards from './supplierCards';
import team from './team';
import tenders from './tenders';

export default {
  activity,
  auth,
  catalog,
  certificates,
  common,
  company,
  documents,
  errors,
  imports,
  kit,
  market,
  negotiations,
  offers,
  orders,
  partners,
  settings,
  supplierCards,
  team,
  tenders,
};
