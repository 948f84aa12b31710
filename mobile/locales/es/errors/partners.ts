import type { partnerErrors } from '@fruit/domain/errors/partners';

export default {
  own_company: 'Una empresa no puede comerciar consigo misma.',
  already_linked: 'Ya tiene un vínculo con esta empresa.',
  already_requested: 'Su solicitud ya está esperando respuesta.',
  link_moved_on: 'Este vínculo ha cambiado entretanto y ese paso ya no es posible.',
  own_request: 'Solo la otra empresa puede responder a su solicitud.',
  no_addresses: 'Este texto no contiene ninguna dirección de correo.',
  unreadable_address: '«{{text}}» no es una dirección de correo. Corríjala o quítela.',
  too_many_addresses: 'Hay {{found}} direcciones. Invite como máximo a {{max}} cada vez.',
  too_many_invitations: 'Una empresa puede enviar {{max}} invitaciones en 24 horas; le quedan {{left}}.',
  invited_too_often: '{{email}} ha recibido {{max}} invitaciones suyas en 24 horas. Inténtelo mañana.',
  invitation_closed: 'Esta invitación ya se ha respondido o retirado.',
  invitation_expired: 'Esta invitación ha caducado. Pida una nueva.',
  unknown_company_link: 'Este enlace de empresa se ha sustituido o nunca existió. Pida el enlace actual.',
} satisfies Record<keyof typeof partnerErrors, string>;
