export const supplierCardErrors = {
  card_changed: 'A colleague has saved this card meanwhile.',
  invalid_phone: 'Enter a phone number, such as +33 1 23 45 67 89.',
} as const;
