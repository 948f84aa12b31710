import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DataList } from '@/components/data/DataList';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useCertificateActions } from '@/hooks/certificates/useCertificateActions';
import { useCertificateRemoval } from '@/hooks/certificates/useCertificateRemoval';
import { useCertificates } from '@/hooks/certificates/useCertificates';
import { useLinkWith } from '@/hooks/partners/useLinks';
import { useCanAct, useCompany } from '@/hooks/session';
import { CertificateCard } from './CertificateCard';

/** One supplier's certificates; without `supplierId`, the company's own. */
export function CertificatesScreen() {
  const { t } = useTranslation('certificates');
  const ownId = useCompany().id;
  const supplierId = useLocalSearchParams<{ supplierId?: string }>().supplierId || ownId;
  const mayManage = useCanAct('supplier') && supplierId === ownId;
  const query = useCertificates(supplierId);
  const supplierName = useLinkWith(supplierId, 'buyer').data?.partner.name;
  const actions = useCertificateActions();
  const removal = useCertificateRemoval('remove');

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <IconButton
          icon="offline-pin"
          label={t('downloads.title')}
          onPress={() => router.push('/certificates/downloads')}
        />
      }
    >
      <DataList
        grid
        query={query}
        items={query.data}
        header={
          supplierName ? (
            <AppText variant="heading" role="heading" aria-level={2}>
              {supplierName}
            </AppText>
          ) : undefined
        }
        keyOf={({ id }) => id}
        renderItem={(certificate) => (
          <CertificateCard certificate={certificate} actions={actions} removal={mayManage ? removal : undefined} />
        )}
        empty={{
          icon: 'verified',
          title: t('empty.title'),
          message: t(supplierId === ownId ? 'empty.own' : 'empty.supplier'),
        }}
        add={mayManage ? { label: t('upload'), onPress: () => router.push('/certificates/new') } : undefined}
      />
    </Screen>
  );
}
