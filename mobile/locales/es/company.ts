import type en from '../en/company';

export default {
  name: 'Nombre de la empresa',
  type: 'Tipo',
  country: 'País',
  currency: 'Moneda',
  currencyHint: 'No se podrá cambiar después.',
  preferredUnit: 'Unidad de precio preferida',
  city: 'Ciudad',
  address: 'Dirección',
  vatNumber: 'NIF / IVA',
  timeZone: 'Zona horaria',
  timeZoneHint: 'Para las fechas de entrega y las horas límite, como Europe/Madrid.',
  displayName: 'Su nombre',
  setup: {
    title: 'Alta de la empresa',
    intro: 'Preséntese a sus socios. Será el administrador de la empresa.',
    invitedBy: '{{names}} quiere comerciar con usted. Cree su empresa y después acepte.',
    optional: 'Para que sus socios le reconozcan',
    create: 'Crear empresa',
    teamInvite: 'Tiene una invitación para unirse a un equipo.',
    seeInvite: 'Ver',
  },
  profile: {
    title: 'Perfil de la empresa',
    saved: 'Perfil de la empresa guardado.',
    adminsOnly: 'Solo un administrador puede cambiar el perfil.',
    close: 'Cerrar la empresa',
    closeHint: 'Para unirse a otra empresa. Solo es posible para el único miembro de una empresa sin pedidos.',
    closeQuestion: '¿Cerrar {{name}}?',
    closeWarning: 'Sus ofertas, vínculos y licitaciones desaparecerán. No se puede deshacer.',
  },
} satisfies typeof en;
