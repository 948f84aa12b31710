import { z } from 'zod';
import * as field from '../fields';
import { failsWith } from '../validation';

export const MAX_CONTACTS = 50;
const MAX_NOTES_LENGTH = 10_000;
const MAX_MONTHLY_VOLUME_KG = 1_000_000_000;

/** Absent texts are empty strings. */
const contact = z.object({ name: z.string(), role: z.string(), phone: z.string(), email: z.string() });
export type Contact = z.infer<typeof contact>;

/** The target price is in the buyer's currency. */
const strategy = z.object({
  targetPricePerKg: z.number().nullable(),
  monthlyVolumeKg: z.number().nullable(),
  notes: z.string(),
});
export type Strategy = z.infer<typeof strategy>;

export interface CardContent {
  contacts: Contact[];
  strategy: Strategy;
}

/** `id` is the supplier company's. A card that nobody has saved yet is empty, with no author and no time. */
export const supplierCard = z.object({
  id: z.string(),
  buyerCompanyId: z.string(),
  supplierCompanyId: z.string(),
  contacts: z.array(contact),
  strategy,
  updatedBy: z.string().nullable(),
  updatedByName: z.string().nullable(),
  updatedAt: z.string().nullable(),
});
export type SupplierCard = z.infer<typeof supplierCard>;

const orEmpty = (text: z.ZodType<string, string>) => text.nullish().transform((value) => value ?? '');
const orNull = (number: z.ZodNumber) => number.nullish().transform((value) => value ?? null);

const contactInput = z.object({
  name: field.label.min(1),
  role: orEmpty(field.label),
  phone: orEmpty(field.line(40).refine((phone) => phone === '' || /\d/.test(phone), failsWith('invalid_phone'))),
  email: orEmpty(
    field
      .line(254)
      .toLowerCase()
      .refine((email) => email === '' || field.email.safeParse(email).success, failsWith('invalid_email')),
  ),
});

export const supplierCardInput = z.object({
  contacts: z.array(contactInput).max(MAX_CONTACTS),
  strategy: z.object({
    targetPricePerKg: orNull(field.price),
    monthlyVolumeKg: orNull(field.withDecimals(z.number().min(0).max(MAX_MONTHLY_VOLUME_KG), 3)),
    notes: orEmpty(field.text(MAX_NOTES_LENGTH)),
  }),
  /** The `updatedAt` of the card that was edited, null included. Left out, the card is replaced whatever it holds. */
  expectedUpdatedAt: field.timestamp.nullish(),
});
export type SupplierCardInput = z.output<typeof supplierCardInput>;
