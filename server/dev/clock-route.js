import { z } from 'zod';
import { ApiError } from '../src/lib/api-error.js';
import { HOUR_MS } from '../src/lib/time.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

const advanceClockSchema = { querystring: z.object({ hours: z.coerce.number().positive() }) };

/** Adds `POST /dev/clock?hours=25`, which responds only on loopback although the API listens on every interface. */
export async function registerClockRoute(app, { clock }) {
  app.post('/dev/clock', { schema: advanceClockSchema }, async ({ ip, query }) => {
    if (!LOOPBACK_ADDRESSES.includes(ip)) throw new ApiError('not_found', `${ip} is not a loopback address`);
    clock.advance(query.hours * HOUR_MS);
    return { now: clock.now() };
  });
}
