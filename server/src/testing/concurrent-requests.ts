export const REQUEST_COUNT = 20;

export function startConcurrently<Result>(
  sendRequest: (index: number) => Promise<Result>,
  requestCount = REQUEST_COUNT,
) {
  return Array.from({ length: requestCount }, (_, index) => sendRequest(index));
}

/** Counts requests by error code, or under `succeeded`. */
export async function countOutcomes(requests: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(requests)) {
    const outcome = result.status === 'fulfilled' ? 'succeeded' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
