import type en from '../en/documents';

export default {
  page: 'Page',
  progress: {
    label: 'Téléchargement',
    share: 'Téléchargé à {{percent}}',
  },
  pdf: { label: 'PDF', describe: 'Obtenir cette commande en PDF', fileName: 'Commande {{number}}' },
  export: {
    open: 'Exporter',
    title: 'Exporter les commandes',
    counted_one: 'Exporter {{count, number}} commande',
    counted_other: 'Exporter {{count, number}} commandes',
    intro: 'Une ligne par commande retenue par votre recherche et vos filtres, avec ses chiffres définitifs.',
    xlsx: 'Excel (XLSX)',
    xlsxHint: 'Pour lire et additionner. Jusqu’à {{max, number}} commandes.',
    csv: 'CSV',
    csvHint: 'Pour un logiciel comptable. Sans limite de commandes.',
    fileName: 'Commandes',
    stop: 'Arrêter',
  },
} satisfies typeof en;
