import { CERTIFICATE_MIME_TYPES, MAX_CERTIFICATE_BYTES } from '@fruit/domain/certificates/rules';
import { certificateInput } from '@fruit/domain/certificates/schema';
import { MEGABYTE } from '@fruit/domain/files';
import { MAX_NAME_LENGTH } from '@fruit/domain/limits';
import { failsWith } from '@fruit/domain/validation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '@/hooks/useAction';
import { useApiForm } from '@/hooks/useApiForm';
import { ApiError } from '@/services/api-error';
import { uploadCertificate } from '@/services/certificates';
import type { PickedFile } from '@/services/files/types';
import { pickFile } from '@/services/files/upload';
import { showToast } from '@/stores/toast';
import { goBack } from '@/utils/routes';

/** Refuses an oversized file before a poor network has carried it. */
const schema = certificateInput.extend({
  file: z
    .custom<PickedFile>(Boolean, failsWith('required'))
    .refine(
      ({ size = 0 }) => size <= MAX_CERTIFICATE_BYTES,
      failsWith('file_too_large', { max: MAX_CERTIFICATE_BYTES / MEGABYTE }),
    ),
});

export function useCertificateForm() {
  const { t } = useTranslation('certificates');
  const [mayRetry, setMayRetry] = useState(false);
  const suggestedTitle = useRef('');
  const upload = useApiForm({
    schema,
    defaultValues: { file: null as PickedFile | null, type: 'certificate', title: '', productId: '', expiresAt: '' },
    toInput: (values) => ({
      ...values,
      productId: values.productId || undefined,
      expiresAt: values.expiresAt || undefined,
    }),
    // A proxy's own limit on size answers with the general code.
    fieldOfCode: { too_large: 'file' },
    createsOnce: true,
    submit: ({ file, ...input }, { idempotencyKey }) => uploadCertificate(input, file, idempotencyKey),
    onError: (error) => setMayRetry(error instanceof ApiError && (error.status === 0 || error.status >= 500)),
    onSuccess() {
      showToast(t('form.uploaded'));
    },
    leave: goBack,
  });
  const { form } = upload;

  const picking = useAction(
    () => pickFile(CERTIFICATE_MIME_TYPES),
    (file) => {
      if (!file) return;
      form.setValue('file', file, { shouldDirty: true, shouldValidate: true });
      if (!['', suggestedTitle.current].includes(form.getValues('title'))) return;
      suggestedTitle.current = file.name.replace(/\.\w+$/, '').slice(0, MAX_NAME_LENGTH);
      form.setValue('title', suggestedTitle.current, { shouldValidate: true });
    },
  );

  return { ...upload, mayRetry, pick: () => picking.mutate() };
}
