export const packages = {
  title: 'Packages',
  emptyTitle: 'No packages yet',
  emptyMessage: 'When the office takes in a package for you, it appears here.',
  untitled: 'Package',
  photo: 'Package photo',
  arrivedAt: 'Arrived {{time}}',
  collectedAt: 'Collected {{time}}',
  status: {
    waiting: 'Waiting',
    collected: 'Collected',
  },
  collect: 'Confirm received',
  collectTitle: 'Do you have this package?',
  collectMessage: 'The office will record it as collected. This cannot be undone.',
  collectConfirm: 'Yes, I have it',
  confirmed: 'Package marked as collected',
};
