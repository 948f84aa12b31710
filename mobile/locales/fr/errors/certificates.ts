import type { certificateErrors } from '@fruit/domain/errors/certificates';

export default {
  file_too_large: 'Ce fichier dépasse {{max}} Mo.',
  certificate_file_type: 'Ce fichier n’est ni un PDF, ni un JPEG, ni un PNG.',
  too_many_certificates: 'Vous pouvez conserver {{max}} certificats. Retirez-en un d’abord.',
  too_many_rows_for_xlsx: 'Un fichier Excel contient jusqu’à {{max}} commandes. Affinez le filtre ou exportez en CSV.',
} satisfies Record<keyof typeof certificateErrors, string>;
