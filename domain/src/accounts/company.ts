import { z } from 'zod';
import * as field from '../fields';
import { MAX_NAME_LENGTH } from '../limits';
import { PRICE_UNITS } from '../units';
import { COMPANY_TYPES } from './roles';

/** What the directory shows of any company. Absent texts are empty strings. */
export const companyProfile = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(COMPANY_TYPES),
  country: z.string(),
  city: z.string(),
  vatNumber: z.string(),
});
export type CompanyProfile = z.infer<typeof companyProfile>;

/** What partners see, and what an order copies. */
export const companyIdentity = companyProfile.extend({ address: z.string() });
export type CompanyIdentity = z.infer<typeof companyIdentity>;

export const company = companyIdentity.extend({
  currency: z.string(),
  preferredUnit: z.enum(PRICE_UNITS),
  timeZone: z.string(),
  createdAt: z.string(),
});
export type Company = z.infer<typeof company>;

export const displayName = field.label.min(1);

export const companyInput = z.object({
  name: field.line(MAX_NAME_LENGTH).min(1),
  type: z.enum(COMPANY_TYPES),
  country: field.country,
  currency: field.currency,
  preferredUnit: z.enum(PRICE_UNITS),
  timeZone: field.timeZone.optional(),
  city: field.label.optional(),
  address: field.text(300).optional(),
  vatNumber: field.line(40).optional(),
  displayName: field.label.optional(),
});
export type CompanyInput = z.infer<typeof companyInput>;

export const companyChanges = companyInput.omit({ currency: true }).partial();
export type CompanyChanges = z.infer<typeof companyChanges>;
