import { useQuery } from '@tanstack/react-query';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { downloadsQuery } from '@/services/certificate-files';
import { certificatesQuery } from '@/services/certificates';

export function useCertificates(supplierId: string) {
  const query = certificatesQuery(supplierId);
  useInvalidateOn('link:updated', query.queryKey);
  return useQuery(query);
}

export const useDownloads = () => useQuery(downloadsQuery);
