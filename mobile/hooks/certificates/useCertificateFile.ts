import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { downloadsQuery, obtainCertificateFile } from '@/services/certificate-files';
import { getCertificate } from '@/services/certificates';
import { device } from '@/services/files/device';
import type { Progress } from '@/services/files/types';

/** All that the viewer needs. A downloaded certificate asks nothing of the network. */
export function useCertificateFile(id: string) {
  const [progress, setProgress] = useState<Progress | null>(null);
  const query = useQuery({
    queryKey: ['certificates', 'file', id],
    async queryFn({ signal }) {
      setProgress(null);
      const downloaded = (await downloadsQuery.queryFn()).find((each) => each.id === id);
      const certificate = downloaded ?? (await getCertificate(id));
      const file = await obtainCertificateFile(certificate, { signal, onProgress: setProgress });
      return { certificate, file, imageUri: file.mime.startsWith('image/') ? await device.imageUri(file) : undefined };
    },
    staleTime: 'static',
    gcTime: 0,
  });
  return { query, progress: query.isFetching ? progress : null };
}
