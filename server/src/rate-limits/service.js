import { ApiError } from '../lib/api-error.js';
import { addMilliseconds, HOUR_MS } from '../lib/time.js';

/** The per-IP limits allow for mobile carriers, which put many phones behind one address. */
export const DEFAULT_RATE_LIMITS = { requestsPerIpPerMinute: 1200, codesPerIpPerHour: 100, codesPerEmailPerHour: 10 };

/**
 * Hourly limits that hold across processes. A limit is `{ name, subject, maxCount, errorCode }`, where `subject` is
 * the address or id being counted; only its keyed hash is stored.
 */
export function createRateLimiter({ repositories, clock, computeHash }) {
  return {
    async consumeQuota({ name, subject, maxCount, errorCode }, transaction = repositories) {
      const now = clock.now();
      const keyHash = computeHash(name, subject);
      const hitCount = await transaction.rateLimitCounters.increment(keyHash, now, addMilliseconds(now, HOUR_MS));
      if (hitCount > maxCount) throw new ApiError(errorCode, `${name} exceeds ${maxCount}`);
    },

    async refundQuota({ name, subject }) {
      await repositories.rateLimitCounters.decrement(computeHash(name, subject));
    },
  };
}
