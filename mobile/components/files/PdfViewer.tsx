import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loading } from '@/components/data/Loading';
import { device } from '@/services/files/device';
import type { LocalFile } from '@/services/files/types';
import { useTheme } from '@/styles/theme';
import { PdfPages } from './pdf-pages';

interface PdfViewerProps {
  file: LocalFile;
  /** 1 fits the width. */
  zoom: number;
  onFailure: () => void;
}

export function PdfViewer({ file, zoom, onFailure }: PdfViewerProps) {
  const { t } = useTranslation('documents');
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={{ flex: 1, backgroundColor: colors.panel }}>
      {!isOpen && <Loading />}
      <PdfPages
        zoom={zoom}
        pageWord={t('page')}
        paper={colors.paper}
        readBase64={() => device.readBase64(file)}
        onOpen={async () => setOpen(true)}
        onFailure={async () => onFailure()}
      />
    </View>
  );
}
