import type en from '../en/negotiations';

export default {
  title: 'Negociaciones',
  one: 'Negociación',
  empty: {
    title: 'Todavía no hay negociaciones.',
    buyer: 'Abra una oferta y pulse Negociar para escribir a su proveedor.',
    supplier: 'Los mensajes y las propuestas de precio de sus clientes aparecen aquí.',
  },
  state: {
    toAnswer: 'Por responder',
    waiting: 'En espera',
    readOnly: 'Solo lectura',
  },
  status: {
    open: 'Abierta',
    accepted: 'Aceptada',
    declined: 'Rechazada',
    expired: 'Caducada',
  },
  caliber: 'Cal. {{caliber}}',
  available_one: '{{count, number}} caja disponible',
  available_other: '{{count, number}} cajas disponibles',
  offMarket: 'Ahora no está en el mercado',
  noMessages: 'Todavía no hay mensajes.',
  noMessagesHint: 'Escriba abajo. Lo podrán leer los equipos de las dos empresas.',
  message: 'Mensaje',
  proposal: 'Propuesta',
  propose: 'Proponer un precio',
  sendProposal: 'Enviar propuesta',
  replacesOpen: 'Sustituye a la propuesta abierta.',
  deal: '{{packages}} a {{price}}',
  pricePerPackage: 'Precio por caja',
  packages: 'Cajas',
  quantity: 'Cantidad',
  total: 'Total',
  deliveryDate: 'Fecha de entrega',
  deliveryDateHint: 'Sin fecha, el próximo día de reparto del proveedor.',
  nextDeliveryDay: 'Próximo día de reparto',
  accept: {
    title: '¿Aceptar esta propuesta?',
    message: 'Se creará un pedido de {{packages}} a {{price}}: {{total}} en total.',
    confirm: 'Aceptar',
  },
  orderPlaced: 'Pedido {{number}} realizado.',
  viewOrder: 'Ver el pedido',
  readOnly: {
    linkEnded: 'El vínculo ha terminado, así que esta conversación es de solo lectura.',
    role: 'Su rol le permite leer esta conversación, pero no escribir en ella.',
  },
  cannotOpen: {
    title: 'No hay conversación sobre esta oferta',
    thread_read_only:
      'No se escribió nada sobre ella antes de que terminara el vínculo. Vuelva a vincularse para enviar un mensaje.',
    not_found: 'La oferta se ha eliminado o su proveedor ya no está vinculado con usted.',
    forbidden: 'Su rol no le permite iniciarla. Pídaselo a un compañero o a un administrador.',
  },
} satisfies typeof en;
