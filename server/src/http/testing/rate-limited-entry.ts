// Runs the production entry point with a request limit that a machine of any speed reaches within its window.
import { secondsInDay } from 'date-fns/constants';

import { REQUEST_RATE_LIMITS } from '../../rate-limits/rate-limits';

REQUEST_RATE_LIMITS.requestsPerUser = {
  points: Number(process.env.REQUESTS_PER_USER),
  duration: secondsInDay,
};

await import('../../main');
