import type { CertificateSnapshot } from '@fruit/domain/orders/schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layout/Section';
import { useCertificateActions } from '@/hooks/certificates/useCertificateActions';
import { CertificateCard } from './CertificateCard';

interface CertificateRowsProps {
  certificates: readonly CertificateSnapshot[];
  /** An order's delivery date: its record says what had expired then, not what has since. */
  on?: string;
  children?: ReactNode;
}

/** A titled section of a detail screen, or nothing where there is nothing to show. */
export function CertificateRows({ certificates, on, children }: CertificateRowsProps) {
  const { t } = useTranslation('certificates');
  const actions = useCertificateActions();
  if (certificates.length === 0 && !children) return null;
  return (
    <Section title={t('title')}>
      {certificates.map((certificate) => (
        <CertificateCard key={certificate.id} certificate={certificate} actions={actions} on={on} />
      ))}
      {children}
    </Section>
  );
}
