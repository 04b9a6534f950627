export const notifications = {
  title: 'Notifications',
  unreadTitle: 'Notifications, some unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'News about your bills, packages and repairs appears here.',
  channels: {
    bills: 'Bills and payments',
    reminders: 'Payment reminders',
    packages: 'Packages',
    repairs: 'Repairs',
    notices: 'Notices and lease',
    tenancy: 'Room requests',
  },
  deniedTitle: 'Notifications are off',
  deniedMessage: 'Turn them on so you do not miss a bill.',
  openSettings: 'Open settings',
};
