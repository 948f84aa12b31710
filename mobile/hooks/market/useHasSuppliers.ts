import { useCompany } from '@/hooks/session';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { http } from '@/services/http';

export function useHasSuppliers() {
  const { id } = useCompany();
  useInvalidateOn('link:updated', ['has-suppliers']);
  return useOfflineQuery({
    name: 'has-suppliers',
    queryKey: ['has-suppliers'],
    queryFn: async () =>
      (await http.all<{ status: string; buyerCompanyId: string }>('/partner-links')).some(
        (link) => link.status === 'active' && link.buyerCompanyId === id,
      ),
  });
}
