export default {
  markAllRead: 'Mark all as read',
  unread: 'New',
  delivery: 'delivery {{date}}',
  empty: {
    title: 'Nothing new yet.',
    message: 'Link requests, orders, messages and tenders appear here as they happen.',
  },
};
