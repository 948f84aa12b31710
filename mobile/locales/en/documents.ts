export default {
  page: 'Page',
  progress: {
    label: 'Download',
    waiting: 'Preparing the file…',
    received: '{{received}} MB received…',
    ofTotal: '{{received}} of {{total}} MB',
  },
  pdf: { label: 'PDF', describe: 'Get this order as a PDF', fileName: 'Order {{number}}' },
  export: {
    open: 'Export',
    title: 'Export orders',
    intro: 'One row for each order that your search and filters select, with its final figures.',
    xlsx: 'Excel (XLSX)',
    xlsxHint: 'To read and add up. Up to {{max, number}} orders.',
    csv: 'CSV',
    csvHint: 'For accounting software. Any number of orders.',
    fileName: 'Orders',
    stop: 'Stop',
  },
};
