import { useTranslation } from 'react-i18next';
import { DataList } from '@/components/data/DataList';
import { Screen } from '@/components/layout/Screen';
import { useCertificateActions } from '@/hooks/certificates/useCertificateActions';
import { useCertificateRemoval } from '@/hooks/certificates/useCertificateRemoval';
import { useDownloads } from '@/hooks/certificates/useCertificates';
import { CertificateCard } from './CertificateCard';

export function DownloadsScreen() {
  const { t } = useTranslation('certificates');
  const query = useDownloads();
  const actions = useCertificateActions();
  const removal = useCertificateRemoval('deleteDownload');
  return (
    <Screen title={t('downloads.title')} scroll={false}>
      <DataList
        grid
        hideBanner
        hideRefreshButton
        query={query}
        items={query.data}
        keyOf={({ id }) => id}
        renderItem={(certificate) => <CertificateCard certificate={certificate} actions={actions} removal={removal} />}
        empty={{ icon: 'offline-pin', title: t('downloads.emptyTitle'), message: t('downloads.emptyMessage') }}
      />
    </Screen>
  );
}
