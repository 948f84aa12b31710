export default {
  page: 'Page',
  progress: {
    label: 'Download',
    share: '{{percent}} downloaded',
  },
  pdf: { label: 'PDF', describe: 'Get this order as a PDF', fileName: 'Order {{number}}' },
  export: {
    open: 'Export',
    title: 'Export orders',
    counted_one: 'Export {{count, number}} order',
    counted_other: 'Export {{count, number}} orders',
    intro: 'One row for each order that your search and filters select, with its final figures.',
    xlsx: 'Excel (XLSX)',
    xlsxHint: 'To read and add up. Up to {{max, number}} orders.',
    csv: 'CSV',
    csvHint: 'For accounting software. Any number of orders.',
    fileName: 'Orders',
    stop: 'Stop',
  },
};
