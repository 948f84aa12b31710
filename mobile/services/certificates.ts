import type { Certificate, CertificateInput } from '@fruit/domain/certificates/schema';
import { createSignal } from '@/utils/signal';
import type { PickedFile } from './files/types';
import { uploadBody } from './files/upload';
import { http } from './http';
import { queryClient } from './query-client';

const LISTS = ['certificates', 'of'];

const refreshLists = () => void queryClient.invalidateQueries({ queryKey: LISTS });

export const certificatesQuery = (supplierId: string) => ({
  queryKey: [...LISTS, supplierId],
  queryFn: () => http.all<Certificate>('/certificates', { query: { supplierId } }),
});

export const getCertificate = (id: string) => http.get<Certificate>(`/certificates/${id}`);

const uploads = createSignal<[Certificate]>();
export const onCertificateUploaded = uploads.subscribe;

export async function uploadCertificate(input: CertificateInput, file: PickedFile, idempotencyKey: string) {
  const certificate = await http.post<Certificate>('/certificates', uploadBody(file, input), { idempotencyKey });
  refreshLists();
  uploads.emit(certificate);
  return certificate;
}

export const removeCertificate = (id: string) => http.delete(`/certificates/${id}`).finally(refreshLists);
