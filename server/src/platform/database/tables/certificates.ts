export interface CertificateRow {
  id: string;
  supplier_company_id: string;
  type: 'certificate' | 'analysis';
  title: string;
  product_id: string | null;
  mime: string;
  expires_on: string | null;
  uploaded_at: number;
  removed_at: number | null;
}

export interface CertificateFileRow {
  id: string;
  content: Buffer;
}

export interface CertificateGrantRow {
  certificate_id: string;
  /** Ordered goods with this certificate attached, and may read it for good. */
  buyer_company_id: string;
}

export interface CertificateTables {
  certificates: CertificateRow;
  certificate_files: CertificateFileRow;
  certificate_grants: CertificateGrantRow;
}
