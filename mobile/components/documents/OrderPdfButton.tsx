import { MIME_TYPES } from '@fruit/domain/files';
import type { Order } from '@fruit/domain/orders/schema';
import { useTranslation } from 'react-i18next';
import { DownloadButton } from '@/components/files/DownloadButton';
import type { ButtonProps } from '@/components/ui/Button';
import { currentLanguage } from '@/locales/i18n';

type OrderPdfButtonProps = { order: Pick<Order, 'id' | 'number'> } & Pick<ButtonProps, 'variant' | 'compact' | 'flex'>;

export function OrderPdfButton({ order: { id, number }, ...look }: OrderPdfButtonProps) {
  const { t } = useTranslation('documents');
  const file = {
    path: `/orders/${id}/pdf`,
    query: { language: currentLanguage() },
    title: t('pdf.fileName', { number }),
    mime: MIME_TYPES.pdf,
  };
  return (
    <DownloadButton
      icon="picture-as-pdf"
      label={t('pdf.label')}
      accessibilityLabel={t('pdf.describe')}
      file={file}
      {...look}
    />
  );
}
