/** The queries that are persisted for offline use. */
export const queryKeys = {
  user: ['user'],
  bills: ['bills'],
  repairs: ['repairs'],
  packages: ['packages'],
  announcements: ['announcements'],
  lease: ['lease'],
  notifications: ['notifications'],
} as const;
