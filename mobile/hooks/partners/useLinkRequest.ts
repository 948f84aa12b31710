import type { Side } from '@fruit/domain/accounts/roles';
import type { DirectoryEntry } from '@fruit/domain/partners/directory';
import { standingOf } from '@fruit/domain/partners/link-status';
import { linkRequest } from '@fruit/domain/partners/links';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '@/hooks/session';
import { useApiForm } from '@/hooks/useApiForm';
import { requestLink } from '@/services/partners';
import { showToast } from '@/stores/toast';
import { rememberLink } from './useLinks';

export function useLinkRequest(entry: DirectoryEntry, firstSide: Side, onSent: (side: Side) => void) {
  const { t } = useTranslation('partners');
  const ownId = useCompany().id;
  const [side, setSide] = useState(firstSide);
  const [buyerCompanyId, supplierCompanyId] = side === 'buyer' ? [ownId, entry.id] : [entry.id, ownId];
  const link = entry.links.find((each) => each.side === side);

  const form = useApiForm({
    schema: linkRequest,
    defaultValues: { message: '' },
    toInput: ({ message }) => ({ buyerCompanyId, supplierCompanyId, message }),
    submit: (request) => requestLink(request),
    onSuccess(changed) {
      rememberLink(changed);
      showToast(t(`link.done.${changed.status}`, { name: entry.name }));
      onSent(side);
    },
  });
  return { ...form, side, setSide, standing: link && standingOf(link, side), isOwn: entry.id === ownId };
}
