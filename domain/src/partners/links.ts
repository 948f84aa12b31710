import { z } from 'zod';
import { companyIdentity } from '../accounts/company';
import { SIDES } from '../accounts/roles';
import * as field from '../fields';
import { pageQuery } from '../paging';
import { LINK_STATUSES } from './link-status';
import { terms } from './terms';

const MAX_MESSAGE_LENGTH = 500;

/** A link as one of its two companies sees it. */
export const partnerLink = z.object({
  id: z.string(),
  buyerCompanyId: z.string(),
  supplierCompanyId: z.string(),
  status: z.enum(LINK_STATUSES),
  requestedBy: z.string(),
  requestedSide: z.enum(SIDES),
  message: z.string().nullable(),
  /** The caller's side. */
  side: z.enum(SIDES),
  /** The other company. Its address is empty unless the link is active. */
  partner: companyIdentity,
  terms,
  /** Only the supplier gets it. */
  priceAdjustmentPercent: z.number().optional(),
  supplierTimeZone: z.string(),
  linkedAt: z.string().nullable(),
  updatedAt: z.string(),
});
export type PartnerLink = z.infer<typeof partnerLink>;

export const linkRequest = z.object({
  buyerCompanyId: field.id,
  supplierCompanyId: field.id,
  message: field.text(MAX_MESSAGE_LENGTH).nullish(),
});
export type LinkRequest = z.infer<typeof linkRequest>;

export const linkStatusChange = z.object({ status: z.enum(LINK_STATUSES) });

export const linkQuery = pageQuery.extend({ side: z.enum(SIDES).optional(), status: z.enum(LINK_STATUSES).optional() });
export type LinkQuery = z.output<typeof linkQuery>;
