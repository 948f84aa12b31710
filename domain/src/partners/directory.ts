import { z } from 'zod';
import { companyProfile } from '../accounts/company';
import { COMPANY_TYPES, SIDES } from '../accounts/roles';
import * as field from '../fields';
import { pageQuery } from '../paging';
import { LINK_STATUSES } from './link-status';

/** A public profile, with the caller's own links to that company; `side` is the caller's. */
export const directoryEntry = companyProfile.extend({
  links: z.array(
    z.object({ id: z.string(), side: z.enum(SIDES), status: z.enum(LINK_STATUSES), requestedSide: z.enum(SIDES) }),
  ),
});
export type DirectoryEntry = z.infer<typeof directoryEntry>;

export const directoryQuery = pageQuery.extend({
  q: field.searchText.optional(),
  type: z.enum(COMPANY_TYPES).optional(),
  country: field.country.optional(),
});
export type DirectoryQuery = z.output<typeof directoryQuery>;

/** Whoever opens `url` can ask the company for a link. */
export const companyLink = z.object({ code: z.string(), url: z.string() });
export type CompanyLink = z.infer<typeof companyLink>;

export const companyLinkParams = z.object({ code: field.id });
