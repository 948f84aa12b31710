import type { supplierCardErrors } from '@fruit/domain/errors/supplierCards';

export default {
  card_changed: 'Un collègue a enregistré cette fiche entre-temps.',
  invalid_phone: 'Saisissez un numéro de téléphone, par exemple +33 1 23 45 67 89.',
} satisfies Record<keyof typeof supplierCardErrors, string>;
