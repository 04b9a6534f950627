import { getErrorCode, getErrorStatus } from '@/app/services/app-error';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;
const RETRIED_CLIENT_STATUSES = [401, 408, 429];

/** A refusal drops the item. Every other failure keeps it, including a 4xx page from a proxy. */
export function isRefusal(error: unknown): boolean {
  const code = getErrorCode(error);
  if (code === 'PHOTO_UNREADABLE') return true;
  if (code === 'MEDIA_NOT_FOUND') return false;

  const status = getErrorStatus(error);
  return status !== undefined && status >= 400 && status < 500 && !RETRIED_CLIENT_STATUSES.includes(status);
}

export function getRetryDelayMs(previousRetryCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** previousRetryCount, MAX_RETRY_DELAY_MS);
}
