import type { CertificateSnapshot } from '@fruit/domain/orders/schema';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { deleteDownload } from '@/services/certificate-files';
import { removeCertificate } from '@/services/certificates';
import { confirm } from '@/stores/confirm';

const REMOVALS = { remove: removeCertificate, deleteDownload };

/** Asks first. `remove` withdraws a supplier's certificate; `deleteDownload` only frees this device. */
export function useCertificateRemoval(kind: keyof typeof REMOVALS) {
  const { t } = useTranslation('certificates');
  const { mutate } = useAction(REMOVALS[kind]);
  return {
    labelFor: ({ title }: CertificateSnapshot) => t(`${kind}.label`, { title }),
    async ask({ id, title }: CertificateSnapshot) {
      const question = { title: t(`${kind}.question`, { title }), message: t(`${kind}.effect`) };
      if (await confirm({ ...question, confirmLabel: t(`${kind}.confirm`), danger: true })) mutate(id);
    },
  };
}
