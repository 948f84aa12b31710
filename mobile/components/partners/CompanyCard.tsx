import type { CompanyProfile } from '@fruit/domain/accounts/company';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { useCompanyLine } from '@/hooks/partners/useCompanyLine';

type CompanyCardProps = Omit<ComponentProps<typeof Card>, 'title' | 'subtitle'> & {
  company: CompanyProfile;
  showVat?: boolean;
};

export function CompanyCard({ company, showVat, children, ...card }: CompanyCardProps) {
  const { t } = useTranslation('partners');
  const lineOf = useCompanyLine();
  return (
    <Card title={company.name} subtitle={lineOf(company)} testID="company-card" {...card}>
      {showVat && company.vatNumber !== '' && <IconRow icon="badge" text={t('vat', { number: company.vatNumber })} />}
      {children}
    </Card>
  );
}
