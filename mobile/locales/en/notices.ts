export const notices = {
  title: 'Notice',
  emptyTitle: 'No notices yet',
  emptyMessage: 'Water and power shut-offs and other news from the office appear here.',
  pinned: 'Pinned',
  publishedAt: 'Posted {{time}}',
  startsAt: 'From {{time}}',
  endsAt: 'Until {{time}}',
  eventStatus: {
    upcoming: 'Upcoming',
    in_progress: 'In progress',
    started: 'Started',
    ended: 'Ended',
  },
};

export const feed = {
  unread: 'Unread',
  justNow: 'Just now',
  minutesAgo: '{{minuteCount}} min ago',
  hoursAgo: '{{hourCount}} hr ago',
  yesterday: 'Yesterday',
};
