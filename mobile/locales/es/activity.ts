import type en from '../en/activity';

export default {
  markAllRead: 'Marcar todo como leído',
  unread: 'Nuevo',
  delivery: 'entrega {{date}}',
  empty: {
    title: 'Aún no hay novedades.',
    message: 'Las solicitudes de vínculo, los pedidos, los mensajes y las licitaciones aparecen aquí al instante.',
  },
} satisfies typeof en;
