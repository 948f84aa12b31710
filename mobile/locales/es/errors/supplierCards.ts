import type { supplierCardErrors } from '@fruit/domain/errors/supplierCards';

export default {
  card_changed: 'Un compañero ha guardado esta ficha entretanto.',
  invalid_phone: 'Introduzca un teléfono, por ejemplo +34 912 34 56 78.',
} satisfies Record<keyof typeof supplierCardErrors, string>;
