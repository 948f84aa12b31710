/** "+33 (0)1 23 45 67 89 poste 12" dials +33123456789. Of two numbers, the first is dialled. */
export function telUrl(phone: string): string {
  const written = /\+?[\d\s()./-]*\d/.exec(phone.split(/\s\/\s/)[0]?.replace(/^[^\d+]*/, '') ?? '')?.[0] ?? '';
  const international = written.startsWith('+') || written.startsWith('00');
  return `tel:${(international ? written.replace('(0)', '') : written).replace(/[^\d+]/g, '')}`;
}

export const mailUrl = (email: string): string => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
