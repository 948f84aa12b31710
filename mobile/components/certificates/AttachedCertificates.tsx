import { useAttachedCertificates } from '@/hooks/certificates/useAttachedCertificates';
import { CertificateRows } from './CertificateRows';
import { ListTrouble } from './ListTrouble';

interface AttachedCertificatesProps {
  supplierId: string;
  certificateIds: readonly string[];
}

function Attached({ supplierId, certificateIds }: AttachedCertificatesProps) {
  const query = useAttachedCertificates(supplierId, certificateIds);
  const isIncomplete = query.isLoading || query.error !== null;
  return (
    <CertificateRows certificates={query.certificates}>{isIncomplete && <ListTrouble query={query} />}</CertificateRows>
  );
}

/** An offer's certificates. An offer with none costs no request. */
export function AttachedCertificates(props: AttachedCertificatesProps) {
  return props.certificateIds.length > 0 ? <Attached {...props} /> : null;
}
