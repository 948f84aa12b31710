import { MEGABYTE, MIME_TYPES } from '../files';

export const CERTIFICATE_TYPES = ['certificate', 'analysis'] as const;
export const CERTIFICATE_MIME_TYPES = [MIME_TYPES.pdf, MIME_TYPES.jpg, MIME_TYPES.png] as const;
export const MAX_CERTIFICATE_BYTES = 10 * MEGABYTE;
export const MAX_CERTIFICATES_PER_COMPANY = 5000;

/** A certificate is still good on its expiry date. */
export const hasExpired = ({ expiresAt }: { expiresAt: string | null }, today: string): boolean =>
  expiresAt !== null && expiresAt < today;
