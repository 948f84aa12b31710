import { useQuery } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { errorMessage, failedWith } from '@/services/api-error';
import { fetchCompanyBehind, fetchDirectoryEntry, searchDirectory } from '@/services/partners';
import { PARTNERS } from './useLinks';

const PAGE_SIZE = 30;
const TYPING_PAUSE_MS = 250;
const NO_FILTERS = { type: '', country: '' };

export function useDirectory() {
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const searchSoon = useMemo(() => debounce(setQ, TYPING_PAUSE_MS), []);
  useEffect(() => searchSoon.cancel, [searchSoon]);

  const filterCount = Object.values(filters).filter(Boolean).length;
  const isSearching = q !== '' || filterCount > 0;
  useInvalidateOn('link:updated', [PARTNERS, 'directory']);
  const query = usePagedQuery(
    [PARTNERS, 'directory', q, filters],
    (cursor, signal) => searchDirectory({ q, ...filters, cursor, limit: PAGE_SIZE }, signal),
    { enabled: isSearching, keepPrevious: isSearching },
  );

  return {
    query,
    isSearching,
    typed,
    type(text: string) {
      setTyped(text);
      searchSoon(text.trim());
    },
    filters,
    filterCount,
    filter: (changes: Partial<typeof NO_FILTERS>) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}

/** One company, by its id or by the code of its company link. */
export function useDirectoryEntry(by: 'id' | 'code', value: string) {
  const queryKey = [PARTNERS, 'entry', by, value];
  useInvalidateOn('link:updated', queryKey);
  const query = useQuery({
    queryKey,
    queryFn: () => (by === 'id' ? fetchDirectoryEntry(value) : fetchCompanyBehind(value)),
  });
  return {
    ...query,
    goneBecause: failedWith(query.error, 'unknown_company_link', 'not_found') ? errorMessage(query.error) : undefined,
  };
}
