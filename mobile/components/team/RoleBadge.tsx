import type { Role } from '@fruit/domain/accounts/roles';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';

export function RoleBadge({ role }: { role: Role }) {
  const { t } = useTranslation();
  return <Badge tone={role === 'admin' ? 'accent' : 'neutral'} label={t(`roles.${role}`)} />;
}
