import type { Certificate } from '@fruit/domain/certificates/schema';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { onCertificateUploaded } from '@/services/certificates';

/** Gives the function that opens the upload screen over a form, to which it hands what is uploaded there. */
export function useUploadDetour(onUploaded: (certificate: Certificate) => void): () => void {
  const wasOpened = useRef(false);
  useEffect(() => onCertificateUploaded((certificate) => wasOpened.current && onUploaded(certificate)), [onUploaded]);
  return () => {
    wasOpened.current = true;
    router.push('/certificates/new');
  };
}
