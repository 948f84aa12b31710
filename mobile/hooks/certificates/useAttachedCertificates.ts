import { useEffect } from 'react';
import { useCertificates, useDownloads } from './useCertificates';

/** An offer's certificates. Where the supplier's list cannot be had, those of them that were downloaded. */
export function useAttachedCertificates(supplierId: string, ids: readonly string[]) {
  const { data, error, isLoading, refetch } = useCertificates(supplierId);
  const downloads = useDownloads().data;
  const known = data ?? downloads ?? [];
  const certificates = ids.flatMap((id) => known.find((each) => each.id === id) ?? []);
  const lacking = ids.filter((id) => !known.some((each) => each.id === id)).join();
  const isStale = data !== undefined && lacking !== '';

  // The offer is live, and may name a certificate that was uploaded after the list was read.
  useEffect(() => {
    if (isStale) void refetch();
  }, [isStale, lacking, refetch]);

  return { certificates, isLoading, error: lacking ? error : null, refetch };
}
