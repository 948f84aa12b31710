import type { certificateErrors } from '@fruit/domain/errors/certificates';

export default {
  file_too_large: 'Este archivo supera los {{max}} MB.',
  certificate_file_type: 'Este archivo no es un PDF, un JPEG ni un PNG.',
  too_many_certificates: 'Puede guardar {{max}} certificados. Quite uno primero.',
  too_many_rows_for_xlsx: 'Un archivo Excel admite hasta {{max}} pedidos. Acote el filtro o exporte en CSV.',
} satisfies Record<keyof typeof certificateErrors, string>;
