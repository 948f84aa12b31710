import type en from '../en/documents';

export default {
  page: 'Page',
  progress: {
    label: 'Téléchargement',
    waiting: 'Préparation du fichier…',
    received: '{{received}} Mo reçus…',
    ofTotal: '{{received}} sur {{total}} Mo',
  },
  pdf: { label: 'PDF', describe: 'Obtenir cette commande en PDF', fileName: 'Commande {{number}}' },
  export: {
    open: 'Exporter',
    title: 'Exporter les commandes',
    intro: 'Une ligne par commande retenue par votre recherche et vos filtres, avec ses chiffres définitifs.',
    xlsx: 'Excel (XLSX)',
    xlsxHint: 'Pour lire et additionner. Jusqu’à {{max, number}} commandes.',
    csv: 'CSV',
    csvHint: 'Pour un logiciel comptable. Sans limite de commandes.',
    fileName: 'Commandes',
    stop: 'Arrêter',
  },
} satisfies typeof en;
