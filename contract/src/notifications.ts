export const NOTIFICATION_TYPES = [
  'tenancy_approved',
  'tenancy_rejected',
  'bill_issued',
  'bill_updated',
  'bill_reminder',
  'payment_confirmed',
  'slip_rejected',
  'repair_updated',
  'package_arrived',
  'announcement_published',
  'lease_document_issued',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** The keys of a user's `notifyPrefs`. */
export const NOTIFICATION_TOGGLES = ['bills', 'reminders', 'packages', 'repairs', 'notices'] as const;

export type NotificationToggle = (typeof NOTIFICATION_TOGGLES)[number];

/** Android channel ids: one per toggle, and `tenancy`, which no toggle suppresses. */
export const NOTIFICATION_CHANNELS = [...NOTIFICATION_TOGGLES, 'tenancy'] as const;

export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export const CHANNEL_BY_NOTIFICATION_TYPE: Record<NotificationType, NotificationChannel> = {
  tenancy_approved: 'tenancy',
  tenancy_rejected: 'tenancy',
  bill_issued: 'bills',
  bill_updated: 'bills',
  bill_reminder: 'reminders',
  payment_confirmed: 'bills',
  slip_rejected: 'bills',
  repair_updated: 'repairs',
  package_arrived: 'packages',
  announcement_published: 'notices',
  lease_document_issued: 'notices',
};
