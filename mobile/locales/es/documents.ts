import type en from '../en/documents';

export default {
  page: 'Página',
  progress: {
    label: 'Descarga',
    share: '{{percent}} descargado',
  },
  pdf: { label: 'PDF', describe: 'Obtener este pedido en PDF', fileName: 'Pedido {{number}}' },
  export: {
    open: 'Exportar',
    title: 'Exportar pedidos',
    counted_one: 'Exportar {{count, number}} pedido',
    counted_other: 'Exportar {{count, number}} pedidos',
    intro: 'Una fila por cada pedido que cumple su búsqueda y sus filtros, con sus cifras finales.',
    xlsx: 'Excel (XLSX)',
    xlsxHint: 'Para leer y sumar. Hasta {{max, number}} pedidos.',
    csv: 'CSV',
    csvHint: 'Para un programa de contabilidad. Sin límite de pedidos.',
    fileName: 'Pedidos',
    stop: 'Detener',
  },
} satisfies typeof en;
