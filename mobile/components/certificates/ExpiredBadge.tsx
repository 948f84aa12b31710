import { hasExpired } from '@fruit/domain/certificates/rules';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/hooks/orders/useToday';

export function ExpiredBadge({ certificate, on }: { certificate: { expiresAt: string | null }; on?: string }) {
  const { t } = useTranslation('certificates');
  const today = useToday();
  return hasExpired(certificate, on ?? today) ? <Badge tone="danger" label={t('expired')} /> : null;
}
