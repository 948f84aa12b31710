import { MIME_TYPES } from '@fruit/domain/files';
import type { CertificateSnapshot } from '@fruit/domain/orders/schema';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadProgress } from '@/components/files/DownloadProgress';
import { preparePdfPages } from '@/components/files/pdf-pages';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconRow } from '@/components/ui/IconRow';
import { Row } from '@/components/ui/Stack';
import { useProductName } from '@/hooks/catalog/useProductName';
import type { CertificateActions } from '@/hooks/certificates/useCertificateActions';
import type { useCertificateRemoval } from '@/hooks/certificates/useCertificateRemoval';
import { useOnline } from '@/stores/connection';
import { formatDate } from '@/utils/dates';
import { ExpiredBadge } from './ExpiredBadge';

interface CertificateCardProps {
  certificate: CertificateSnapshot & { productId?: string | null };
  actions: CertificateActions;
  removal?: ReturnType<typeof useCertificateRemoval>;
  /** The date on which expiry is judged, if not today. */
  on?: string;
}

export function CertificateCard({ certificate, actions, removal, on }: CertificateCardProps) {
  const { t } = useTranslation('certificates');
  const productName = useProductName();
  const { id, type, title, productId, expiresAt } = certificate;
  const isDownloaded = actions.isDownloaded(id);
  const isReachable = useOnline() || isDownloaded;
  const progress = actions.progressOf(id);

  const isKeptPdf = isDownloaded && certificate.mime === MIME_TYPES.pdf;
  useEffect(() => {
    if (isKeptPdf) preparePdfPages();
  }, [isKeptPdf]);

  const footer = (
    <Row grow gap="none">
      <Button
        variant="text"
        compact
        icon="visibility"
        label={t('view')}
        accessibilityLabel={t('viewNamed', { title })}
        disabled={!isReachable}
        onPress={() => actions.view(certificate)}
      />
      <Button
        variant="text"
        compact
        icon="download"
        label={t('download')}
        accessibilityLabel={t('downloadNamed', { title })}
        busy={progress !== null}
        disabled={!isReachable || actions.isBusy}
        onPress={() => void actions.save(certificate)}
      />
      <Row grow justify="flex-end">
        {removal && (
          <IconButton
            icon="delete"
            tone="danger"
            label={removal.labelFor(certificate)}
            onPress={() => void removal.ask(certificate)}
          />
        )}
      </Row>
    </Row>
  );

  return (
    <Card
      testID="certificate"
      title={title}
      subtitle={[t(`types.${type}`), productId && productName(productId)].filter(Boolean).join(' · ')}
      badge={<ExpiredBadge certificate={certificate} on={on} />}
      footer={footer}
    >
      {expiresAt && <IconRow icon="event" text={t('validUntil', { date: formatDate(expiresAt) })} />}
      {isDownloaded && <IconRow icon="offline-pin" text={t('onDevice')} />}
      {!isReachable && (
        <AppText variant="small" color="secondary">
          {t('needsConnection')}
        </AppText>
      )}
      {progress && <DownloadProgress progress={progress} />}
    </Card>
  );
}
