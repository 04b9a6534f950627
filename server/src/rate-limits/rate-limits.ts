import { secondsInDay, secondsInHour } from 'date-fns/constants';

/** Each limit allows `points` requests in `duration` seconds. */
export const RATE_LIMITS = {
  propertyLookupsPerUser: { points: 60, duration: secondsInHour },
  /** Slips and repairs. */
  submissionsPerUser: { points: 200, duration: secondsInDay },
  uploadsPerUser: { points: 200, duration: secondsInDay },
  uploadsPerProperty: { points: 10_000, duration: secondsInDay },
};

export type RateLimitName = keyof typeof RATE_LIMITS;
