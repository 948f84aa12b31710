import type { CertificateSnapshot } from '@fruit/domain/orders/schema';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '@/hooks/files/useDownload';
import { obtainCertificateFile } from '@/services/certificate-files';
import { device } from '@/services/files/device';
import { showToast } from '@/stores/toast';
import { useDownloads } from './useCertificates';

export type CertificateActions = ReturnType<typeof useCertificateActions>;

const view = ({ id }: CertificateSnapshot) => router.push(`/certificates/${id}`);

/** What the rows of one list can do. */
export function useCertificateActions() {
  const { t } = useTranslation('certificates');
  const { run, progress } = useDownload();
  const downloads = useDownloads().data;
  const [currentId, setCurrentId] = useState<string>();

  const save = (certificate: CertificateSnapshot, onRefused: (certificate: CertificateSnapshot) => void = view) =>
    run(async (options) => {
      setCurrentId(certificate.id);
      const outcome = await device.saveOutside(await obtainCertificateFile(certificate, options));
      if (outcome === 'photos') showToast(t('savedToPhotos'));
      if (outcome !== 'refused') return;
      showToast(t('keptInApp'), 'info');
      onRefused(certificate);
    });

  return {
    view,
    save,
    isBusy: progress !== null,
    progressOf: (id: string) => (id === currentId ? progress : null),
    isDownloaded: (id: string) => downloads?.some((each) => each.id === id) ?? false,
  };
}
