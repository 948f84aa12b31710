import type { accountErrors } from '@fruit/domain/errors/accounts';

export default {
  wrong_code: 'Este código es incorrecto o ha caducado.',
  short_codes_stopped: 'Se han probado demasiados códigos incorrectos. Pida uno nuevo, que será más largo.',
  too_many_codes: 'Ya hay varios códigos en camino. Use uno de ellos o pida otro dentro de diez minutos.',
  mail_not_sent: 'No se ha podido enviar el código. Inténtelo de nuevo en un momento.',
  already_in_company: 'Ya pertenece a una empresa.',
  company_not_closable: 'Solo el único miembro de una empresa sin pedidos puede cerrarla.',
  last_admin: 'El último administrador no puede irse ni cambiar de rol.',
  already_member: 'Esta persona ya está en su equipo.',
  invite_closed: 'Esta invitación se ha revocado o ya se ha usado.',
  too_many_invites: 'Una empresa puede enviar {{max}} invitaciones de equipo al día. Inténtelo mañana.',
} satisfies Record<keyof typeof accountErrors, string>;
