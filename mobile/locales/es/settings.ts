import type en from '../en/settings';

export default {
  more: {
    trade: 'Comercio',
    company: 'Empresa',
    you: 'Usted',
    negotiations: 'Negociaciones',
    tenders: 'Licitaciones',
    certificates: 'Certificados',
    partners: 'Socios',
    team: 'Equipo',
    downloads: 'Descargas',
    side: 'Compras o ventas',
  },
  title: 'Ajustes',
  unit: 'Unidad de precio preferida',
  language: 'Idioma',
  account: 'Cuenta',
  mail: 'Avisarme por correo',
  mailHint: 'Solicitudes de vínculo, pedidos, propuestas y licitaciones.',
  mailNotSent: 'Este servidor no envía correo.',
  nameHint: 'Lo ven su equipo y sus socios.',
  nameSaved: 'Nombre guardado.',
  faults: {
    title: 'Fallos simulados',
    hint: 'Hace fallar todo lo que guarde, para ver cómo responde la aplicación.',
    none: 'Ninguno',
    conflict: '409',
    serverError: '500',
    timeout: 'Sin respuesta',
  },
} satisfies typeof en;
