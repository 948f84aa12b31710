import * as field from '@fruit/domain/fields';
import type { Page } from '@fruit/domain/paging';
import type { DirectoryEntry, DirectoryQuery } from '@fruit/domain/partners/directory';
import { fold } from '@fruit/domain/text';
import { z } from 'zod';
import { getCompany, presentProfile } from '../companies/queries';
import { containsWords } from '../platform/database/search';
import type { CompanyRow } from '../platform/database/tables/accounts';
import type { Db } from '../platform/database/types';
import { decodeCursor, toPage } from '../platform/paging';
import { notFound } from '../platform/refusals';
import { involves, partnerOf, sideIn } from './link.queries';

/** Names that begin with the search come first, then all other matches; each group is in the order of the index. */
const GROUPS = ['begins', 'contains'] as const;
type Group = (typeof GROUPS)[number];

const directoryCursor = z.tuple([z.enum(GROUPS), field.id]);
const LAST_CHARACTER = '\u{10ffff}';

function findGroup(db: Db, { q = '', type, country }: DirectoryQuery, group: Group, limit: number, after?: CompanyRow) {
  const [from, to] = [fold(q), fold(q) + LAST_CHARACTER];
  // This part reads the directory's index alone.
  let matches = db.selectFrom('companies').select('id').where('closed_at', 'is', null);
  matches =
    group === 'begins'
      ? matches.where('name_key', '>=', from).where('name_key', '<', to)
      : matches.where(containsWords('search_key', q)).where((row) => row.not(row.between('name_key', from, to)));
  if (type) matches = matches.where('type', '=', type);
  if (country) matches = matches.where('country', '=', country);
  if (after)
    matches = matches.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('name_key', 'id'), '>', tuple(after.name_key, after.id)),
    );
  return db
    .selectFrom('companies')
    .selectAll()
    .where('id', 'in', matches.orderBy('name_key').orderBy('id').limit(limit))
    .orderBy('name_key')
    .orderBy('id')
    .execute();
}

/** Gives a presenter for these companies that adds the viewer's own links, and nobody else's. */
async function entryPresenter(db: Db, viewerId: string, companies: CompanyRow[]) {
  const ids = companies.map(({ id }) => id).filter((id) => id !== viewerId);
  const links =
    ids.length === 0
      ? []
      : await db
          .selectFrom('partner_links')
          .selectAll()
          .where(involves(viewerId))
          .where((link) => link.or([link('buyer_company_id', 'in', ids), link('supplier_company_id', 'in', ids)]))
          .orderBy('id')
          .execute();
  return (company: CompanyRow): DirectoryEntry => ({
    ...presentProfile(company),
    links: links
      .filter((link) => partnerOf(link, viewerId) === company.id)
      .map((link) => ({
        id: link.id,
        side: sideIn(link, viewerId),
        status: link.status,
        requestedSide: link.requested_side,
      })),
  });
}

export async function readEntry(db: Db, viewerId: string, id: string): Promise<DirectoryEntry> {
  const company = await getCompany(db, id);
  if (company.closed_at !== null) throw notFound();
  return (await entryPresenter(db, viewerId, [company]))(company);
}

export async function searchDirectory(db: Db, viewerId: string, query: DirectoryQuery): Promise<Page<DirectoryEntry>> {
  const [firstGroup = 'begins', lastId] = decodeCursor(query.cursor, directoryCursor) ?? [];
  const last = lastId === undefined ? undefined : await getCompany(db, lastId);
  const rows: (CompanyRow & { group: Group })[] = [];
  // With nothing typed, every name is in the first group.
  for (const group of GROUPS.slice(GROUPS.indexOf(firstGroup), query.q ? undefined : 1)) {
    if (rows.length > query.limit) break;
    const found = await findGroup(
      db,
      query,
      group,
      query.limit + 1 - rows.length,
      group === firstGroup ? last : undefined,
    );
    rows.push(...found.map((row) => ({ ...row, group })));
  }
  return toPage(rows, query.limit, (row) => [row.group, row.id], await entryPresenter(db, viewerId, rows));
}
