import type { CertificateSnapshot } from '@fruit/domain/orders/schema';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/data/EmptyState';
import { MissingData } from '@/components/data/QueryState';
import { DownloadProgress } from '@/components/files/DownloadProgress';
import { ImageViewer } from '@/components/files/ImageViewer';
import { PdfViewer } from '@/components/files/PdfViewer';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { useCertificateActions } from '@/hooks/certificates/useCertificateActions';
import { useCertificateFile } from '@/hooks/certificates/useCertificateFile';
import { space } from '@/styles/tokens';
import { ExpiredBadge } from './ExpiredBadge';

const MAX_ZOOM = 3;

interface ToolsProps {
  certificate: CertificateSnapshot;
  zoom: number;
  onZoom: (zoom: number) => void;
}

function Tools({ certificate, zoom, onZoom }: ToolsProps) {
  const { t } = useTranslation('certificates');
  const { save, isBusy } = useCertificateActions();
  const stayHere = () => undefined;
  return (
    <Row>
      <IconButton icon="zoom-out" label={t('viewer.zoomOut')} disabled={zoom === 1} onPress={() => onZoom(zoom - 1)} />
      <IconButton
        icon="zoom-in"
        label={t('viewer.zoomIn')}
        disabled={zoom === MAX_ZOOM}
        onPress={() => onZoom(zoom + 1)}
      />
      <ExpiredBadge certificate={certificate} />
      <Button
        flex={1}
        icon="download"
        label={t('download')}
        busy={isBusy}
        onPress={() => void save(certificate, stayHere)}
      />
    </Row>
  );
}

export function ViewerScreen() {
  const { t } = useTranslation('certificates');
  const { query, progress } = useCertificateFile(useLocalSearchParams<{ id: string }>().id);
  const [zoom, setZoom] = useState(1);
  const [isUnreadable, setUnreadable] = useState(false);

  if (!query.data) {
    return (
      <Screen title={t('types.certificate')}>
        <Stack style={{ paddingTop: space.xl }}>
          {progress ? <DownloadProgress progress={progress} /> : <MissingData query={query} />}
        </Stack>
      </Screen>
    );
  }

  const { certificate, file, imageUri } = query.data;
  const viewer = { zoom, onFailure: () => setUnreadable(true) };
  return (
    <Screen
      title={certificate.title}
      scroll={false}
      footer={<Tools certificate={certificate} zoom={zoom} onZoom={setZoom} />}
    >
      {isUnreadable ? (
        <EmptyState icon="broken-image" title={t('viewer.unreadable')} message={t('viewer.unreadableHint')} />
      ) : imageUri ? (
        <ImageViewer {...viewer} uri={imageUri} label={certificate.title} />
      ) : (
        <PdfViewer {...viewer} file={file} />
      )}
    </Screen>
  );
}
