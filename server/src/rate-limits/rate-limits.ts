import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

/** Each limit allows `points` requests in `duration` seconds, across all instances. */
export const RATE_LIMITS = {
  /** Register, resend and forgot. A dorm of 500 tenants may share one IP address. */
  emailRequestsPerIp: { points: 3000, duration: secondsInHour },
  /** Verify, login and reset. */
  credentialChecksPerIp: { points: 10_000, duration: secondsInHour },
  registrationEmailsPerAddress: { points: 6, duration: secondsInHour },
  /** Bounds the guesses at an address's verification codes to 100 a day. */
  dailyRegistrationEmailsPerAddress: { points: 20, duration: secondsInDay },
  resetEmailsPerAddress: { points: 6, duration: secondsInHour },
  /** A successful login or password reset clears the counter. */
  loginsPerAddress: { points: 10, duration: 15 * secondsInMinute },
  refreshesPerSession: { points: 600, duration: secondsInHour },
  passwordChangesPerUser: { points: 10, duration: secondsInHour },
  propertyLookupsPerUser: { points: 60, duration: secondsInHour },
  /** Slips and repairs. */
  submissionsPerUser: { points: 200, duration: secondsInDay },
  uploadsPerUser: { points: 200, duration: secondsInDay },
  uploadsPerProperty: { points: 10_000, duration: secondsInDay },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

/** Limits on all authenticated requests. Each process counts separately. */
export const REQUEST_RATE_LIMITS = {
  requestsPerUser: { points: 3000, duration: secondsInMinute },
  requestsPerProperty: { points: 120_000, duration: secondsInMinute },
};
