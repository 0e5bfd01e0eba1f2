import {hash} from 'node:crypto';
import {bookingRefusals} from '@ongi/rules/bookings/refusals';
import {z} from '@ongi/rules/fields';
import {Refusal} from '@ongi/rules/refusals';
import {sql} from '../database/sql.js';
import {bookingColumns} from './records.js';

export const retryHeaders = z.looseObject({
  'idempotency-key': z.string().min(1).max(200).optional(),
});

/**
 * Runs `write(retry)` at most once per Idempotency-Key. A repeat always fails,
 * on a rule or on the stored key, so keys are looked up only after a failure.
 */
export async function writeOnce({db}, request, write) {
  const key = request.headers['idempotency-key'];
  if (!key) {
    return write();
  }
  const userId = request.user.id;
  const fingerprint = hash(
    'sha256',
    JSON.stringify([request.url, request.body]),
    'base64',
  );
  try {
    return await write({userId, key, fingerprint});
  } catch (error) {
    if (!(error instanceof Refusal) && error.constraint !== 'retry_keys_pkey') {
      throw error;
    }
    const earlier = await db.one(sql`
      select k.fingerprint = ${fingerprint} as is_same_call, ${bookingColumns}
      from retry_keys k join bookings b on b.id = k.booking_id
      where k.user_id = ${userId} and k.key = ${key}`);
    if (!earlier) {
      throw error;
    }
    const {isSameCall, ...booking} = earlier;
    if (!isSameCall) {
      throw new Refusal(bookingRefusals.keyReused, {bookingId: booking.id});
    }
    return booking;
  }
}
