import type en from '../en/team';

export default {
  title: 'Equipo',
  you: '{{name}} (usted)',
  invites: 'Invitados',
  received: 'Invitaciones de otras empresas',
  invitedElsewhere: 'Le invita a su equipo. Para unirse, primero salga de su empresa actual o ciérrela.',
  invitedOn: 'Invitación del {{date}}',
  invite: 'Invitar a un compañero',
  sendInvite: 'Enviar invitación',
  invited: 'Invitación enviada a {{email}}.',
  noMail: 'Este servidor no envía correo. Pida a su compañero que inicie sesión con esta dirección.',
  email: 'Correo electrónico',
  role: 'Rol',
  roleHints: {
    admin: 'Compra, vende y gestiona el equipo y los socios.',
    buyer: 'Hace pedidos, negocia y lanza licitaciones.',
    supplier: 'Publica ofertas, confirma pedidos y presenta propuestas.',
  },
  changeRole: 'Cambiar rol',
  roleChanged: 'Rol cambiado.',
  revoke: 'Revocar',
  remove: 'Quitar',
  removeQuestion: '¿Quitar a {{name}}?',
  removeWarning:
    'Su sesión se cierra de inmediato y pierde el acceso a la empresa. Sus pedidos y mensajes se conservan.',
  leave: 'Salir',
  leaveQuestion: '¿Salir de {{name}}?',
  leaveWarning: 'Su sesión se cerrará y necesitará una nueva invitación para volver.',
  join: {
    title: 'Únase a su equipo',
    intro: 'Tiene una invitación de:',
    none: 'No tiene ninguna invitación pendiente.',
    accept: 'Unirse',
    setUpInstead: 'Prefiero crear mi propia empresa',
  },
} satisfies typeof en;
