import { z } from 'zod';
import * as field from '../fields';
import { MAX_NAME_LENGTH } from '../limits';
import { pageQuery } from '../paging';
import { CERTIFICATE_MIME_TYPES, CERTIFICATE_TYPES } from './rules';

export const certificate = z.object({
  id: z.string(),
  supplierCompanyId: z.string(),
  type: z.enum(CERTIFICATE_TYPES),
  title: z.string(),
  productId: z.string().nullable(),
  fileUrl: z.string(),
  mime: z.enum(CERTIFICATE_MIME_TYPES),
  expiresAt: z.string().nullable(),
  uploadedAt: z.string(),
});
export type Certificate = z.infer<typeof certificate>;

/** The fields that go with the file. */
export const certificateInput = z.object({
  type: z.enum(CERTIFICATE_TYPES),
  title: field.line(MAX_NAME_LENGTH).min(1),
  productId: field.id.optional(),
  expiresAt: field.date.optional(),
});
export type CertificateInput = z.infer<typeof certificateInput>;

export const certificateQuery = pageQuery.extend({ supplierId: field.id.optional() });
export type CertificateQuery = z.output<typeof certificateQuery>;
